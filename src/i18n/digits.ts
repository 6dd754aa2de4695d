import Big from 'big.js';
import type { NumberSeparators } from './conventions';

/** A number, a decimal string from the API, or a big.js value. */
export type Numeric = number | string | Big;
export type OptionalNumeric = Numeric | null | undefined;

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const MIN_SUBSCRIPT_ZERO_COUNT = 5;
const PRICE_SIGNIFICANT_DIGITS = 4;

/** Returns null for a missing or non-finite `value`. */
export function toDecimal(value: OptionalNumeric): Big | null {
  if (value === null || value === undefined || value === '') return null;
  const text = String(value);
  return Number.isFinite(Number(text)) ? new Big(text) : null;
}

/** Rounds to `maxDecimals`, then drops trailing zeros down to `minDecimals`. Never uses an exponent. */
export function toDigits(value: Big, minDecimals: number, maxDecimals: number): string {
  const rounded = value.round(maxDecimals, Big.roundHalfUp);
  const decimalCount = rounded.c.length - rounded.e - 1;
  return rounded.toFixed(Math.max(minDecimals, decimalCount));
}

/** Rewrites `1234.5` with the separators of a language. */
export function applySeparators(
  digits: string,
  { groupingSeparator, decimalSeparator }: NumberSeparators,
): string {
  const [integer = '', fraction] = digits.split('.');
  const grouped = integer.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
  return fraction === undefined ? grouped : grouped + decimalSeparator + fraction;
}

/** Two decimals from 10, four from 1, four significant digits below 1. `magnitude` must not be negative. */
export function toPriceDigits(magnitude: Big, minDecimals: number): string {
  if (magnitude.e >= 1) return toDigits(magnitude, minDecimals, 2);
  if (magnitude.e === 0) return toDigits(magnitude, minDecimals, 4);
  return compressLeadingZeros(toDigits(magnitude, minDecimals, PRICE_SIGNIFICANT_DIGITS - magnitude.e - 1));
}

export function toExactPriceDigits(magnitude: Big): string {
  return compressLeadingZeros(toDigits(magnitude, 2, Math.max(2, magnitude.c.length - magnitude.e - 1)));
}

function compressLeadingZeros(digits: string): string {
  const zeroCount = /^0\.(0+)[1-9]/.exec(digits)?.[1]?.length ?? 0;
  if (zeroCount < MIN_SUBSCRIPT_ZERO_COUNT) return digits;
  const subscript = String(zeroCount).replace(/\d/g, (digit) => SUBSCRIPT_DIGITS.charAt(Number(digit)));
  return `0.0${subscript}${digits.slice(2 + zeroCount)}`;
}

/** Rewrites every `0.0₆64` in `text` as `0.00000064`, for screen readers. */
export function expandSubscriptZeros(text: string): string {
  return text.replace(/0([₀-₉]+)/g, (_match, subscript: string) =>
    '0'.repeat(Number([...subscript].map((digit) => SUBSCRIPT_DIGITS.indexOf(digit)).join(''))),
  );
}
