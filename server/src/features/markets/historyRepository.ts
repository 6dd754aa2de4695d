import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { DAY_MS, MINUTE_MS } from '../../durations.js';
import { floorTimeMs, type DownsampledSample } from './historyRules.js';

export interface PricePoint {
  timeMs: number;
  priceUsd: string;
}

/** A sample with the extremes of the samples that downsampling merged into it, if there were any. */
export interface PricePeriod extends PricePoint {
  highUsd?: string | null;
  lowUsd?: string | null;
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
 * Stores one backfill. Samples of a shorter `intervalMinutes` replace those of a longer one in either order of
 * arrival, because the feed's series differ slightly and interleaved samples would alternate between them.
 */
export function mergeBackfill(
  pool: pg.Pool,
  coinId: string,
  samples: DownsampledSample[],
  intervalMinutes: number,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`backfill:${coinId}`}))`);
    await transaction.execute(sql`
      INSERT INTO price_points AS stored (coin_id, time, price_usd, high_usd, low_usd, source_interval_minutes)
      SELECT ${coinId}, to_timestamp("timeMs" / 1000), "priceUsd", "highUsd", "lowUsd", ${intervalMinutes}
      FROM json_to_recordset(${JSON.stringify(samples)}::json)
        AS sample ("timeMs" float8, "priceUsd" numeric, "highUsd" numeric, "lowUsd" numeric)
      ON CONFLICT (coin_id, time) DO UPDATE SET
        price_usd = CASE WHEN excluded.source_interval_minutes < stored.source_interval_minutes
          THEN excluded.price_usd ELSE stored.price_usd END,
        source_interval_minutes = least(excluded.source_interval_minutes, stored.source_interval_minutes),
        high_usd = greatest(excluded.high_usd, stored.high_usd),
        low_usd = least(excluded.low_usd, stored.low_usd)
      WHERE excluded.source_interval_minutes < stored.source_interval_minutes OR excluded.high_usd IS NOT NULL`);
    // An hourly or daily sample is also replaced by one of a shorter interval within 30 minutes of it.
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

/** Every sample from `from` to `to` inclusive, oldest first, except those backfilled at over `maxSourceIntervalMs`. */
export async function findPricePeriods(
  database: Database,
  coinId: string,
  { from, to, maxSourceIntervalMs }: { from: Date; to: Date; maxSourceIntervalMs: number },
): Promise<PricePeriod[]> {
  const { rows } = await database.execute<{ periods: PricePeriod[] | null }>(sql`
    SELECT json_agg(period) AS periods FROM (
      SELECT date_part('epoch', time) * 1000 AS "timeMs", price_usd::text AS "priceUsd",
        high_usd::text AS "highUsd", low_usd::text AS "lowUsd"
      FROM price_points
      WHERE coin_id = ${coinId} AND time BETWEEN ${from} AND ${to}
        AND source_interval_minutes <= ${maxSourceIntervalMs / MINUTE_MS}
      ORDER BY time
    ) AS period`);
  return rows[0]?.periods ?? [];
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

/** Merges the samples of each `intervalMs` before `before` into the first, which keeps their high and low. */
export async function mergePricePoints(
  database: Database,
  coinIds: string[],
  before: Date,
  intervalMs: number,
): Promise<void> {
  // Deleting by ctid leaves the planner no join, which it could make quadratic after a bulk insert.
  await database.execute(sql`
    WITH samples AS (
      SELECT ctid, min(time) OVER (
        PARTITION BY coin_id, date_bin(${intervalMs} * interval '1 millisecond', time, 'epoch')) AS first_time, time
      FROM price_points WHERE coin_id = ANY(${sql.param(coinIds)}) AND time < ${before}
    ), deleted AS (
      DELETE FROM price_points WHERE ctid = ANY(ARRAY(SELECT ctid FROM samples WHERE time > first_time))
      RETURNING coin_id, time, price_usd, high_usd, low_usd
    ), extremes AS (
      SELECT coin_id, date_bin(${intervalMs} * interval '1 millisecond', time, 'epoch') AS period_start,
        max(greatest(price_usd, high_usd)) AS high_usd, min(least(price_usd, low_usd)) AS low_usd
      FROM deleted GROUP BY 1, 2
    )
    INSERT INTO price_points AS stored (coin_id, time, price_usd, high_usd, low_usd)
    SELECT coin_id, first.time, first.price_usd, high_usd, low_usd
    FROM extremes, LATERAL (
      SELECT time, price_usd FROM price_points WHERE coin_id = extremes.coin_id AND time >= period_start
      ORDER BY time LIMIT 1
    ) AS first
    ON CONFLICT (coin_id, time) DO UPDATE SET
      high_usd = greatest(stored.price_usd, stored.high_usd, excluded.high_usd),
      low_usd = least(stored.price_usd, stored.low_usd, excluded.low_usd)`);
}
