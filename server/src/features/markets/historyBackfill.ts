import { and, eq, inArray } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import type { Dependencies } from '../../dependencies.js';
import { HOUR_MS } from '../../durations.js';
import type { PriceSample } from '../../gateways/priceSource.js';
import { insertSampledVolumes } from './dailyVolumes.js';
import { mergeBackfill } from './historyRepository.js';
import { normalizeFeedSamples } from './historyRules.js';
import { isQuoteStale } from './quoteRules.js';
import { findCoinRedenominations } from './redenomination/redenominationRepository.js';
import { convertFeedSamples } from './redenomination/redenominationRules.js';
import { updateSparklines } from './sparklines.js';
import { coins, historyBackfills, type HistoryResolution } from './tables.js';

const HISTORY_WINDOWS = {
  fiveMinute: { dayCount: 1, intervalMinutes: 5 },
  hourly: { dayCount: 90, intervalMinutes: 60 },
  daily: { dayCount: 365, intervalMinutes: 1440 },
};
const RETRY_DELAY_MS = 30_000;
export const FEED_RESPONSE_TIMEOUT_MS = 4000;

type BackfillDependencies = Pick<
  Dependencies,
  'database' | 'pool' | 'priceSource' | 'clock' | 'logger' | 'feedBudget'
>;

/** `feedClient` is charged for the feed requests; see `FeedBudget`. */
export interface HistoryBackfill {
  /** Requests one window of history. Resolves to false when the budget is exhausted or the feed fails. */
  fetchWindow(coinId: string, resolution: HistoryResolution, feedClient: string): Promise<boolean>;
  /**
   * Requests whichever of `resolutions` the coin lacks, and resolves to whether all are stored. A request that the
   * feed has not answered within FEED_RESPONSE_TIMEOUT_MS continues in the background.
   */
  ensureWindows(coinId: string, resolutions: HistoryResolution[], feedClient: string): Promise<boolean>;
}

interface WindowRequest {
  /** Null when the budget is exhausted. */
  feedResponse: Promise<PriceSample[] | null>;
  isStored: Promise<boolean>;
}

export function createHistoryBackfill({
  database,
  pool,
  priceSource,
  clock,
  logger,
  feedBudget,
}: BackfillDependencies): HistoryBackfill {
  const runningRequests = new Map<string, WindowRequest>();

  async function recordAttempt(coinId: string, resolution: HistoryResolution, isSuccessful: boolean) {
    const attempt = { attemptedAt: clock.now(), isSuccessful };
    await database
      .insert(historyBackfills)
      .values({ coinId, resolution, ...attempt })
      .onConflictDoUpdate({ target: [historyBackfills.coinId, historyBackfills.resolution], set: attempt });
  }

  async function fetchSamples(coinId: string, resolution: HistoryResolution, feedClient: string) {
    if (!(await feedBudget.reserveOptionalRequest(feedClient))) return null;
    let samples = await priceSource.fetchHistory(coinId, HISTORY_WINDOWS[resolution].dayCount);
    for (const { redenomination, priceUsd } of await findCoinRedenominations(database, coinId))
      samples = convertFeedSamples(samples, redenomination, Number(priceUsd));
    return samples;
  }

  async function storeSamples(
    coinId: string,
    resolution: HistoryResolution,
    feedResponse: WindowRequest['feedResponse'],
  ): Promise<boolean> {
    try {
      const samples = await feedResponse;
      if (!samples) return false;
      const { intervalMinutes } = HISTORY_WINDOWS[resolution];
      await mergeBackfill(pool, coinId, normalizeFeedSamples(samples, clock.now()), intervalMinutes);
      await insertSampledVolumes(database, coinId, samples, clock.now());
      await updateSparklines(database, clock.now(), coinId);
      await recordAttempt(coinId, resolution, true);
      return true;
    } catch (error) {
      logger.warn({ error, coinId, resolution }, 'History backfill failed');
      // The attempt only delays a retry, so a database outage that loses it needs no handling.
      await recordAttempt(coinId, resolution, false).catch(() => undefined);
      return false;
    }
  }

  /** Concurrent callers share one request. */
  function requestWindow(coinId: string, resolution: HistoryResolution, feedClient: string): WindowRequest {
    const key = `${resolution} ${coinId}`;
    const runningRequest = runningRequests.get(key);
    if (runningRequest) return runningRequest;
    const feedResponse = fetchSamples(coinId, resolution, feedClient);
    const isStored = storeSamples(coinId, resolution, feedResponse).finally(() =>
      runningRequests.delete(key),
    );
    runningRequests.set(key, { feedResponse, isStored });
    return { feedResponse, isStored };
  }

  async function ensureWindows(coinId: string, resolutions: HistoryResolution[], feedClient: string) {
    const now = clock.now();
    const rows = await database
      .select({
        quotedAt: coins.quotedAt,
        feedUpdatedAt: coins.feedUpdatedAt,
        quotedSince: coins.quotedSince,
        attempt: historyBackfills,
      })
      .from(coins)
      .leftJoin(
        historyBackfills,
        and(eq(historyBackfills.coinId, coins.id), inArray(historyBackfills.resolution, resolutions)),
      )
      .where(eq(coins.id, coinId));
    const [coin] = rows;
    if (!coin) return true;
    // Polls add no samples to a stale coin, so its backfill expires.
    const validAfterMs = isQuoteStale(coin, now) ? now.getTime() - HOUR_MS : coin.quotedSince.getTime();

    const results = resolutions.map(async (resolution) => {
      const attempt = rows.find((row) => row.attempt?.resolution === resolution)?.attempt;
      if (attempt?.isSuccessful && attempt.attemptedAt.getTime() >= validAfterMs) return true;
      if (attempt?.isSuccessful === false && now.getTime() - attempt.attemptedAt.getTime() < RETRY_DELAY_MS)
        return false;
      const { feedResponse, isStored } = requestWindow(coinId, resolution, feedClient);
      const settledResponse = await pTimeout(Promise.allSettled([feedResponse]), {
        milliseconds: FEED_RESPONSE_TIMEOUT_MS,
        message: false,
      });
      return settledResponse ? isStored : false;
    });
    return (await Promise.all(results)).every(Boolean);
  }

  return {
    fetchWindow: (coinId, resolution, feedClient) => requestWindow(coinId, resolution, feedClient).isStored,
    ensureWindows,
  };
}
