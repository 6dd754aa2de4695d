import type { Coin, CoinList, QuoteList, Redenomination } from '../../api/generated';
import { CHANGE_FIELDS, type ChangePeriod } from './changePeriods';

export const MAX_QUOTE_AGE_MS = 60_000;
const MAX_UNLISTED_COIN_COUNT = 300;

/**
 * The quote time is stored apart, so that a coin keeps its identity while its numbers do not change. Of the 1-hour,
 * 7-day and 30-day changes, only the one selected in Markets follows each refresh; the others date from the last list.
 */
export type MarketCoin = Omit<Coin, 'updatedAt'>;

export type MarketData = {
  /** The listed coins, and the unlisted ones seen so far, whose `rank` is null. */
  coinsById: Partial<Record<string, MarketCoin>>;
  rankedIds: string[];
  /** The latest snapshot's time; null until the list first loads. */
  quotedAt: string | null;
  /** The quote time of each coin that is not in the latest snapshot or is stale in it. */
  quotedAtOverrides: Partial<Record<string, string>>;
  /** The snapshot time of the last full list, which alone carries names, logos and sparklines. */
  listQuotedAt: string | null;
  priceSourceName: string | null;
  /** Those of the last 30 days, oldest first. */
  redenominations: Redenomination[];
};

export const INITIAL_MARKET_DATA: MarketData = {
  coinsById: {},
  rankedIds: [],
  quotedAt: null,
  quotedAtOverrides: {},
  listQuotedAt: null,
  priceSourceName: null,
  redenominations: [],
};

export function getQuotedAt(data: MarketData, coinId: string): string | null {
  return data.coinsById[coinId] ? (data.quotedAtOverrides[coinId] ?? data.quotedAt) : null;
}

/**
 * True when the coin's quote is over 60 s older than the latest snapshot. It does not read the clock, so offline it
 * marks the same coins as before; the stale banner covers the age of the snapshot itself.
 */
export function isCoinStale(data: MarketData, coinId: string): boolean {
  const coinQuotedAt = data.quotedAtOverrides[coinId];
  if (!coinQuotedAt || !data.quotedAt) return false;
  return Date.parse(data.quotedAt) - Date.parse(coinQuotedAt) > MAX_QUOTE_AGE_MS;
}

export function getRankedCoins(data: MarketData): MarketCoin[] {
  return data.rankedIds.map((coinId) => data.coinsById[coinId]).filter((coin) => coin !== undefined);
}

function hasSameSparkline(first: MarketCoin, second: MarketCoin): boolean {
  return first.sparkline?.join() === second.sparkline?.join();
}

const SCALAR_FIELDS = [
  'priceUsd',
  'change1hPct',
  'change24hPct',
  'change7dPct',
  'change30dPct',
  'marketCapUsd',
  'volume24hUsd',
  'rank',
  'name',
  'symbol',
  'logoUrl',
  'sparklineRangePct',
] as const;

function reuseIfEqual(stored: MarketCoin | undefined, received: MarketCoin): MarketCoin {
  const isEqual =
    stored &&
    SCALAR_FIELDS.every((field) => stored[field] === received[field]) &&
    hasSameSparkline(stored, received);
  return isEqual ? stored : received;
}

/** Adds to `next` the coins of `previous` that it lacks, each unranked and with the time of its last quote. */
function keepUnlistedCoins(previous: MarketData, next: MarketData): MarketData {
  const unlistedIds = Object.keys(previous.coinsById).filter((coinId) => !next.coinsById[coinId]);
  // Coins that just left the list come first in key order, so the limit drops the longest unlisted.
  for (const coinId of unlistedIds.slice(0, MAX_UNLISTED_COIN_COUNT)) {
    const coin = previous.coinsById[coinId];
    const quotedAt = getQuotedAt(previous, coinId);
    if (!coin || !quotedAt) continue;
    next.coinsById[coinId] = coin.rank === null ? coin : { ...coin, rank: null };
    next.quotedAtOverrides[coinId] = quotedAt;
  }
  return next;
}

export function applyCoinList(
  data: MarketData,
  { coins, quotedAt, priceSourceName, redenominations = [] }: CoinList,
): MarketData {
  const next: MarketData = {
    coinsById: {},
    rankedIds: [],
    quotedAtOverrides: {},
    quotedAt,
    listQuotedAt: quotedAt,
    priceSourceName,
    redenominations,
  };
  for (const { updatedAt, ...coin } of coins) {
    next.coinsById[coin.id] = reuseIfEqual(data.coinsById[coin.id], coin);
    next.rankedIds.push(coin.id);
    if (updatedAt !== quotedAt) next.quotedAtOverrides[coin.id] = updatedAt;
  }
  return keepUnlistedCoins(data, next);
}

/** Skips quotes of unknown coins, which only a full list can introduce. `period` is the one that was requested. */
export function applyQuotes(
  data: MarketData,
  { quotes, quotedAt, staleQuotedAt, periodChangesPct, redenominations = [] }: QuoteList,
  period: ChangePeriod = '24h',
): MarketData {
  const periodField = CHANGE_FIELDS[period];
  const next: MarketData = {
    ...data,
    coinsById: {},
    rankedIds: [],
    quotedAtOverrides: { ...staleQuotedAt },
    quotedAt,
    redenominations,
  };
  quotes.forEach((quote, index) => {
    // Indexing avoids the iterator protocol, which makes array destructuring slow on Hermes.
    const { 0: id, 1: priceUsd, 2: change24hPct, 3: marketCapUsd, 4: volume24hUsd } = quote;
    const coin = data.coinsById[id];
    if (!coin) return;
    const rank = index + 1;
    const periodChangePct = period === '24h' ? change24hPct : (periodChangesPct?.[index] ?? null);
    const isUnchanged =
      coin[periodField] === periodChangePct &&
      coin.priceUsd === priceUsd &&
      coin.change24hPct === change24hPct &&
      coin.marketCapUsd === marketCapUsd &&
      coin.volume24hUsd === volume24hUsd &&
      coin.rank === rank;
    next.coinsById[id] = isUnchanged
      ? coin
      : { ...coin, priceUsd, change24hPct, marketCapUsd, volume24hUsd, rank, [periodField]: periodChangePct };
    next.rankedIds.push(id);
  });
  return keepUnlistedCoins(data, next);
}

/** Stores coins that were requested by id. Only a list or its quotes can rank a coin. */
export function applyUnlistedCoins(data: MarketData, coins: Coin[]): MarketData {
  const next = {
    ...data,
    coinsById: { ...data.coinsById },
    quotedAtOverrides: { ...data.quotedAtOverrides },
  };
  for (const { updatedAt, ...coin } of coins) {
    const stored = data.coinsById[coin.id];
    next.coinsById[coin.id] = reuseIfEqual(stored, { ...coin, rank: stored?.rank ?? null });
    next.quotedAtOverrides[coin.id] = updatedAt;
  }
  return next;
}
