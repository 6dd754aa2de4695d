import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { DAY_MS } from '../../durations.js';
import { floorTimeMs } from './historyRules.js';

export interface PricePoint {
  timeMs: number;
  priceUsd: string;
}

interface NewPricePoint {
  coinId: string;
  timeMs: number;
  priceUsd: string | number;
}

/** A stored sample is never replaced. */
export async function insertPricePoints(database: Database, points: NewPricePoint[]): Promise<void> {
  await database.execute(sql`
    INSERT INTO price_points (coin_id, time, price_usd)
    SELECT "coinId", to_timestamp("timeMs" / 1000), "priceUsd"
    FROM json_to_recordset(${JSON.stringify(points)}::json) AS point ("coinId" text, "timeMs" float8, "priceUsd" numeric)
    ON CONFLICT DO NOTHING`);
}

/** The first sample of each `intervalMs` from `from` to `to` inclusive, oldest first. */
export async function findPricePoints(
  database: Database,
  coinId: string,
  { from, to, intervalMs }: { from: Date; to: Date; intervalMs: number },
): Promise<PricePoint[]> {
  // One JSON row: the driver parses it several times faster than a thousand result rows.
  const { rows } = await database.execute<{ points: PricePoint[] | null }>(sql`
    SELECT json_agg(point ORDER BY "timeMs") AS points FROM (
      SELECT DISTINCT ON (interval_start) date_part('epoch', time) * 1000 AS "timeMs", price_usd::text AS "priceUsd"
      FROM price_points, date_bin(${intervalMs} * interval '1 millisecond', time, 'epoch') AS interval_start
      WHERE coin_id = ${coinId} AND time BETWEEN ${from} AND ${to}
      ORDER BY interval_start, time
    ) AS point`);
  return rows[0]?.points ?? [];
}

/** The first sample of today and of each of the `dayCount` UTC days before it. */
export function findDailyPrices(
  database: Database,
  coinId: string,
  dayCount: number,
  now: Date,
): Promise<PricePoint[]> {
  const from = new Date(floorTimeMs(now.getTime(), DAY_MS) - dayCount * DAY_MS);
  return findPricePoints(database, coinId, { from, to: now, intervalMs: DAY_MS });
}

/** The closing price of a UTC date: its last sample, up to and including the midnight that ends it. */
export async function findClosingPrice(
  database: Database,
  coinId: string,
  date: string,
): Promise<string | null> {
  const startMs = Date.parse(date);
  // PostgreSQL and JavaScript disagree on how to write years outside this range, where no sample can exist.
  if (startMs < 0 || startMs > Date.UTC(9999, 0)) return null;
  const points = await findPricePoints(database, coinId, {
    from: new Date(startMs),
    to: new Date(startMs + DAY_MS),
    intervalMs: 1,
  });
  return points.at(-1)?.priceUsd ?? null;
}

/** Deletes all but the first sample of each `intervalMs` before `before`. */
export async function deleteSurplusPricePoints(
  database: Database,
  coinIds: string[],
  before: Date,
  intervalMs: number,
): Promise<void> {
  // Deleting by ctid leaves the planner no join, which it could make quadratic after a bulk insert.
  await database.execute(sql`
    DELETE FROM price_points WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM (
        SELECT ctid, time, lag(time) OVER (PARTITION BY coin_id ORDER BY time) AS previous_time
        FROM price_points WHERE coin_id = ANY(${sql.param(coinIds)}) AND time < ${before}
      ) AS sample
      WHERE previous_time >= date_bin(${intervalMs} * interval '1 millisecond', time, 'epoch')))`);
}
