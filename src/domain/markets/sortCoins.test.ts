import { createCoinList } from '../../../test/marketFactories';
import type { ChangePeriod } from './changePeriods';
import { RANK_SORT, sortCoins, toggleSort, type CoinSort } from './sortCoins';

const { coins } = createCoinList([
  { id: 'first', priceUsd: '9', change24hPct: null, change7dPct: 5, volume24hUsd: '5' },
  { id: 'second', priceUsd: '100', change24hPct: -3, change7dPct: 8, volume24hUsd: '5' },
  { id: 'third', priceUsd: '0.000000000172', change24hPct: 1, change7dPct: -2, volume24hUsd: '5' },
]);

const sortIds = (sort: CoinSort, period: ChangePeriod = '24h') =>
  sortCoins(coins, sort, period).map((coin) => coin.id);

it('compares decimal strings as numbers', () => {
  expect(sortIds({ column: 'priceUsd', isDescending: true })).toEqual(['second', 'first', 'third']);
});

it.each([
  [true, ['third', 'second', 'first']],
  [false, ['second', 'third', 'first']],
])('puts missing values last when isDescending is %s', (isDescending, expectedIds) => {
  expect(sortIds({ column: 'change', isDescending })).toEqual(expectedIds);
});

it('sorts the change column by the selected period', () => {
  expect(sortIds({ column: 'change', isDescending: true }, '7d')).toEqual(['second', 'first', 'third']);
});

it('orders ties by rank', () => {
  expect(sortIds({ column: 'volume24hUsd', isDescending: true })).toEqual(['first', 'second', 'third']);
});

it('starts a new column with its largest value', () => {
  expect(toggleSort(RANK_SORT, 'priceUsd')).toEqual({ column: 'priceUsd', isDescending: true });
});

it('reverses the current column', () => {
  expect(toggleSort({ column: 'priceUsd', isDescending: true }, 'priceUsd').isDescending).toBe(false);
});
