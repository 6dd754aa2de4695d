import { findRangeOpening, trimToRange } from './rangeOpening';

const QUOTE = { timeMs: Date.parse('2027-01-10T12:00:00.000Z'), value: 125 };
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

it('gives the time of a first point that is over 2% of the range late when there is no statistic', () => {
  const firstPoint = { timeMs: Date.parse('2027-01-03T18:00:00.000Z'), value: 98 };
  expect(findRangeOpening(QUOTE, '7D', null, firstPoint).sinceMs).toBe(firstPoint.timeMs);
});

describe('trimToRange', () => {
  it.each([
    ['keeps the last point before the start', ['03T10:00', '03T11:00', '03T13:00'], ['03T11:00', '03T13:00']],
    ['drops a last point that is far before the start', ['02T12:00', '05T12:00'], ['05T12:00']],
    ['drops a history that ends before the range', ['01T12:00', '02T12:00'], []],
  ])('%s', (_name, times, expectedTimes) => {
    const createPoint = (time) => ({ timeMs: Date.parse(`2027-01-${time}Z`), value: 1 });
    expect(trimToRange(times.map(createPoint), '7D', QUOTE.timeMs)).toEqual(expectedTimes.map(createPoint));
  });
});
