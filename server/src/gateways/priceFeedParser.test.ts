import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseMarketChart, parseMarketRows } from './priceFeedParser.js';

const validRow = { id: 'bitcoin', symbol: 'btc', name: 'Bitcoin', current_price: 60_000 };
const parseRow = (fields: object) => parseMarketRows([{ ...validRow, ...fields }])[0];

describe('parseMarketRows', () => {
  it.each([0, -1, null, undefined, '60000', Infinity, 1e300])(
    'drops only the row whose price is %s',
    (price) => {
      const coins = parseMarketRows([{ ...validRow, id: 'broken', current_price: price }, validRow]);
      expect(coins.map(({ id }) => id)).toEqual(['bitcoin']);
    },
  );

  it.each(['', 'a,b', 'a\0b', 7, null])('drops a row whose id is %j', (id) => {
    expect(parseRow({ id })).toBeUndefined();
  });

  it('writes a price in exponent form as a plain decimal', () => {
    expect(parseRow({ current_price: 1.72e-10 })?.priceUsd).toBe('0.000000000172');
  });

  it('reads absent, null and mistyped values as null rather than 0', () => {
    const coin = parseRow({ market_cap: null, total_volume: 'many', last_updated: 'yesterday', ath_date: 5 });
    expect(coin).toMatchObject({
      marketCapUsd: null,
      volume24hUsd: null,
      change24hPct: null,
      feedUpdatedAt: null,
    });
    expect(new Set(Object.values(coin?.statistics ?? {}))).toEqual(new Set([null]));
  });

  it('keeps a volume and a change of exactly 0', () => {
    expect(parseRow({ total_volume: 0, price_change_percentage_24h: 0 })).toMatchObject({
      volume24hUsd: 0,
      change24hPct: 0,
    });
  });

  it('falls back to the in-currency 24-hour change', () => {
    expect(parseRow({ price_change_percentage_24h_in_currency: -3.5 })?.change24hPct).toBe(-3.5);
  });

  it.each(['missing_large.png', 'javascript:alert(1)', 'file:///etc/hosts'])(
    'has no logo for the image %s',
    (image) => {
      expect(parseRow({ image })?.logoUrl).toBeNull();
    },
  );

  it('removes invisible characters from a name and keeps other scripts and emoji', () => {
    expect(parseRow({ name: '\u200b\u200bΞ 币安\0 👨\u200d🚀\u202e\ud800' })?.name).toBe('Ξ 币安 👨\u200d🚀');
  });

  it('uses the id for a missing name', () => {
    expect(parseRow({ name: null })?.name).toBe('bitcoin');
  });

  it('keeps a valid row whatever its optional fields and its neighbours hold', () => {
    const fieldNames = fc.constantFrom(
      'name',
      'symbol',
      'image',
      'market_cap',
      'ath_date',
      'last_updated',
      'price_change_percentage_24h',
    );
    fc.assert(
      fc.property(fc.dictionary(fieldNames, fc.anything()), fc.anything(), (fields, neighbour) => {
        expect(parseMarketRows([neighbour, { ...validRow, ...fields }]).at(-1)?.priceUsd).toBe('60000');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('parseMarketChart', () => {
  it('sorts a last sample that is earlier than the one before it', () => {
    const samples = parseMarketChart({
      prices: [
        [1000, 1],
        [3000, 3],
        [2000, 2],
      ],
    });
    expect(samples.map(({ priceUsd }) => priceUsd)).toEqual([1, 2, 3]);
  });

  it('gives each sample the valid volume of its time', () => {
    const samples = parseMarketChart({
      prices: [
        [1000, 1],
        [2000, 2],
        [3000, 3],
      ],
      total_volumes: [[3000, 30], [2000, null], 'x'],
    });
    expect(samples.map(({ volume24hUsd }) => volume24hUsd)).toEqual([undefined, undefined, 30]);
  });

  it('drops samples without a positive price', () => {
    expect(parseMarketChart({ prices: [[1000, null], [2000, 0], 'x', [3000, 3]] })).toEqual([
      { timeMs: 3000, priceUsd: 3 },
    ]);
  });
});
