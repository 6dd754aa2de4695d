import { findRangeOpening } from './rangeOpening';

const QUOTE = { priceUsd: '125', updatedAt: '2027-01-10T12:00:00.000Z' };
const WEEK_OLD_POINT = { timeMs: Date.parse('2027-01-03T13:00:00.000Z'), value: 98 };

it("follows the coin's statistic instead of the first point", () => {
  expect(findRangeOpening(QUOTE, '7D', 25, WEEK_OLD_POINT)).toEqual({ price: 100 });
});

it('follows the statistic before the chart has loaded', () => {
  expect(findRangeOpening(QUOTE, '7D', 25, undefined)).toEqual({ price: 100 });
});

it.each([null, -100])('uses the first point when changePct is %s', (changePct) => {
  expect(findRangeOpening(QUOTE, '7D', changePct, WEEK_OLD_POINT)).toEqual({ price: 98 });
});

it('uses the first point and its time when the history covers under 90% of the range', () => {
  expect(findRangeOpening(QUOTE, '1M', 25, WEEK_OLD_POINT)).toEqual({
    price: 98,
    sinceMs: WEEK_OLD_POINT.timeMs,
  });
});
