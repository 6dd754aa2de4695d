import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Redenomination } from './tables.js';

export interface TradableQuote {
  coinId: string;
  priceUsd: string;
}

export interface PriceChange extends TradableQuote {
  previousPriceUsd: string;
}

export interface Snapshot {
  quotedAt: Date;
  /** The quotes of this poll that are neither stale nor unconfirmed. */
  tradableQuotes: TradableQuote[];
  /** The `tradableQuotes` that differ from the coin's previous tradable price. */
  priceChanges: PriceChange[];
}

export type SnapshotStep = (transaction: Database, snapshot: Snapshot) => Promise<void>;

/** Converts a feature's quantities and prices of the coin to the new unit, and resolves to the affected user ids. */
export type RedenominationStep = (transaction: Database, redenomination: Redenomination) => Promise<string[]>;

/** True while a user depends on the coin. It runs once per unlisted coin, so it needs an index on the coin id. */
export type TrackingCondition = (coinId: SQLWrapper) => SQL;

/** What the features above markets contribute to a poll. The composition root supplies it. */
export interface MarketConsumers {
  /** Run in this order inside each snapshot's SQL transaction, after its quotes are written. */
  snapshotSteps: SnapshotStep[];
  /** Run before `snapshotSteps`, in the snapshot that confirms a redenomination. */
  redenominationSteps: RedenominationStep[];
  notifyRedenomination: (
    transaction: Database,
    redenomination: Redenomination & { symbol: string },
    userIds: string[],
  ) => Promise<void>;
  /** A coin outside the list is polled while any of these holds. */
  trackingConditions: TrackingCondition[];
}
