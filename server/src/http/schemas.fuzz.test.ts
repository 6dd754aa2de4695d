import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Big } from '../decimal.js';
import { decimalInputSchema, positiveDecimalInputSchema } from './schemas.js';

const FUZZ_OPTIONS = { seed: 1, numRuns: 3000 };

const fragmentArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom('0', '1', '7', '.', '0000000000', '9999999999') },
  fc.constantFrom(',', '-', '+', 'e', ' ', '\n', '\0', '٣', '0x', 'NaN', 'Infinity'),
);
const amountArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 6 });

it('accepts only amounts from 0 to under 1e20 with at most 20 decimals', () => {
  fc.assert(
    fc.property(amountArbitrary, (text) => {
      if (!decimalInputSchema.safeParse(text).success) return;
      const amount = new Big(text);
      expect(amount.gte('0')).toBe(true);
      expect(amount.lt('1e20')).toBe(true);
      expect(amount.round(20).eq(amount)).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});

it('accepts as positive exactly the valid amounts above 0', () => {
  fc.assert(
    fc.property(amountArbitrary, (text) => {
      const isPositive = decimalInputSchema.safeParse(text).success && new Big(text).gt('0');
      expect(positiveDecimalInputSchema.safeParse(text).success).toBe(isPositive);
    }),
    FUZZ_OPTIONS,
  );
});
