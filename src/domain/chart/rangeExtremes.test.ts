import { millisecondsInDay } from 'date-fns/constants';
import { findRangeExtremes } from './rangeExtremes';

const HALF_DAY_MS = millisecondsInDay / 2;
const DAY_RANGE = [85, 105];

const createSeries = (values, candles = []) => ({
  points: values.map((value, index) => ({ timeMs: index * HALF_DAY_MS, value })),
  candles,
});

describe('findRangeExtremes', () => {
  it('includes a wick that the line misses', () => {
    const series = createSeries([100, 95], [{ timeMs: 0, open: 100, high: 120, low: 80, close: 95 }]);
    expect(findRangeExtremes(series, '1M', undefined)).toMatchObject({
      highPoint: { value: 120 },
      lowPoint: { value: 80 },
    });
  });

  it('dates a 24-hour low below every sample at the lowest sample of the last day', () => {
    expect(findRangeExtremes(createSeries([88, 130, 100, 90, 100]), '7D', DAY_RANGE)).toEqual({
      highPoint: { timeMs: HALF_DAY_MS, value: 130 },
      lowPoint: { timeMs: 3 * HALF_DAY_MS, value: 85 },
    });
  });

  it('equals the 24-hour range for 1D, although the first candle opens earlier', () => {
    const series = createSeries([100, 90, 100], [{ timeMs: -1, open: 110, high: 110, low: 100, close: 100 }]);
    expect(findRangeExtremes(series, '1D', DAY_RANGE).highPoint.value).toBe(105);
  });

  it('widens the 24-hour range to the live price', () => {
    expect(findRangeExtremes(createSeries([100, 90, 107]), '1D', DAY_RANGE).highPoint.value).toBe(107);
  });

  it('ignores the 24-hour range for a history shorter than a day', () => {
    expect(findRangeExtremes(createSeries([100, 90]), '1D', DAY_RANGE).lowPoint.value).toBe(90);
  });
});
