import { getRankedCoins, isCoinStale, type MarketCoin, type MarketData } from './marketData';
import { sortCoins, type CoinSort } from './sortCoins';

export const COIN_LIST_TABS = ['all', 'gainers', 'losers', 'mostTraded', 'heatmap'] as const;
export type MarketTab = (typeof COIN_LIST_TABS)[number];

export const MIN_MOVER_VOLUME_USD = 50_000;
const HEATMAP_COIN_COUNT = 50;
const MOST_TRADED_COIN_COUNT = 100;

export const DEFAULT_SORTS: Record<MarketTab, CoinSort> = {
  all: { column: 'rank', isDescending: false },
  gainers: { column: 'change24hPct', isDescending: true },
  losers: { column: 'change24hPct', isDescending: false },
  mostTraded: { column: 'volume24hUsd', isDescending: true },
  heatmap: { column: 'rank', isDescending: false },
};

export function getTabCoins(data: MarketData, tab: MarketTab): MarketCoin[] {
  const coins = getRankedCoins(data);
  const isLiquid = (coin: MarketCoin) =>
    Number(coin.volume24hUsd) >= MIN_MOVER_VOLUME_USD && !isCoinStale(data, coin.id);
  switch (tab) {
    case 'all':
      return coins;
    case 'gainers':
      return coins.filter((coin) => Number(coin.change24hPct) > 0 && isLiquid(coin));
    case 'losers':
      return coins.filter((coin) => Number(coin.change24hPct) < 0 && isLiquid(coin));
    case 'mostTraded':
      return sortCoins(
        coins.filter((coin) => coin.volume24hUsd !== null),
        DEFAULT_SORTS.mostTraded,
      ).slice(0, MOST_TRADED_COIN_COUNT);
    case 'heatmap':
      return coins.filter((coin) => Number(coin.marketCapUsd) > 0).slice(0, HEATMAP_COIN_COUNT);
  }
}
