import { sql } from 'drizzle-orm';
import { splitIntoChunks } from '../../arrays.js';
import type { Dependencies } from '../../dependencies.js';
import { HOUR_MS } from '../../durations.js';
import type { Job } from '../../jobs/defineJob.js';
import { refreshExchangeRates } from './exchangeRates/refreshExchangeRates.js';
import { refreshCategories } from './categories/refreshCategories.js';
import { recordDailyVolumes } from './dailyVolumes.js';
import { mergePricePoints } from './historyRepository.js';
import { RETENTION_TIERS } from './historyRules.js';
import { updateSparklines } from './sparklines.js';
import { coins } from './tables.js';

const DOWNSAMPLING_BATCH_SIZE = 50;
const MAX_BACKGROUND_REQUEST_COUNT = 20;
const BACKGROUND_RETRY_DELAY_MS = 6 * HOUR_MS;

export async function downsamplePriceHistory({ database, clock }: Dependencies): Promise<void> {
  const coinIds = (await database.select({ id: coins.id }).from(coins)).map(({ id }) => id);
  for (const batch of splitIntoChunks(coinIds, DOWNSAMPLING_BATCH_SIZE)) {
    for (const { minAgeMs, intervalMs } of RETENTION_TIERS) {
      await mergePricePoints(database, batch, new Date(clock.now().getTime() - minAgeMs), intervalMs);
    }
  }
}

/** Hourly history comes first, since one request gives a coin its sparkline and two chart ranges. */
export async function backfillListedCoins({ database, clock, historyBackfill }: Dependencies): Promise<void> {
  const retryBefore = new Date(clock.now().getTime() - BACKGROUND_RETRY_DELAY_MS);
  const { rows } = await database.execute<{ id: string; resolution: 'hourly' | 'daily' }>(sql`
    SELECT coins.id, required.resolution
    FROM coins CROSS JOIN unnest(ARRAY['hourly', 'daily']) WITH ORDINALITY AS required (resolution, priority)
    WHERE coins.rank IS NOT NULL AND NOT EXISTS (
      SELECT FROM history_backfills
      WHERE coin_id = coins.id AND resolution = required.resolution
        AND attempted_at >= CASE WHEN is_successful THEN coins.quoted_since ELSE ${retryBefore} END)
    ORDER BY required.priority, coins.rank
    LIMIT ${MAX_BACKGROUND_REQUEST_COUNT}`);
  for (const { id, resolution } of rows) {
    if (!(await historyBackfill.fetchWindow(id, resolution, 'backfill_price_history'))) return;
  }
}

export const marketJobs: Job[] = [
  { name: 'refresh_exchange_rates', schedule: '* * * * *', run: refreshExchangeRates },
  { name: 'backfill_price_history', schedule: '* * * * *', run: backfillListedCoins },
  { name: 'refresh_categories', schedule: '* * * * *', run: refreshCategories },
  // One minute after the five-minute sample.
  {
    name: 'update_sparklines',
    schedule: '1,6,11,16,21,26,31,36,41,46,51,56 * * * *',
    run: ({ database, clock }) => updateSparklines(database, clock.now()),
  },
  // A feed row can be minutes old, so the job repeats during the first hour of the UTC day.
  { name: 'record_daily_volumes', schedule: '2,7,17,37,57 0 * * *', run: recordDailyVolumes },
  { name: 'thin_price_history', schedule: '17 * * * *', run: downsamplePriceHistory },
];
