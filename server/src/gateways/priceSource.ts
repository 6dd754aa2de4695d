import type { Language } from '../i18n/languages.js';

/** The values of a feed row that only the coin's own page shows. Null stands for a value that the feed lacks. */
export interface FeedStatistics {
  change1hPct: number | null;
  change7dPct: number | null;
  change30dPct: number | null;
  change1yPct: number | null;
  high24hUsd: number | null;
  low24hUsd: number | null;
  fullyDilutedValueUsd: number | null;
  circulatingSupply: number | null;
  totalSupply: number | null;
  maxSupply: number | null;
  allTimeHighUsd: number | null;
  allTimeHighAt: string | null;
  allTimeLowUsd: number | null;
  allTimeLowAt: string | null;
}

export interface FeedCoin {
  id: string;
  symbol: string;
  name: string;
  logoUrl: string | null;
  /** A positive decimal. */
  priceUsd: string;
  marketCapUsd: number | null;
  volume24hUsd: number | null;
  change24hPct: number | null;
  feedUpdatedAt: Date | null;
  statistics: FeedStatistics;
}

export interface FeedResult {
  /** In no particular order; an id can repeat. */
  coins: FeedCoin[];
  /** False when a part of the request failed. */
  isComplete: boolean;
}

export interface PriceSample {
  timeMs: number;
  priceUsd: number;
  /** The rolling 24-hour total at `timeMs`, if the feed has one. */
  volume24hUsd?: number;
}

export const COIN_LINK_KINDS = ['website', 'whitepaper', 'explorer', 'sourceCode', 'community'] as const;

export interface CoinLink {
  kind: (typeof COIN_LINK_KINDS)[number];
  /** http or https. */
  url: string;
}

export interface FeedProfile {
  /** Plain text. */
  descriptions: Partial<Record<Language, string>>;
  links: CoinLink[];
}

export const LISTED_COIN_COUNT = 1000;
export const COINS_PER_PAGE = 250;
export const TOP_COINS_REQUEST_COUNT = LISTED_COIN_COUNT / COINS_PER_PAGE;
// Keeps the URL under the 8 KB that proxies accept.
export const MAX_IDS_PER_REQUEST = 100;

/** Before any call other than `fetchTopCoins`, the caller reserves its requests from the `FeedBudget`. */
export interface PriceSource {
  /** The attribution that the app shows. */
  readonly name: string | null;
  /** The `LISTED_COIN_COUNT` coins with the largest market cap. */
  fetchTopCoins(): Promise<FeedResult>;
  /** One request per MAX_IDS_PER_REQUEST ids. */
  fetchCoins(coinIds: string[]): Promise<FeedResult>;
  /** Units per USD by upper-case code; empty when the feed has no rates. Rejects on a failure. */
  fetchExchangeRates(): Promise<Map<string, number>>;
  /** A year of Bitcoin's daily prices, with `priceUsd` in `currency`. Rejects on a failure. */
  fetchBitcoinYear(currency: string): Promise<PriceSample[]>;
  /** Empty when the feed has no categories. Rejects on a failure. */
  fetchCategoryIds(): Promise<string[]>;
  /** The largest COINS_PER_PAGE coins of one of `fetchCategoryIds`. Rejects on a failure. */
  fetchCategoryCoinIds(categoryId: string): Promise<string[]>;
  /** Empty when the feed has no profile of the coin. Rejects on a failure. */
  fetchProfile(coinId: string): Promise<FeedProfile>;
  /** 5-minute samples for 1 day, hourly up to 90 and daily beyond; none for an unknown coin. Rejects on a failure. */
  fetchHistory(coinId: string, dayCount: number): Promise<PriceSample[]>;
}
