import { calculateChangePct } from '../changePct';
import type { ChartPoint } from '../chart/lineGeometry';
import type { RangeOpening } from '../chart/rangeOpening';

type PriceHistory = { points: readonly ChartPoint[]; opening: RangeOpening };

const toChangePoints = (points: readonly ChartPoint[], basePrice: number) =>
  points.map(({ timeMs, value }) => ({ timeMs, value: calculateChangePct(basePrice, value) }));

/**
 * Each history as its change in percent from its opening. When one starts after the range does, all are measured from
 * that later start, `sinceMs`, so that they cover the same period.
 */
export function createPercentSeries(histories: readonly PriceHistory[]): {
  series: ChartPoint[][];
  sinceMs?: number;
} {
  const lateStartsMs = histories.flatMap(({ opening }) => opening.sinceMs ?? []);
  if (lateStartsMs.length === 0)
    return { series: histories.map(({ points, opening }) => toChangePoints(points, opening.price)) };

  const sinceMs = Math.max(...lateStartsMs);
  const series = histories.map(({ points }) => {
    const commonPoints = points.filter(({ timeMs }) => timeMs >= sinceMs);
    return toChangePoints(commonPoints, commonPoints[0]?.value ?? 1);
  });
  return { series, sinceMs };
}
