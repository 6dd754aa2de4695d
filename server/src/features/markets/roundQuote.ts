import { Big } from '../../decimal.js';

const SIGNIFICANT_DIGIT_COUNT = 5;
const MIN_FRACTION_DIGIT_COUNT = 2;

/**
 * Shortens a full-precision `price` for a text that also names `level`, such as an alert's target. The result is on
 * the same side of `level` as `price`.
 */
export function roundQuote(price: string, level: string): string {
  const value = new Big(price);
  const side = value.cmp(level);
  if (side === 0) return value.toFixed();
  const fractionDigitCount = Math.max(MIN_FRACTION_DIGIT_COUNT, SIGNIFICANT_DIGIT_COUNT - 1 - value.e);
  const nearest = value.round(fractionDigitCount, Big.roundHalfUp);
  if (nearest.cmp(level) === side) return nearest.toFixed();
  return value.round(fractionDigitCount, side > 0 ? Big.roundUp : Big.roundDown).toFixed();
}
