import { createCurrencyConverter, USD_CONVERTER } from './currencyConverter';

const lira = createCurrencyConverter(
  'TRY',
  { dates: ['2027-01-01', '2027-01-08', '2027-01-11'], rates: [32, 40, 50] },
  '2027-01-11',
);

it.each([
  ['its own day', '2027-01-08', 40],
  ['the last earlier day for a Saturday', '2027-01-09', 40],
  ['the UTC day of a time', Date.parse('2027-01-10T23:59:59Z'), 40],
  ['the current rate for a later day', '2027-02-01', 50],
  ['the first day for an earlier one', '2009-01-03', 32],
])('takes the rate of %s', (_description, time, expectedRate) => {
  expect(lira.getRate(time)).toBe(expectedRate);
});

it('converts a value without a time at the current rate', () => {
  expect(lira.convertUsd('0.1').toFixed()).toBe('5');
});

it('shows +25% for a coin that is flat in USD while the lira falls from 40 to 50', () => {
  expect(lira.convertChangePct(0)).toBe(25);
});

it('converts a change over the given number of days', () => {
  expect(lira.convertChangePct(-20, 7)).toBe(25);
});

it('keeps a missing change missing', () => {
  expect(lira.convertChangePct(null)).toBeNull();
});

it("converts each point at its own day's rate", () => {
  const points = ['2027-01-02', '2027-01-11'].map((date) => ({ timeMs: Date.parse(date), value: 2 }));
  expect(lira.convertSeries(points).map(({ value }) => value)).toEqual([64, 100]);
});

it('converts only the given fields of an item, and no missing one', () => {
  const timeMs = Date.parse('2027-01-08');
  expect(
    lira.convertSeries([{ timeMs, close: 2, volume: null, tradeCount: 3 }], ['close', 'volume']),
  ).toEqual([{ timeMs, close: 80, volume: null, tradeCount: 3 }]);
});

it('returns a USD series as it is', () => {
  const points = [{ timeMs: 0, value: 2 }];
  expect(USD_CONVERTER.convertSeries(points)).toBe(points);
});
