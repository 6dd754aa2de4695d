import { createCoinDetail } from '../../../test/coinFactories';
import { updateStatistics } from './liveStatistics';

const DETAIL = createCoinDetail(
  { priceUsd: '60000', updatedAt: '2027-01-10T12:00:00.000Z' },
  { change7dPct: 20, change1yPct: null },
);
const QUOTE = { priceUsd: '66000', updatedAt: '2027-01-10T12:01:00.000Z' };

it('measures a change from the same past price to the newer quote', () => {
  expect(updateStatistics(DETAIL, QUOTE).change7dPct).toBeCloseTo(32);
});

it('measures the distance from a record to the newer quote', () => {
  expect(updateStatistics(DETAIL, QUOTE).allTimeHigh.distancePct).toBeCloseTo(-45);
});

it.each([
  ['allTimeHigh', '900000'],
  ['allTimeLow', '0.01'],
])('makes a quote beyond %s the new record', (recordName, priceUsd) => {
  const record = updateStatistics(DETAIL, { ...QUOTE, priceUsd })[recordName];
  expect(record).toEqual({ priceUsd, time: QUOTE.updatedAt, distancePct: 0 });
});

it('leaves an unknown change unknown', () => {
  expect(updateStatistics(DETAIL, QUOTE).change1yPct).toBeNull();
});

it('leaves statistics that are over 5 minutes older than the quote unchanged', () => {
  expect(updateStatistics(DETAIL, { ...QUOTE, updatedAt: '2027-01-10T12:05:01.000Z' })).toBe(
    DETAIL.statistics,
  );
});
