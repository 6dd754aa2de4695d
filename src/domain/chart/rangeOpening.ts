import { millisecondsInDay } from 'date-fns/constants';
import type { ChartRange } from '../../api/generated';
import type { ChartPoint } from './lineGeometry';

export const RANGE_DAY_COUNTS: Record<ChartRange, number> = {
  '1D': 1,
  '7D': 7,
  '1M': 30,
  '3M': 90,
  '1Y': 365,
};

export const CHART_RANGES: readonly ChartRange[] = ['1D', '7D', '1M', '3M', '1Y'];

export const MIN_RANGE_COVERAGE = 0.9;
// A point this share of the range away from its start counts as the start. It exceeds every range's sample interval.
const START_TOLERANCE_RATIO = 0.02;

/** `sinceMs` is set when the history starts after the start of the range. */
export type RangeOpening = { price: number; sinceMs?: number };

const getDurationMs = (range: ChartRange) => RANGE_DAY_COUNTS[range] * millisecondsInDay;

/** Drops the points that precede the range which ends at `endMs`, as those of a cached chart do. */
export function trimToRange(points: readonly ChartPoint[], range: ChartRange, endMs: number): ChartPoint[] {
  const startMs = endMs - getDurationMs(range);
  const minTimeMs = startMs - START_TOLERANCE_RATIO * getDurationMs(range);
  // The last point at or before the start is the opening.
  return points.filter(
    ({ timeMs }, index) => timeMs >= minTimeMs && (points[index + 1]?.timeMs ?? Infinity) > startMs,
  );
}

/**
 * The price that a chart's change is measured from. It follows `changePct`, the change over `range` up to `quote`, so
 * that both show one figure. Without that statistic, or with a short history, it is the price of `firstPoint`.
 */
export function findRangeOpening(
  quote: ChartPoint,
  range: ChartRange,
  changePct: number | null | undefined,
  firstPoint: ChartPoint | undefined,
): RangeOpening | undefined {
  const coverage = firstPoint ? (quote.timeMs - firstPoint.timeMs) / getDurationMs(range) : 1;
  if (typeof changePct === 'number' && changePct > -100 && coverage >= MIN_RANGE_COVERAGE)
    return { price: quote.value / (1 + changePct / 100) };
  if (!firstPoint) return undefined;
  const startsLate = coverage < 1 - START_TOLERANCE_RATIO;
  return startsLate ? { price: firstPoint.value, sinceMs: firstPoint.timeMs } : { price: firstPoint.value };
}
