import { beforeEach, describe, expect, it, vi } from 'vitest';
import { refreshExchangeRates } from '../../src/features/markets/exchangeRates/refreshExchangeRates.js';
import { loadExchangeRates } from '../../src/features/markets/exchangeRates/service.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const getRates = async () => (await server.guest.get('/v1/exchange-rates')).body;
const createSamples = (pricesByTime: Record<string, number>) =>
  Object.entries(pricesByTime).map(([time, priceUsd]) => ({ timeMs: Date.parse(time), priceUsd }));

async function refreshAt(time: string, exchangeRates: Record<string, number>) {
  server.clock.set(time);
  server.priceSource.state.exchangeRates = exchangeRates;
  await refreshExchangeRates(server.dependencies);
}

describe('the current rates', () => {
  it('lists the supported currencies that the feed has', async () => {
    await refreshAt('2027-01-03T12:00:00Z', { EUR: 0.95, TRY: 52, JPY: 150 });
    expect((await getRates()).rates).toEqual({ EUR: '0.95', TRY: '52' });
  });

  it('is empty for a feed without rates', async () => {
    await refreshAt('2027-01-03T12:00:00Z', {});
    expect((await getRates()).rates).toEqual({});
  });

  it('keeps the last rate and its date when the feed stops supplying one', async () => {
    await refreshAt('2027-01-03T12:00:00Z', { EUR: 0.95 });
    await refreshAt('2027-01-09T12:00:00Z', {});
    expect(await getRates()).toMatchObject({ rates: { EUR: '0.95' }, rateDates: { EUR: '2027-01-03' } });
  });

  it.each([
    ['12:59', '0.95'],
    ['13:00', '0.96'],
  ])('is requested hourly: after a request at 12:00, the rate at %s is %s', async (time, expectedRate) => {
    await refreshAt('2027-01-03T12:00:00Z', { EUR: 0.95 });
    await refreshAt(`2027-01-03T${time}:00Z`, { EUR: 0.96 });
    expect((await getRates()).rates.EUR).toBe(expectedRate);
  });

  it('is requested again ten minutes after a failure', async () => {
    vi.spyOn(server.dependencies.priceSource, 'fetchExchangeRates').mockRejectedValueOnce(
      new Error('Timeout'),
    );
    await refreshAt('2027-01-03T12:00:00Z', {});
    await refreshAt('2027-01-03T12:10:00Z', { EUR: 0.95 });
    expect((await getRates()).rates.EUR).toBe('0.95');
  });
});

describe('the days after the reference rates end', () => {
  const usdSamples = createSamples({
    '2027-01-02': 100_000,
    '2027-01-03': 80_000,
    '2027-01-03T12:00Z': 90_000,
  });

  beforeEach(() => {
    server.priceSource.state.bitcoinYears.USD = usdSamples;
  });

  it("come from Bitcoin's price in both currencies at each day's end", async () => {
    server.priceSource.state.bitcoinYears.TRY = createSamples({
      '2027-01-02': 4_000_000,
      '2027-01-03': 3_600_000,
      '2027-01-03T12:00Z': 4_500_000,
    });
    await refreshAt('2027-01-03T12:00:00Z', { TRY: 50 });
    expect((await getRates()).feedTable).toMatchObject({
      dates: ['2027-01-01', '2027-01-02', '2027-01-03'],
      unitsPerUsd: { TRY: [40, 45, 50] },
    });
  });

  it('are not taken from a feed that answers in USD whatever the currency', async () => {
    server.priceSource.state.bitcoinYears.EUR = usdSamples;
    await refreshAt('2027-01-03T12:00:00Z', { EUR: 0.95 });
    expect((await getRates()).feedTable.dates).toEqual(['2027-01-03']);
  });

  it('take the last reference rate while the feed has no earlier one', async () => {
    await refreshAt('2027-01-03T12:00:00Z', { EUR: 0.95 });
    expect((await loadExchangeRates(server.database)).convertToUsd('100', 'EUR', '2027-01-02')).toBe(
      '105.85',
    );
  });
});

it('converts another currency through the euro: 2,138 TRY were 1,386.60 USD on 2 January 2009', async () => {
  expect((await loadExchangeRates(server.database)).convertToUsd('2138', 'TRY', '2009-01-03')).toBe('1386.6');
});

it('serves the reference rates in units per USD', async () => {
  const { dates, unitsPerUsd } = (await server.guest.get('/v1/exchange-rates/reference')).body;
  expect(unitsPerUsd.EUR[dates.indexOf('2021-03-12')]).toBeCloseTo(1 / 1.1933, 9);
});
