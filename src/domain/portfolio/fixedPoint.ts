import Big from 'big.js';

// On Hermes, replaying a long history is ten times as fast with bigint as with Big.

// The most that the API accepts. An amount of money is the product of two such values, and so has twice as many.
const FRACTION_DIGIT_COUNT = 20;

const getPowerOfTen = (exponent: number) => BigInt(`1${'0'.repeat(exponent)}`);

export const FIXED_ONE = getPowerOfTen(FRACTION_DIGIT_COUNT);

/** By the number of fraction digits. On Hermes, parsing a padded text costs more than multiplying. */
const SCALE_FACTORS = Array.from({ length: FRACTION_DIGIT_COUNT + 1 }, (_, digitCount) =>
  getPowerOfTen(FRACTION_DIGIT_COUNT - digitCount),
);

export function toFixedPoint(decimal: string): bigint {
  const pointIndex = decimal.indexOf('.');
  if (pointIndex < 0) return BigInt(decimal) * FIXED_ONE;
  const fractionDigits = decimal.slice(pointIndex + 1, pointIndex + 1 + FRACTION_DIGIT_COUNT);
  return BigInt(decimal.slice(0, pointIndex) + fractionDigits) * (SCALE_FACTORS[fractionDigits.length] ?? 1n);
}

export const getMinimum = (first: bigint, second: bigint) => (first < second ? first : second);

export const toQuantity = (fixedPoint: bigint) => new Big(`${fixedPoint}e-${FRACTION_DIGIT_COUNT}`);

/** `product` is that of two fixed-point values, such as a quantity and a price. */
export const toAmount = (product: bigint) => new Big(`${product}e-${2 * FRACTION_DIGIT_COUNT}`);
