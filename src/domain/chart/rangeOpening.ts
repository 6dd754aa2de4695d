import { millisecondsInDay } from 'date-fns/constants';
import type { ChartRange, Coin } from '../../api/generated';
import type { ChartPoint } from './lineGeometry';

const RANGE_DAY_COUNTS = { '1D': 1, '7D': 7, '1M': 30, '3M': 90, '1Y': 365 };
export const MIN_RANGE_COVERAGE = 0.9;

/** `sinceMs` is set when the history starts well after the start of the range. */
export type RangeOpening = { price: number; sinceMs?: number };

/**
 * The price that a chart's change is measured from. It follows `changePct`, the coin's statistic for `range`, so that
 * both show one figure. Without that statistic, or with a short history, it is the price of `firstPoint`.
 */
export function findRangeOpening(
  quote: Pick<Coin, 'priceUsd' | 'updatedAt'>,
  range: ChartRange,
  changePct: number | null | undefined,
  firstPoint: ChartPoint | undefined,
): RangeOpening | undefined {
  const minSpanMs = MIN_RANGE_COVERAGE * RANGE_DAY_COUNTS[range] * millisecondsInDay;
  if (firstPoint && Date.parse(quote.updatedAt) - firstPoint.timeMs < minSpanMs)
    return { price: firstPoint.value, sinceMs: firstPoint.timeMs };
  if (typeof changePct === 'number' && changePct > -100)
    return { price: Number(quote.priceUsd) / (1 + changePct / 100) };
  return firstPoint && { price: firstPoint.value };
}
