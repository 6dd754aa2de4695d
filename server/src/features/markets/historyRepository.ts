import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { DAY_MS } from '../../durations.js';
import type { PriceSample } from '../../gateways/priceSource.js';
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

/**
 * Stores one backfill, in which the finer source wins whatever the order of arrival: series of different resolutions
 * disagree slightly, and interleaved they would draw a comb.
 */
export function mergeBackfill(
  pool: pg.Pool,
  coinId: string,
  samples: PriceSample[],
  intervalMinutes: number,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`backfill:${coinId}`}))`);
    await transaction.execute(sql`
      INSERT INTO price_points (coin_id, time, price_usd, source_interval_minutes)
      SELECT ${coinId}, to_timestamp("timeMs" / 1000), "priceUsd", ${intervalMinutes}
      FROM json_to_recordset(${JSON.stringify(samples)}::json) AS sample ("timeMs" float8, "priceUsd" numeric)
      ON CONFLICT (coin_id, time) DO UPDATE
      SET price_usd = excluded.price_usd, source_interval_minutes = excluded.source_interval_minutes
      WHERE excluded.source_interval_minutes < price_points.source_interval_minutes`);
    // Hourly and daily samples also give way to a finer one nearby, since their times need not coincide.
    await transaction.execute(sql`
      DELETE FROM price_points WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM (
          SELECT ctid, source_interval_minutes, min(source_interval_minutes) OVER nearby AS finest_interval_minutes
          FROM price_points WHERE coin_id = ${coinId}
          WINDOW nearby AS (ORDER BY time RANGE BETWEEN '30 minutes' PRECEDING AND '30 minutes' FOLLOWING)
        ) AS sample
        WHERE source_interval_minutes >= 60 AND source_interval_minutes > finest_interval_minutes))`);
  });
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

/** The price of the sample nearest to `timeMs`, if there is one within `toleranceMs`. */
export async function findNearestPrice(
  database: Database,
  coinId: string,
  timeMs: number,
  toleranceMs: number,
): Promise<string | null> {
  const range = { from: new Date(timeMs - toleranceMs), to: new Date(timeMs + toleranceMs), intervalMs: 1 };
  const points = await findPricePoints(database, coinId, range);
  const getDistanceMs = (point: PricePoint) => Math.abs(point.timeMs - timeMs);
  return points.sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0]?.priceUsd ?? null;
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
