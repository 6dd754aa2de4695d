import { greatest, least } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import type { ChartRange } from '../../api/generated';
import type { ChartCandle } from './candleFrame';
import type { ChartPoint } from './lineGeometry';
import { MIN_RANGE_COVERAGE } from './rangeOpening';
import type { Interval } from './scales';

export type RangeExtremes = { highPoint?: ChartPoint; lowPoint?: ChartPoint };

const getValue = (point: ChartPoint) => point.value;

/** The 24-hour high and low, each at the time of the nearest sample. Empty unless `points` cover that day. */
function locateDayExtremes(points: readonly ChartPoint[], dayRange: Interval | undefined): ChartPoint[] {
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint || !dayRange) return [];
  if (lastPoint.timeMs - firstPoint.timeMs < MIN_RANGE_COVERAGE * millisecondsInDay) return [];
  const dayPoints = points.filter(({ timeMs }) => timeMs >= lastPoint.timeMs - millisecondsInDay);
  return [
    { ...(greatest(dayPoints, getValue) ?? lastPoint), value: dayRange[1] },
    { ...(least(dayPoints, getValue) ?? lastPoint), value: dayRange[0] },
    // The live price is newer than `dayRange` and can be outside it.
    lastPoint,
  ];
}

/**
 * The highest and lowest known prices of `range`. The line, the candles and `dayRange` are sampled at different
 * intervals, so each alone misses extremes that another shows. For 1D the result is `dayRange` itself.
 */
export function findRangeExtremes(
  { points, candles }: { points: readonly ChartPoint[]; candles: readonly ChartCandle[] },
  range: ChartRange,
  dayRange: Interval | undefined,
): RangeExtremes {
  const dayExtremes = locateDayExtremes(points, dayRange);
  const candleExtremes = candles.flatMap(({ timeMs, high, low }) => [
    { timeMs, value: high },
    { timeMs, value: low },
  ]);
  const candidates =
    range === '1D' && dayExtremes.length > 0 ? dayExtremes : [...points, ...candleExtremes, ...dayExtremes];
  return { highPoint: greatest(candidates, getValue), lowPoint: least(candidates, getValue) };
}
