import { CHANGE_FIELDS, type ChangePeriod } from './changePeriods';
import type { MarketCoin } from './marketData';

export const SORT_COLUMNS = ['rank', 'marketCapUsd', 'priceUsd', 'volume24hUsd', 'change'] as const;
export type SortColumn = (typeof SORT_COLUMNS)[number];
export type CoinSort = { column: SortColumn; isDescending: boolean };

export const RANK_SORT: CoinSort = { column: 'rank', isDescending: false };

/** Reverses the current column; another column starts with its top rank or its largest value. */
export function toggleSort(sort: CoinSort, column: SortColumn): CoinSort {
  return { column, isDescending: sort.column === column ? !sort.isDescending : column !== 'rank' };
}

/** Coins without a value come last in both directions. Ties keep the order of `coins`. */
export function sortCoins(coins: readonly MarketCoin[], sort: CoinSort, period: ChangePeriod): MarketCoin[] {
  const field = sort.column === 'change' ? CHANGE_FIELDS[period] : sort.column;
  const direction = sort.isDescending ? -1 : 1;
  const sorted = coins
    .filter((coin) => coin[field] !== null)
    .map((coin, index) => ({ coin, index, key: direction * Number(coin[field]) }))
    .sort((first, second) => first.key - second.key || first.index - second.index)
    .map(({ coin }) => coin);
  return sorted.concat(coins.filter((coin) => coin[field] === null));
}
