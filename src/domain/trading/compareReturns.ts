import type { TradeStatistics } from '../../api/generated';
import { calculateChangePct } from '../changePct';
import type { ChartPoint } from '../chart/lineGeometry';

type EquityPoint = TradeStatistics['equityPoints'][number];

/** The change since the first point, in percent. Empty if the first point has no value to compare with. */
function calculateReturns(points: EquityPoint[], field: 'equityUsdt' | 'bitcoinPriceUsd'): ChartPoint[] {
  const startValue = Number(points[0]?.[field] ?? 0);
  if (startValue === 0) return [];
  return points.flatMap((point) =>
    point[field] === null
      ? []
      : [{ timeMs: Date.parse(point.time), value: calculateChangePct(startValue, Number(point[field])) }],
  );
}

export const compareReturns = (points: EquityPoint[]) => ({
  accountReturns: calculateReturns(points, 'equityUsdt'),
  bitcoinReturns: calculateReturns(points, 'bitcoinPriceUsd'),
});
