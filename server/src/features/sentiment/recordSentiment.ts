import { eq } from 'drizzle-orm';
import { publishEvents } from '../../db/eventBus.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { HOUR_MS } from '../../durations.js';
import type { StopService } from '../../backgroundServices.js';
import { findListedCoins } from '../markets/coinRepository.js';
import { findDailyPrices } from '../markets/historyRepository.js';
import { floorTimeMs } from '../markets/historyRules.js';
import { SNAPSHOT_TOPIC } from '../markets/marketCache.js';
import { isQuoteStale } from '../markets/quoteRules.js';
import { calculateDailyReturns } from '../markets/riskStatistics.js';
import { calculateFearAndGreed, measureSentimentInputs, VOLATILITY_RETURN_COUNT } from './fearAndGreed.js';
import { SENTIMENT_TOPIC } from './sentimentCache.js';
import { sentimentReadings } from './tables.js';

// A day without a sample removes two returns.
const HISTORY_DAY_COUNT = VOLATILITY_RETURN_COUNT + 2;

/** Stores the current hour's reading, unless it exists or the data for it is stale or missing. */
export async function recordSentiment({
  database,
  pool,
  clock,
  historyBackfill,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const hour = new Date(floorTimeMs(now.getTime(), HOUR_MS));
  if (await database.$count(sentimentReadings, eq(sentimentReadings.hour, hour))) return;

  const coins = await findListedCoins(database);
  const [topCoin] = coins;
  if (!topCoin || isQuoteStale(topCoin, now)) return;
  await historyBackfill.ensureWindows(topCoin.id, ['daily'], 'record_sentiment');
  const returns = calculateDailyReturns(
    await findDailyPrices(database, topCoin.id, HISTORY_DAY_COUNT, now),
    HISTORY_DAY_COUNT,
    now,
  );
  const inputs = measureSentimentInputs(
    coins.map((coin) => coin.change24hPct),
    [...returns.values()],
  );
  if (!inputs) return;

  await runInTransaction(pool, async (transaction) => {
    await transaction
      .insert(sentimentReadings)
      .values({ hour, value: calculateFearAndGreed(inputs), ...inputs })
      .onConflictDoNothing();
    await publishEvents(transaction, [SENTIMENT_TOPIC]);
  });
}

/** The first snapshot of each hour triggers the reading, so a first start or an outage needs no catch-up job. */
export async function startSentimentRecorder(dependencies: Dependencies): Promise<StopService> {
  const { eventBus, logger, sentimentCache } = dependencies;
  await sentimentCache.reloadValue();
  return eventBus.subscribe(SNAPSHOT_TOPIC, () => {
    recordSentiment(dependencies).catch((error: unknown) =>
      logger.error({ error }, 'Sentiment reading failed'),
    );
  });
}
