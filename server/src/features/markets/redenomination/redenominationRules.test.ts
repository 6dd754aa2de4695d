import { describe, expect, it } from 'vitest';
import { createFeedCoin } from '../../../../test/support/prices.js';
import { convertFeedRow, convertFeedSamples, detectRedenomination } from './redenominationRules.js';

const time = new Date('2027-01-06T12:00:00Z');
const redenomination = { coinId: 'token', time, oldUnitCount: '1000', newUnitCount: '1' };

describe('detectRedenomination', () => {
  const before = { priceUsd: '2', circulatingSupply: 1_000_000, totalSupply: null };

  it.each([
    ['1,000 units become 1', '2000', 1000, { oldUnitCount: '1000', newUnitCount: '1' }],
    ['1 unit becomes 100', '0.02', 100_000_000, { oldUnitCount: '1', newUnitCount: '100' }],
    [
      '10 units become 1 while the market falls 1%',
      '19.8',
      100_000,
      { oldUnitCount: '10', newUnitCount: '1' },
    ],
    ['the supply is slightly off the ratio', '2000', 1001, { oldUnitCount: '1000', newUnitCount: '1' }],
    ['the supply explains only most of the price', '2000', 1200, { oldUnitCount: '1000', newUnitCount: '1' }],
    ['the price rises with an unchanged supply', '2000', 1_000_000, null],
    ['the price collapses faster than the supply grows', '0.002', 20_000_000, null],
    ['the supply changes with an unchanged price', '2', 1000, null],
    ['5 units become 1', '10', 200_000, null],
    ['the supply is unknown', '2000', null, null],
  ])('when %s', (_name, priceUsd, circulatingSupply, expected) => {
    expect(detectRedenomination(before, { priceUsd, circulatingSupply, totalSupply: null })).toEqual(
      expected,
    );
  });

  it('uses the total supply without a circulating one', () => {
    expect(
      detectRedenomination(
        { priceUsd: '2', circulatingSupply: null, totalSupply: 5000 },
        { priceUsd: '2000', circulatingSupply: null, totalSupply: 5 },
      ),
    ).toEqual({ oldUnitCount: '1000', newUnitCount: '1' });
  });
});

describe('convertFeedRow', () => {
  const convertRow = (fields: Parameters<typeof createFeedCoin>[2], now = time) =>
    convertFeedRow(createFeedCoin('token', now, { priceUsd: '2000', ...fields }), redenomination, now);

  it('removes the factor from a change that contains it', () => {
    expect(convertRow({ change24hPct: 109_900 }).change24hPct).toBeCloseTo(10);
  });

  it('keeps a change that the feed has restated', () => {
    expect(convertRow({ change24hPct: 10 }).change24hPct).toBe(10);
  });

  it('keeps a change whose period starts after the redenomination', () => {
    expect(convertRow({ change24hPct: 109_900 }, new Date('2027-01-08')).change24hPct).toBe(109_900);
  });

  it('drops a 24-hour low in the old unit', () => {
    expect(convertRow({ statistics: { low24hUsd: 1.9, high24hUsd: 2010 } }).statistics).toMatchObject({
      low24hUsd: null,
      high24hUsd: 2010,
    });
  });
});

describe('convertFeedSamples', () => {
  it.each([
    ['contains the step', [2, 2.5, 2400], [2000, 2500, 2400]],
    ['ends before the step', [2, 2.5], [2000, 2500]],
    ['was restated by the feed', [2000, 2500, 2400], [2000, 2500, 2400]],
  ])('gives a series that %s in the new unit', (_name, prices, expectedPrices) => {
    const samples = prices.map((priceUsd, index) => ({
      timeMs: time.getTime() - 1500 + index * 1000,
      priceUsd,
    }));
    expect(convertFeedSamples(samples, redenomination, 2400).map(({ priceUsd }) => priceUsd)).toEqual(
      expectedPrices,
    );
  });
});
