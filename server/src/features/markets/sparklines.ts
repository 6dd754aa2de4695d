import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { DAY_MS } from '../../durations.js';
import { getSampleTimeMs } from './historyRules.js';
import { sparklines } from './tables.js';

// The app draws a sparkline about 20 points high, so one level is less than the width of its line.
const MAX_LEVEL = 15;
const MIN_SAMPLE_COUNT = 20;
// A stablecoin's noise stays below this share of its price; scaled to full height it would resemble a large move.
const MIN_RELATIVE_RANGE = 0.004;

/** Scales prices to integers from 0 to MAX_LEVEL; a nearly constant price is a centered line. Null with too few samples. */
export function calculateSparkline(prices: number[]): number[] | null {
  if (prices.length < MIN_SAMPLE_COUNT) return null;
  const low = Math.min(...prices);
  const range = Math.max(...prices) - low;
  const isFlat = range < low * MIN_RELATIVE_RANGE;
  return prices.map((price) => Math.round((isFlat ? 0.5 : (price - low) / range) * MAX_LEVEL));
}

/** The app compares it with a currency's change. Null for a constant line. */
function calculateRangePct(prices: number[]): number | null {
  const relativeRange = Math.max(...prices) / Math.min(...prices) - 1;
  return relativeRange >= MIN_RELATIVE_RANGE ? Number((100 * relativeRange).toPrecision(2)) : null;
}

/** Recomputes the sparkline of one coin or of all, from the last sample in each of the past 24 hours. */
export async function updateSparklines(database: Database, now: Date, coinId?: string): Promise<void> {
  const end = new Date(getSampleTimeMs(now.getTime()));
  const start = new Date(end.getTime() - DAY_MS);
  const { rows } = await database.execute<{ id: string; prices: number[] }>(sql`
    SELECT id, ARRAY(
      SELECT sample.price_usd::float8
      FROM generate_series(${start}::timestamptz + interval '1 hour', ${end}, interval '1 hour') AS hour_end, LATERAL (
        SELECT price_usd FROM price_points
        WHERE coin_id = coins.id AND time > hour_end - interval '1 hour' AND time <= hour_end
        ORDER BY time DESC LIMIT 1
      ) AS sample
      ORDER BY hour_end
    ) AS prices
    FROM coins WHERE ${coinId === undefined ? sql`true` : sql`id = ${coinId}`} ORDER BY id`);
  const values = rows.map(({ id, prices }) => ({
    id,
    levels: calculateSparkline(prices),
    rangePct: calculateRangePct(prices),
  }));
  await database
    .insert(sparklines)
    .select(
      sql`SELECT * FROM json_to_recordset(${JSON.stringify(values)}::json) AS sparkline (id text, levels smallint[], "rangePct" float8)`,
    )
    .onConflictDoUpdate({
      target: sparklines.coinId,
      set: { levels: sql`excluded.levels`, rangePct: sql`excluded.range_pct` },
    });
}
