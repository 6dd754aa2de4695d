import Big from 'big.js';

// Strict mode refuses `number` operands, so a float can never enter money arithmetic unnoticed.
Big.strict = true;

export { Big };

/** A number from a feed as a decimal string without exponent. */
export const toDecimal = (value: number): string => new Big(String(value)).toFixed();
