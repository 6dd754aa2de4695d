import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';

export interface CoinDate {
  coinId: string;
  /** YYYY-MM-DD, in UTC. */
  date: string;
}

/** The last stored sample of each date, up to and including the midnight that ends it. A date without one has no row. */
export async function findClosingPrices(database: Database, coinDates: CoinDate[]) {
  // PostgreSQL refuses the year 0, which is valid in ISO 8601.
  const storableDates = coinDates.filter(({ date }) => Date.parse(date) >= 0);
  const { rows } = await database.execute<{ coinId: string; date: string; priceUsd: string }>(sql`
    SELECT "coinId", date::text, trim_scale(round(price_usd, 20)) AS "priceUsd"
    FROM (SELECT DISTINCT * FROM json_to_recordset(${JSON.stringify(storableDates)}::json) AS request ("coinId" text, date date)) AS request,
    LATERAL (
      SELECT price_usd FROM price_points
      WHERE coin_id = "coinId" AND time BETWEEN timezone('UTC', date::timestamp) AND timezone('UTC', (date + 1)::timestamp)
      ORDER BY time DESC LIMIT 1
    ) AS closing`);
  return rows;
}
