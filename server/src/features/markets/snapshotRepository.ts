import { inArray, sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { DAY_MS } from '../../durations.js';
import { LISTED_COIN_COUNT, type FeedCoin } from '../../gateways/priceSource.js';
import { selectStatistic } from './coinRepository.js';
import type { QuoteState } from './quoteRules.js';
import type { PriceAndSupply } from './redenomination/redenominationRules.js';
import { coins, type CoinRow } from './tables.js';

export type AcceptedQuote = Omit<FeedCoin, 'feedUpdatedAt'> & QuoteState & Pick<CoinRow, 'formerSupply'>;

export type StoredQuote = QuoteState & PriceAndSupply & Pick<CoinRow, 'formerSupply'>;

export interface PendingQuote {
  id: string;
  pendingPriceUsd: string;
  pendingFeedUpdatedAt: Date;
}

const SNAPSHOT_LOCK_KEY = sql`hashtext('price_snapshot')`;

/** Waits for a running snapshot, and blocks the next one until `transaction` ends. */
export async function blockSnapshots(transaction: Database): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock_shared(${SNAPSHOT_LOCK_KEY})`);
}

/** It blocks snapshots, which update the same rows in another order. */
export function recordCoinRequests(pool: pg.Pool, coinIds: string[], requestedAt: Date): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await blockSnapshots(transaction);
    await transaction.update(coins).set({ requestedAt }).where(inArray(coins.id, coinIds));
  });
}

/** Serializes snapshots until `transaction` ends, and reads the state that the next one starts from. */
export async function lockQuoteStates(transaction: Database): Promise<Map<string, StoredQuote>> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(${SNAPSHOT_LOCK_KEY})`);
  const rows = await transaction
    .select({
      id: coins.id,
      priceUsd: coins.priceUsd,
      previousPriceUsd: coins.previousPriceUsd,
      quotedAt: coins.quotedAt,
      quotedSince: coins.quotedSince,
      feedUpdatedAt: coins.feedUpdatedAt,
      pendingPriceUsd: coins.pendingPriceUsd,
      pendingFeedUpdatedAt: coins.pendingFeedUpdatedAt,
      circulatingSupply: selectStatistic('circulatingSupply'),
      totalSupply: selectStatistic('totalSupply'),
      formerSupply: coins.formerSupply,
    })
    .from(coins);
  return new Map(rows.map((row) => [row.id, row]));
}

/** The rows are sent as one JSON parameter: building 1,000 rows of SQL parameters would block the event loop. */
export async function upsertQuotes(transaction: Database, quotes: AcceptedQuote[]): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO coins (id, symbol, name, logo_url, price_usd, previous_price_usd, market_cap_usd, volume24h_usd,
      change24h_pct, statistics, quoted_at, quoted_since, feed_updated_at, former_supply)
    SELECT * FROM json_to_recordset(${JSON.stringify(quotes)}::json) AS quote (
      id text, symbol text, name text, "logoUrl" text, "priceUsd" numeric, "previousPriceUsd" numeric,
      "marketCapUsd" numeric, "volume24hUsd" numeric, "change24hPct" float8, statistics jsonb,
      "quotedAt" timestamptz, "quotedSince" timestamptz, "feedUpdatedAt" timestamptz, "formerSupply" jsonb)
    ON CONFLICT (id) DO UPDATE SET
      symbol = excluded.symbol, name = excluded.name, logo_url = excluded.logo_url,
      price_usd = excluded.price_usd, previous_price_usd = excluded.previous_price_usd,
      market_cap_usd = excluded.market_cap_usd, volume24h_usd = excluded.volume24h_usd,
      change24h_pct = excluded.change24h_pct, statistics = excluded.statistics,
      quoted_at = excluded.quoted_at, quoted_since = excluded.quoted_since, feed_updated_at = excluded.feed_updated_at,
      former_supply = excluded.former_supply, pending_price_usd = NULL, pending_feed_updated_at = NULL`);
}

export async function updatePendingQuotes(transaction: Database, quotes: PendingQuote[]): Promise<void> {
  if (quotes.length === 0) return;
  await transaction.execute(sql`
    UPDATE coins SET pending_price_usd = quote."pendingPriceUsd", pending_feed_updated_at = quote."pendingFeedUpdatedAt"
    FROM json_to_recordset(${JSON.stringify(quotes)}::json) AS quote (id text, "pendingPriceUsd" numeric, "pendingFeedUpdatedAt" timestamptz)
    WHERE coins.id = quote.id`);
}

/**
 * Numbers the listed coins and those of this snapshot by market cap. A coin that the feed has left out for a day
 * sorts last, so it leaves the list once 1,000 other coins are quoted.
 */
export async function updateRanks(transaction: Database, quotedAt: Date): Promise<void> {
  const abandonedBefore = new Date(quotedAt.getTime() - DAY_MS);
  await transaction.execute(sql`
    WITH ordered AS (
      SELECT id, row_number() OVER (ORDER BY quoted_at < ${abandonedBefore}, market_cap_usd DESC NULLS LAST, id) AS ordinal
      FROM coins WHERE rank IS NOT NULL OR quoted_at = ${quotedAt}
    ), ranked AS (
      SELECT id, CASE WHEN ordinal <= ${LISTED_COIN_COUNT} THEN ordinal END AS rank FROM ordered
    )
    UPDATE coins SET rank = ranked.rank FROM ranked WHERE coins.id = ranked.id AND coins.rank IS DISTINCT FROM ranked.rank`);
}
