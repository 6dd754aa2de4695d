import { createCoinList } from '../../../test/marketFactories';
import { sortCoins, toggleSort, type CoinSort } from './sortCoins';

const { coins } = createCoinList([
  { id: 'a', priceUsd: '9', change24hPct: null, volume24hUsd: '5' },
  { id: 'b', priceUsd: '100', change24hPct: -3, volume24hUsd: '5' },
  { id: 'c', priceUsd: '0.000000000172', change24hPct: 1, volume24hUsd: '5' },
]);

const sortIds = (sort: CoinSort) =>
  sortCoins(coins, sort)
    .map((coin) => coin.id)
    .join('');

it('compares decimal strings as numbers', () => {
  expect(sortIds({ column: 'priceUsd', isDescending: true })).toBe('bac');
});

it('puts missing values last in both directions', () => {
  expect([true, false].map((isDescending) => sortIds({ column: 'change24hPct', isDescending }))).toEqual([
    'cba',
    'bca',
  ]);
});

it('orders ties by rank', () => {
  expect(sortIds({ column: 'volume24hUsd', isDescending: true })).toBe('abc');
});

it('starts a new column with its largest value and reverses on the second press', () => {
  const byPrice = toggleSort({ column: 'rank', isDescending: false }, 'priceUsd');
  expect([byPrice.isDescending, toggleSort(byPrice, 'priceUsd').isDescending]).toEqual([true, false]);
});
