import { createCoinList } from '../../../test/marketFactories';
import type { Category, CategoryId } from '../../api/generated';
import { USD_CONVERTER } from '../currency/currencyConverter';
import { searchCategories, summarizeCategory } from './categories';
import { applyCoinList, INITIAL_MARKET_DATA } from './marketData';

const createCategory = (id: CategoryId, coinIds: string[] = []): Category => ({
  id,
  coinIds,
  marketCapUsd: '0',
  change24hPct: null,
});

describe('summarizeCategory', () => {
  const data = applyCoinList(
    INITIAL_MARKET_DATA,
    createCoinList(
      [
        { id: 'bitcoin' },
        { id: 'dogecoin', marketCapUsd: '300', change24hPct: 50, change7dPct: 200, change30dPct: null },
        { id: 'pepe', marketCapUsd: '100', change24hPct: -50, change7dPct: 0, change30dPct: null },
        { id: 'stale', marketCapUsd: '50', change24hPct: 900, updatedAt: '2027-01-10T11:00:00.000Z' },
      ],
      '2027-01-10T12:00:00.000Z',
    ),
  );
  const category = createCategory('meme', ['stale', 'unlisted', 'pepe', 'dogecoin']);

  it('lists the known coins in rank order', () => {
    expect(summarizeCategory(data, category, '24h', USD_CONVERTER).coins.map(({ id }) => id)).toEqual([
      'dogecoin',
      'pepe',
      'stale',
    ]);
  });

  it('sums their market caps', () => {
    expect(summarizeCategory(data, category, '24h', USD_CONVERTER).marketCapUsd).toBe(450);
  });

  // Dogecoin and Pepe total 400 now, 200 + 200 a day ago, and 100 + 100 a week ago.
  it.each([
    ['24h', 0],
    ['7d', 100],
    ['30d', null],
  ] as const)('weights the %s change of the live coins by market cap', (period, expectedPct) => {
    expect(summarizeCategory(data, category, period, USD_CONVERTER).changePct).toBe(expectedPct);
  });
});

describe('searchCategories', () => {
  const germanNames = { 'layer-1': 'Layer 1', 'layer-2': 'Layer 2', meme: 'Meme', ai: 'KI' };
  const categories = Object.keys(germanNames).map((id: CategoryId) => createCategory(id));

  it.each([
    ['meme', ['meme']],
    ['Memecoin', ['meme']],
    ['ki', ['ai']],
    ['AI', ['ai']],
    ['layer', ['layer-1', 'layer-2']],
    ['l2', ['layer-2']],
    ['m', []],
    ['', []],
  ])('finds for "%s" the categories %j', (query, expectedIds) => {
    expect(searchCategories(categories, query, (id) => germanNames[id]).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
