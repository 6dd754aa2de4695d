import { and, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS, HOUR_MS } from '../../durations.js';
import type { PriceSample } from '../../gateways/priceSource.js';
import { downsampleSeries, floorTimeMs } from './historyRules.js';
import { coins, dailyVolumes } from './tables.js';

// The feed's volume is a rolling 24-hour total. Its first value within this delay after a UTC midnight is the previous day's volume.
const MAX_DELAY_MS = HOUR_MS;

const getPreviousDayStart = (timeMs: number) => new Date(floorTimeMs(timeMs, DAY_MS) - DAY_MS);

/** Stores the daily volumes that a feed's history contains. A stored volume is never replaced. */
export async function insertSampledVolumes(
  database: Database,
  coinId: string,
  samples: PriceSample[],
  now: Date,
): Promise<void> {
  const midnightSamples = samples.flatMap(({ timeMs, volume24hUsd }) =>
    volume24hUsd !== undefined && timeMs % DAY_MS < MAX_DELAY_MS && timeMs <= now.getTime()
      ? { timeMs, volume24hUsd }
      : [],
  );
  const rows = downsampleSeries(midnightSamples, () => DAY_MS).map(({ timeMs, volume24hUsd }) => ({
    coinId,
    dayStart: getPreviousDayStart(timeMs),
    volumeUsd: volume24hUsd,
  }));
  if (rows.length > 0) await database.insert(dailyVolumes).values(rows).onConflictDoNothing();
}

/** Stores yesterday's volume of each coin whose feed row was updated within MAX_DELAY_MS after midnight. */
export async function recordDailyVolumes({ database, clock }: Dependencies): Promise<void> {
  const midnightMs = floorTimeMs(clock.now().getTime(), DAY_MS);
  const quotes = database
    .select({
      coinId: coins.id,
      dayStart: sql`${getPreviousDayStart(midnightMs)}::timestamptz`.as('day_start'),
      volumeUsd: sql`${coins.volume24hUsd}::float8`.as('volume_usd'),
    })
    .from(coins)
    .where(
      and(
        isNotNull(coins.volume24hUsd),
        gte(coins.feedUpdatedAt, new Date(midnightMs)),
        lt(coins.feedUpdatedAt, new Date(midnightMs + MAX_DELAY_MS)),
      ),
    );
  await database.insert(dailyVolumes).select(quotes).onConflictDoNothing();
}

/** Keyed by the start of each UTC day, in epoch milliseconds. */
export async function findDailyVolumes(database: Database, coinId: string): Promise<Map<number, number>> {
  // Selecting the epoch avoids parsing a timestamp for each row.
  const rows = await database
    .select({
      dayMs: sql<number>`date_part('epoch', ${dailyVolumes.dayStart}) * 1000`,
      volumeUsd: dailyVolumes.volumeUsd,
    })
    .from(dailyVolumes)
    .where(eq(dailyVolumes.coinId, coinId));
  return new Map(rows.map(({ dayMs, volumeUsd }) => [dayMs, volumeUsd]));
}
