import { millisecondsInHour } from 'date-fns/constants';
import type { Coin } from '../../api/generated';
import type { CurrencyConverter } from './currencyConverter';

// The server's scale, and its threshold below which a range is drawn as a constant line.
const MAX_LEVEL = 15;
const MIN_RELATIVE_RANGE = 0.004;

/** A coin's hourly sparkline, which ends at `endMs`, with each hour at the rate of its own day. */
export function convertSparkline(
  { sparkline, sparklineRangePct = 0 }: Pick<Coin, 'sparkline' | 'sparklineRangePct'>,
  endMs: number,
  { currency, getRate }: CurrencyConverter,
): readonly number[] | null {
  if (currency === 'USD' || !sparkline) return sparkline;
  const values = sparkline.map((level, index) => {
    const timeMs = endMs - (sparkline.length - 1 - index) * millisecondsInHour;
    return (1 + (level / MAX_LEVEL) * (sparklineRangePct / 100)) * getRate(timeMs);
  });
  const low = Math.min(...values);
  return Math.max(...values) - low < low * MIN_RELATIVE_RANGE ? sparkline : values;
}
