import fc from 'fast-check';
import { expect, it } from 'vitest';
import marketPage from '../../test/fixtures/marketPage.json' with { type: 'json' };
import { decimalSchema } from '../http/schemas.js';
import { parseMarketChart, parseMarketRows } from './priceFeedParser.js';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };

const [validRow] = marketPage;
const valueArbitrary = fc.oneof(fc.double(), fc.string({ unit: 'binary' }), fc.anything({ maxDepth: 1 }));
const mutatedRowArbitrary = fc
  .dictionary(fc.constantFrom(...Object.keys(validRow)), valueArbitrary)
  .map((fields) => ({ ...validRow, ...fields }));

it('turns a mutated row into values that PostgreSQL can store, or drops it', () => {
  fc.assert(
    fc.property(mutatedRowArbitrary, (row) => {
      for (const { statistics, ...coin } of parseMarketRows([row])) {
        const values = [...Object.values(coin), ...Object.values(statistics)];
        expect(decimalSchema.parse(coin.priceUsd)).toMatch(/^[\d.]*[1-9]/);
        expect(values.filter((value) => typeof value === 'number' && !Number.isFinite(value))).toEqual([]);
        expect(values.join()).not.toMatch(/[\0\p{Surrogate}]|Invalid Date/u);
      }
    }),
    FUZZ_OPTIONS,
  );
});

it('keeps every mutated row whose id and price are valid', () => {
  fc.assert(
    fc.property(mutatedRowArbitrary, (row) => {
      expect(parseMarketRows([{ ...row, id: 'bitcoin', current_price: 1.5 }])).toMatchObject([
        { id: 'bitcoin', priceUsd: '1.5' },
      ]);
    }),
    FUZZ_OPTIONS,
  );
});

it('keeps a valid sample among any others', () => {
  fc.assert(
    fc.property(fc.array(valueArbitrary), (otherSamples) => {
      expect(parseMarketChart({ prices: [...otherSamples, [1000, 1.5]] })).toContainEqual({
        timeMs: 1000,
        priceUsd: 1.5,
      });
    }),
    FUZZ_OPTIONS,
  );
});

it('returns only finite positive samples, in time order, from any prices array', () => {
  const pricesArbitrary = fc.array(fc.oneof(fc.tuple(valueArbitrary, valueArbitrary), valueArbitrary));
  fc.assert(
    fc.property(pricesArbitrary, (prices) => {
      const samples = parseMarketChart({ prices });
      expect(
        samples
          .flatMap(({ timeMs, priceUsd }) => [timeMs, priceUsd])
          .filter((value) => !(value > 0 && value < Infinity)),
      ).toEqual([]);
      expect(samples).toEqual(samples.toSorted((first, second) => first.timeMs - second.timeMs));
    }),
    FUZZ_OPTIONS,
  );
});
