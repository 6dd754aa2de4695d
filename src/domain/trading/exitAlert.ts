import Big from 'big.js';

const EXIT_PRICE_RATIO = '0.95';
const TARGET_SIGNIFICANT_DIGITS = 4;

/** 5% under the current price, so that the alert still has a crossing ahead of it. */
export const suggestExitPrice = (priceUsd: string) =>
  Big(priceUsd).times(EXIT_PRICE_RATIO).prec(TARGET_SIGNIFICANT_DIGITS).toFixed();
