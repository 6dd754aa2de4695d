import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { coins, pricePoints } from '../../markets/tables.js';
import type { PriceRequest } from '../csv/importRows.js';
import type { KnownCoin } from './createCoinResolver.js';

/** In rank order, with unlisted coins last. */
export function findKnownCoins(database: Database): Promise<KnownCoin[]> {
  return database
    .select({ id: coins.id, symbol: coins.symbol, name: coins.name, rank: coins.rank })
    .from(coins)
    .orderBy(coins.rank, coins.id);
}

/** The last stored sample of each UTC date, up to and including the midnight that ends it. A date without one has no row. */
export async function findClosingPrices(database: Database, requests: PriceRequest[]) {
  const { rows } = await database.execute<{ coinId: string; date: string; priceUsd: string }>(sql`
    SELECT "coinId", date::text, trim_scale(round(price_usd, 20)) AS "priceUsd"
    FROM (SELECT DISTINCT * FROM json_to_recordset(${JSON.stringify(requests)}::json) AS request ("coinId" text, date date)) AS request,
    LATERAL (
      SELECT price_usd FROM ${pricePoints}
      WHERE coin_id = "coinId" AND time BETWEEN date::timestamptz AND (date + 1)::timestamptz ORDER BY time DESC LIMIT 1
    ) AS closing`);
  return rows;
}
