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
}

export const LISTED_COIN_COUNT = 1000;

export interface PriceSource {
  /** The attribution that the app shows. */
  readonly name: string | null;
  /** The `LISTED_COIN_COUNT` coins with the largest market cap. */
  fetchTopCoins(): Promise<FeedResult>;
  fetchCoins(coinIds: string[]): Promise<FeedResult>;
  /** 5-minute samples for 1 day, hourly up to 90 and daily beyond; none for an unknown coin. Rejects on a failure. */
  fetchHistory(coinId: string, dayCount: number): Promise<PriceSample[]>;
}
