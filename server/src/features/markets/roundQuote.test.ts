import { expect, it } from 'vitest';
import { roundQuote } from './roundQuote.js';

it.each([
  ['70100.12346', '70000', '70100.12'],
  ['1.153456789', '1.15', '1.1535'],
  ['0.0000001723456789', '0.0000002', '0.00000017235'],
  ['70000.00123', '70000', '70000.01'],
  ['6999.998765', '7000', '6999.99'],
  ['0.999953', '0.999953', '0.999953'],
])('rounds %s beside the level %s to %s', (price, level, expected) => {
  expect(roundQuote(price, level)).toBe(expected);
});
