import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Coin } from '../../api/generated';
import type { CurrencyConverter } from './currencyConverter';

// The server's scale, and its threshold below which a range is drawn as a constant line.
const MAX_LEVEL = 15;
const MIN_RANGE_PCT = 0.4;

/**
 * A coin's hourly sparkline, which ends at `endMs`, with each hour at the rate of its own day.
 * It is `sparkline` itself when the currency's move is too small to draw.
 */
export function convertSparkline(
  { sparkline, sparklineRangePct = 0 }: Pick<Coin, 'sparkline' | 'sparklineRangePct'>,
  endMs: number,
  { getRate }: CurrencyConverter,
): readonly number[] | null {
  const ratioToEarlierDay = getRate(endMs) / getRate(endMs - millisecondsInDay);
  const minVisibleMovePct = sparklineRangePct === 0 ? MIN_RANGE_PCT : sparklineRangePct / MAX_LEVEL;
  if (!sparkline || 100 * Math.abs(ratioToEarlierDay - 1) < minVisibleMovePct) return sparkline;
  return sparkline.map((level, index) => {
    const timeMs = endMs - (sparkline.length - 1 - index) * millisecondsInHour;
    return (1 + (level / MAX_LEVEL) * (sparklineRangePct / 100)) * getRate(timeMs);
  });
}
