import type { MarketCoin } from './marketData';

export type SortColumn = 'rank' | 'marketCapUsd' | 'volume24hUsd' | 'priceUsd' | 'change24hPct';
export type CoinSort = { column: SortColumn; isDescending: boolean };

/** Reverses the current column; another column starts with its top rank or its largest value. */
export function toggleSort(sort: CoinSort, column: SortColumn): CoinSort {
  return { column, isDescending: sort.column === column ? !sort.isDescending : column !== 'rank' };
}

/** Coins without a value come last in both directions. Ties follow rank. */
export function sortCoins(coins: readonly MarketCoin[], { column, isDescending }: CoinSort): MarketCoin[] {
  const direction = isDescending ? -1 : 1;
  const sorted = coins
    .filter((coin) => coin[column] !== null)
    .map((coin, index) => ({ coin, index, key: direction * Number(coin[column]) }))
    .sort((first, second) => first.key - second.key || first.index - second.index)
    .map(({ coin }) => coin);
  return sorted.concat(coins.filter((coin) => coin[column] === null));
}
