import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import type { FeedProfile, FeedStatistics } from '../../gateways/priceSource.js';
import { CATEGORY_IDS } from './categories/categoryIds.js';

/** A coin's supply until `replacedAt`, when the feed changed it by over 50% or omitted it. */
export type FormerSupply = Pick<FeedStatistics, 'circulatingSupply' | 'totalSupply'> & { replacedAt: string };

/** Rows are never deleted. No column that a poll changes has an index, so that PostgreSQL updates rows in place. */
export const coins = pgTable('coins', {
  id: text().primaryKey(),
  symbol: text().notNull(),
  name: text().notNull(),
  logoUrl: text(),
  /** Null outside the list. */
  rank: integer(),
  priceUsd: numeric().notNull(),
  /** The last price before `priceUsd` that was not stale on arrival. */
  previousPriceUsd: numeric(),
  marketCapUsd: numeric(),
  volume24hUsd: numeric(),
  change24hPct: doublePrecision(),
  statistics: jsonb().$type<FeedStatistics>().notNull(),
  /** When the server received `priceUsd`. */
  quotedAt: timestampColumn().notNull(),
  /** The start of the current unbroken run of quotes; history before it comes from a backfill. */
  quotedSince: timestampColumn().notNull(),
  feedUpdatedAt: timestampColumn().notNull(),
  /** A move of more than 50% that waits for confirmation. */
  pendingPriceUsd: numeric(),
  pendingFeedUpdatedAt: timestampColumn(),
  /** Lets a redenomination be recognized when the feed changes the supply in an earlier poll than the price. */
  formerSupply: jsonb().$type<FormerSupply>(),
  /** When a poll last requested the coin by id, whether or not the feed returned it. */
  requestedAt: timestampColumn(),
});

/** `coinId` has no foreign key: coins are never deleted, and the check would double the cost of a backfill. */
export const pricePoints = pgTable(
  'price_points',
  {
    coinId: text().notNull(),
    time: timestampColumn().notNull(),
    priceUsd: numeric().notNull(),
    /** The extremes from `time` to the next row; null unless downsampling has merged other samples into this one. */
    highUsd: numeric(),
    lowUsd: numeric(),
    /** The sample interval of the backfill that wrote the row; 0 for a poll. */
    sourceIntervalMinutes: smallint().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.coinId, table.time] }),
    // Each of a coin's polled samples is on a different heap page; this index allows an index-only scan.
    index('price_points_chart_index').on(
      table.coinId,
      table.time,
      table.priceUsd,
      table.highUsd,
      table.lowUsd,
      table.sourceIntervalMinutes,
    ),
  ],
);

export const dailyVolumes = pgTable(
  'daily_volumes',
  {
    coinId: text().notNull(),
    /** A UTC midnight. */
    dayStart: timestampColumn().notNull(),
    volumeUsd: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.coinId, table.dayStart] })],
);

export const coinProfiles = pgTable('coin_profiles', {
  coinId: text().primaryKey(),
  profile: jsonb().$type<FeedProfile>().notNull(),
  refreshAt: timestampColumn().notNull(),
});

export const sparklines = pgTable('sparklines', {
  coinId: text().primaryKey(),
  levels: smallint().array(),
  rangePct: doublePrecision(),
});

/** The latest history request for each coin and resolution. */
export const historyBackfills = pgTable(
  'history_backfills',
  {
    coinId: text().notNull(),
    resolution: text({ enum: ['fiveMinute', 'hourly', 'daily'] }).notNull(),
    attemptedAt: timestampColumn().notNull(),
    isSuccessful: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.coinId, table.resolution] })],
);

/** The last minute's feed requests, other than the pages of the list. */
export const feedRequests = pgTable('feed_requests', {
  requestedAt: timestampColumn().notNull(),
  /** Null for a poll's request. */
  clientHash: text(),
});

export const categories = pgTable('categories', {
  id: text({ enum: CATEGORY_IDS }).primaryKey(),
  /** Empty when the feed lacks the category. */
  coinIds: text().array().notNull().default([]),
  refreshAt: timestampColumn().notNull(),
});

/** At `time`, `oldUnitCount` units of the coin became `newUnitCount` units. One of the two is 1. */
export const redenominations = pgTable(
  'redenominations',
  {
    coinId: text().notNull(),
    time: timestampColumn().notNull(),
    oldUnitCount: numeric().notNull(),
    newUnitCount: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.coinId, table.time] })],
);

export type CoinRow = typeof coins.$inferSelect;
export type CategoryRow = typeof categories.$inferSelect;
export type Redenomination = typeof redenominations.$inferSelect;

export type HistoryResolution = (typeof historyBackfills.$inferSelect)['resolution'];
