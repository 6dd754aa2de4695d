import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useHistoryServer } from './useHistoryServer.js';

const { server, getChart, setFeedHistory } = useHistoryServer();

describe('GET /v1/coins/{coinId}/chart', () => {
  it.each([
    {
      range: '1D',
      sampleCount: 600,
      intervalMs: 5 * MINUTE_MS,
      pointCount: 289,
      candleCount: 49,
      candleIntervalMs: 30 * MINUTE_MS,
    },
    {
      range: '7D',
      sampleCount: 400,
      intervalMs: HOUR_MS,
      pointCount: 169,
      candleCount: 43,
      candleIntervalMs: 4 * HOUR_MS,
    },
    {
      range: '1M',
      sampleCount: 1800,
      intervalMs: HOUR_MS,
      pointCount: 181,
      candleCount: 31,
      candleIntervalMs: DAY_MS,
    },
    {
      range: '3M',
      sampleCount: 200,
      intervalMs: DAY_MS,
      pointCount: 92,
      candleCount: 91,
      candleIntervalMs: DAY_MS,
    },
    {
      range: '1Y',
      sampleCount: 700,
      intervalMs: DAY_MS,
      pointCount: 367,
      candleCount: 53,
      candleIntervalMs: 7 * DAY_MS,
    },
  ])(
    'gives $range its points, candles and adjoining warm-up candles',
    async ({ range, sampleCount, intervalMs, ...expected }) => {
      setFeedHistory(sampleCount, intervalMs);
      const { points, candles, warmupCandles, candleIntervalMs } = await getChart(range);
      expect({ pointCount: points.length, candleCount: candles.length, candleIntervalMs }).toEqual(expected);
      expect(warmupCandles).toHaveLength(40);
      expect(warmupCandles.at(-1)?.close).toBe(candles[0]?.open);
    },
  );

  it('ends at the current quote', async () => {
    setFeedHistory(289, 5 * MINUTE_MS);
    server.clock.advance(45_000);
    await publishPrices(server, { bitcoin: '61000' });
    const { points, candles } = await getChart('1D');
    expect(points.at(-1)).toEqual({ time: '2027-01-06T12:00:45.000Z', priceUsd: '61000' });
    expect(candles.at(-1)?.close).toBe('61000');
  });

  it('has one point for a coin without history', async () => {
    expect(await getChart('1Y')).toMatchObject({
      points: [{ priceUsd: '60000' }],
      warmupCandles: [],
      isHistoryPending: false,
    });
  });

  it('has no points for a coin that has been stale since before the range', async () => {
    await publishPrices(server, { dead: { feedUpdatedAt: new Date('2026-12-01') } });
    expect(await getChart('1D', 'dead')).toMatchObject({ points: [], candles: [] });
  });

  it.each([
    ['unknown/chart?range=1D', 404],
    ['bitcoin/chart?range=5Y', 400],
    ['bitcoin/chart', 400],
  ])('answers %s with %i', async (path, status) => {
    expect((await server.guest.get(`/v1/coins/${path}`)).status).toBe(status);
  });
});

describe('GET /v1/coins/{coinId}/price', () => {
  it.each([
    ['2027-01-04', '50008', 'the price at the midnight that ends a past date'],
    ['2027-01-06', '60000', 'the current price for today'],
    ['2027-01-07', '60000', 'the current price for a date that has begun east of UTC'],
    ['2027-01-08', null, 'null for a future date'],
    ['2020-01-01', null, 'null for a date before the history'],
    ['0000-01-01', null, 'null for year 0'],
  ])('answers %s with %s: %s', async (date, priceUsd) => {
    setFeedHistory(10, DAY_MS);
    expect((await server.guest.get(`/v1/coins/bitcoin/price?date=${date}`)).body).toEqual({ date, priceUsd });
  });
});
