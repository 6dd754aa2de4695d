import type { CurrencyConverter } from '../currency/currencyConverter';
import { getCoinDirection, type ChangePeriod } from './changePeriods';
import { getRankedCoins, isCoinStale, type MarketCoin, type MarketData } from './marketData';
import { RANK_SORT, type CoinSort } from './sortCoins';

export const MARKET_TABS = ['all', 'gainers', 'losers', 'categories', 'heatmap'] as const;
export type MarketTab = (typeof MARKET_TABS)[number];

export const MIN_MOVER_VOLUME_USD = 50_000;
const HEATMAP_COIN_COUNT = 50;

export const DEFAULT_SORTS: Record<MarketTab, CoinSort> = {
  all: RANK_SORT,
  gainers: { column: 'change', isDescending: true },
  losers: { column: 'change', isDescending: false },
  categories: RANK_SORT,
  heatmap: RANK_SORT,
};

export const hasCoinRows = (tab: MarketTab) => tab !== 'categories' && tab !== 'heatmap';

/** The coins that `tab` lists as rows, in rank order. */
export function getTabCoins(
  data: MarketData,
  tab: MarketTab,
  period: ChangePeriod,
  converter: CurrencyConverter,
): MarketCoin[] {
  if (!hasCoinRows(tab)) return [];
  const coins = getRankedCoins(data);
  if (tab === 'all') return coins;
  const direction = tab === 'gainers' ? 'rising' : 'falling';
  return coins.filter(
    (coin) =>
      getCoinDirection(coin, period, converter) === direction &&
      Number(coin.volume24hUsd) >= MIN_MOVER_VOLUME_USD &&
      !isCoinStale(data, coin.id),
  );
}

export function getHeatmapCoins(data: MarketData): MarketCoin[] {
  return getRankedCoins(data)
    .filter((coin) => Number(coin.marketCapUsd) > 0)
    .slice(0, HEATMAP_COIN_COUNT);
}
