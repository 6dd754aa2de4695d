import { sum } from 'd3-array';
import type { Category, CategoryId } from '../../api/generated';
import { calculateChangePct } from '../changePct';
import type { CurrencyConverter } from '../currency/currencyConverter';
import { getChangePct, type ChangePeriod } from './changePeriods';
import { isCoinStale, type MarketCoin, type MarketData } from './marketData';
import { toSearchKey } from './searchCoins';

// A shorter prefix would put categories above the coins for the first letters of most searches.
const MIN_PREFIX_LENGTH = 3;

/** Terms that traders use in every language, beside the translated name. */
const CATEGORY_ALIASES: Record<CategoryId, string[]> = {
  'layer-1': ['layer 1', 'l1'],
  'layer-2': ['layer 2', 'l2'],
  defi: ['defi', 'decentralized finance', 'decentralised finance'],
  meme: ['memes', 'meme coins'],
  stablecoins: ['stablecoins'],
  ai: ['ai', 'artificial intelligence'],
  gaming: ['gaming', 'games', 'gamefi'],
  'real-world-assets': ['real-world assets', 'rwa'],
};

export function searchCategories(
  categories: readonly Category[],
  query: string,
  getName: (categoryId: CategoryId) => string,
): Category[] {
  const term = toSearchKey(query);
  const matchesTerm = (key: string) =>
    key === term || (term.length >= MIN_PREFIX_LENGTH && key.startsWith(term));
  return categories.filter(({ id }) =>
    [getName(id), ...CATEGORY_ALIASES[id]].map(toSearchKey).some(matchesTerm),
  );
}

/** The category's listed coins, in the current rank order. */
export function getCategoryCoins(data: MarketData, { coinIds }: Category): MarketCoin[] {
  return coinIds
    .flatMap((coinId) => data.coinsById[coinId] ?? [])
    .filter((coin) => coin.rank !== null)
    .sort((first, second) => Number(first.rank) - Number(second.rank));
}

/** Values each coin's current supply at its price at the start of `period`. Null when no change is known. */
function calculateMarketCapChangePct(
  coins: MarketCoin[],
  period: ChangePeriod,
  converter: CurrencyConverter,
): number | null {
  let currentUsd = 0;
  let previousUsd = 0;
  for (const coin of coins) {
    const changePct = getChangePct(coin, period, converter);
    if (changePct === null || changePct <= -100) continue;
    currentUsd += Number(coin.marketCapUsd);
    previousUsd += Number(coin.marketCapUsd) / (1 + changePct / 100);
  }
  return previousUsd > 0 ? calculateChangePct(previousUsd, currentUsd) : null;
}

/** Computed from the same quotes as the category's rows. A stale coin's change belongs to an earlier period. */
export function summarizeCategory(
  data: MarketData,
  category: Category,
  period: ChangePeriod,
  converter: CurrencyConverter,
) {
  const coins = getCategoryCoins(data, category);
  const liveCoins = coins.filter((coin) => !isCoinStale(data, coin.id));
  return {
    coins,
    marketCapUsd: sum(coins, (coin) => Number(coin.marketCapUsd)),
    changePct: calculateMarketCapChangePct(liveCoins, period, converter),
  };
}
