import { convertSparkline } from './convertSparkline';
import { createCurrencyConverter } from './currencyConverter';

const END_MS = Date.parse('2027-01-11T00:30:00Z');

const createLira = (todayRate: number) =>
  createCurrencyConverter(
    'TRY',
    { dates: ['2027-01-10', '2027-01-11'], rates: [40, todayRate] },
    '2027-01-11',
  );

it('rises at midnight for a flat coin while the lira falls', () => {
  expect(convertSparkline({ sparkline: [8, 8, 8] }, END_MS, createLira(50))).toEqual([40, 40, 50]);
});

it("compares the coin's own range with the currency's move", () => {
  expect(convertSparkline({ sparkline: [0, 15, 0], sparklineRangePct: 50 }, END_MS, createLira(50))).toEqual([
    40, 60, 50,
  ]);
});

it('stays constant for a flat coin and a negligible move of the currency', () => {
  expect(convertSparkline({ sparkline: [8, 8, 8] }, END_MS, createLira(40.1))).toEqual([8, 8, 8]);
});
