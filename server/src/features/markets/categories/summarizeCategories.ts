import type { ListedCoin } from '../coinRepository.js';
import { calculateMarketCapChangePct, sumUsd } from '../marketOverview.js';
import type { Category } from '../schemas.js';
import type { CategoryRow } from '../tables.js';
import { CATEGORY_IDS } from './categoryIds.js';

/** `listedCoins` is in rank order. A category without a listed coin is left out. */
export function summarizeCategories(rows: CategoryRow[], listedCoins: ListedCoin[]): Category[] {
  return CATEGORY_IDS.flatMap((id) => {
    const memberIds = new Set(rows.find((row) => row.id === id)?.coinIds);
    const coins = listedCoins.filter((coin) => memberIds.has(coin.id));
    if (coins.length === 0) return [];
    return {
      id,
      marketCapUsd: sumUsd(coins.map((coin) => coin.marketCapUsd)),
      change24hPct: calculateMarketCapChangePct(coins, (coin) => coin.change24hPct),
      coinIds: coins.map((coin) => coin.id),
    };
  });
}
