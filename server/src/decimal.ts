import Big from 'big.js';

// Strict mode refuses `number` operands, so a float can never enter money arithmetic unnoticed.
Big.strict = true;

export { Big };
