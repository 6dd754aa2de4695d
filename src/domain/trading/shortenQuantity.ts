import Big from 'big.js';

export const LIST_DIGIT_COUNT = 6;
export const FORM_DIGIT_COUNT = 14;

/** For display: drops the decimals past `significantDigitCount`, and never a digit of the whole part. */
export function shortenQuantity(quantity: string, significantDigitCount: number): string {
  const decimal = Big(quantity);
  return decimal.round(Math.max(0, significantDigitCount - 1 - decimal.e), Big.roundDown).toFixed();
}
