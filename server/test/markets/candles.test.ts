import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { candleListSchema } from '../../src/features/markets/chartSchemas.js';
import { recordDailyVolumes } from '../../src/features/markets/dailyVolumes.js';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { downsamplePriceHistory } from '../../src/features/markets/jobs.js';
import { createHistory, publishPrices } from '../support/prices.js';
import { useHistoryServer } from './useHistoryServer.js';

// The clock starts at noon on Wednesday 6 January 2027.
const { server, getChart, setFeedHistory } = useHistoryServer();

async function listCandles(interval: string) {
  const { body } = await server.guest.get(`/v1/coins/bitcoin/candles?interval=${interval}`).expect(200);
  return candleListSchema.parse(body).candles;
}

const findCandle = async (interval: string, date: string) =>
  (await listCandles(interval)).find(({ time }) => time.startsWith(date));

async function storeRandomHistory(dayCount: number, intervalMs: number) {
  const sampleCount = (dayCount * DAY_MS) / intervalMs;
  const prices = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1_000_000 })), {
    seed: 1,
    numRuns: sampleCount,
  });
  const history = createHistory(server.clock.now(), sampleCount, intervalMs, (index) => prices[index] ?? 1);
  await insertPricePoints(
    server.database,
    history.map((sample) => ({ coinId: 'bitcoin', ...sample })),
  );
  return history;
}

describe('GET /v1/coins/{coinId}/candles', () => {
  it.each([
    ['30m', 96],
    ['4h', 210],
    ['1d', 41],
    ['1w', 7],
  ])(
    'gives %s candles for as long as 40 days of samples stay dense enough',
    async (interval, expectedCount) => {
      await storeRandomHistory(40, 30 * MINUTE_MS);
      expect(await listCandles(interval)).toHaveLength(expectedCount);
    },
  );

  it('gives daily candles beyond a year, oldest first, ending at the quote', async () => {
    setFeedHistory(700, DAY_MS);
    const candles = await listCandles('1d');
    expect(candles).toHaveLength(700);
    expect(candles[0]).toMatchObject({ open: '50000', close: '50001' });
    expect(candles.at(-1)).toMatchObject({ time: '2027-01-06T00:00:00.000Z', close: '60000' });
  });

  it('makes no 30-minute candle from hourly samples', async () => {
    setFeedHistory(48, HOUR_MS);
    await getChart('7D');
    setFeedHistory(0, HOUR_MS);
    expect(await listCandles('30m')).toHaveLength(1);
  });

  it.each([
    ['unknown/candles?interval=1d', 404],
    ['bitcoin/candles?interval=1m', 400],
    ['bitcoin/candles', 400],
  ])('answers %s with %i', async (path, expectedStatus) => {
    expect((await server.guest.get(`/v1/coins/${path}`)).status).toBe(expectedStatus);
  });
});

describe('downsampling', () => {
  it.each(['4h', '1d', '1w'])('changes no %s candle', async (interval) => {
    await storeRandomHistory(40, 15 * MINUTE_MS);
    const expectedCandles = await listCandles(interval);

    await downsamplePriceHistory(server.dependencies);

    expect(await listCandles(interval)).toEqual(expectedCandles);
  });

  it("keeps a day's high and low when the day is downsampled in several runs", async () => {
    const history = await storeRandomHistory(36, 15 * MINUTE_MS);
    const dayPrices = history
      .filter(({ timeMs }) => timeMs >= Date.parse('2026-12-02') && timeMs <= Date.parse('2026-12-03'))
      .map(({ priceUsd }) => priceUsd);

    for (let runIndex = 0; runIndex < 3; runIndex += 1) {
      await downsamplePriceHistory(server.dependencies);
      server.clock.advance(7 * HOUR_MS);
    }

    expect(await findCandle('1d', '2026-12-02')).toMatchObject({
      high: String(Math.max(...dayPrices)),
      low: String(Math.min(...dayPrices)),
    });
  });

  it('keeps the high and low of a backfilled day that is over 35 days old', async () => {
    const pricesByTime = { '01T00:03': 100, '01T09:03': 130, '01T15:03': 80, '02T00:03': 110 };
    server.priceSource.state.histories.bitcoin = Object.entries(pricesByTime).map(([time, priceUsd]) => ({
      timeMs: Date.parse(`2026-11-${time}Z`),
      priceUsd,
    }));
    expect(await findCandle('1d', '2026-11-01')).toMatchObject({
      open: '100',
      high: '130',
      low: '80',
      close: '110',
    });
  });
});

describe('volume', () => {
  /** The rolling total is the day of the month at midnight, and 999 at every other hour. */
  function setFeedVolumes() {
    const history = createHistory(server.clock.now(), 12 * 24, HOUR_MS, () => 1);
    server.priceSource.state.histories.bitcoin = history.map((sample) => ({
      ...sample,
      volume24hUsd: sample.timeMs % DAY_MS === 0 ? new Date(sample.timeMs).getUTCDate() : 999,
    }));
  }

  it.each([
    ['the total at the midnight that ends the day', '1d', '2027-01-04', '5'],
    ['null for the current day', '1d', '2027-01-06', null],
    ['the sum of the days of a week', '1w', '2026-12-28', String(29 + 30 + 31 + 1 + 2 + 3 + 4)],
    ['the sum of the finished days of the current week', '1w', '2027-01-04', String(5 + 6)],
    ['null within a day', '4h', '2027-01-04', null],
  ])('is %s', async (_name, interval, date, expectedVolumeUsd) => {
    setFeedVolumes();
    expect((await findCandle(interval, date))?.volumeUsd).toBe(expectedVolumeUsd);
  });

  it.each([
    [2 * MINUTE_MS, '777'],
    [HOUR_MS, null],
  ])('records a quote of %i ms after midnight as the volume %s', async (delayMs, expectedVolumeUsd) => {
    server.clock.advance(12 * HOUR_MS + delayMs);
    await publishPrices(server, { bitcoin: { priceUsd: '60000', volume24hUsd: 777 } });

    await recordDailyVolumes(server.dependencies);

    expect((await findCandle('1d', '2027-01-06'))?.volumeUsd).toBe(expectedVolumeUsd);
  });
});
