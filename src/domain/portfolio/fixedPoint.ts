import Big from 'big.js';

// On Hermes, replaying a long history is ten times as fast with bigint as with Big.

// The most that the API accepts. An amount of money is the product of two such values, and so has twice as many.
const FRACTION_DIGIT_COUNT = 20;

export const FIXED_ONE = BigInt(`1${'0'.repeat(FRACTION_DIGIT_COUNT)}`);

export function toFixedPoint(decimal: string): bigint {
  if (decimal === '0') return 0n;
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return BigInt(
    integerDigits + fractionDigits.padEnd(FRACTION_DIGIT_COUNT, '0').slice(0, FRACTION_DIGIT_COUNT),
  );
}

export const getMinimum = (first: bigint, second: bigint) => (first < second ? first : second);

export const toQuantity = (fixedPoint: bigint) => new Big(`${fixedPoint}e-${FRACTION_DIGIT_COUNT}`);

/** `product` is that of two fixed-point values, such as a quantity and a price. */
export const toAmount = (product: bigint) => new Big(`${product}e-${2 * FRACTION_DIGIT_COUNT}`);
