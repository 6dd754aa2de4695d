import { and, eq, inArray } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import type { Config } from '../../config.js';
import type { Dependencies } from '../../dependencies.js';
import { HOUR_MS } from '../../durations.js';
import { PAGE_COUNT } from '../../gateways/httpPriceSource.js';
import { ApiError } from '../../http/ApiError.js';
import { DEFAULT_RATE_LIMITS, type RateLimit } from '../../http/rateLimits.js';
import { mergeBackfill } from './historyRepository.js';
import { normalizeFeedSamples } from './historyRules.js';
import { isQuoteStale } from './quoteRules.js';
import { updateSparklines } from './sparklines.js';
import { coins, historyBackfills, type HistoryResolution } from './tables.js';

const HISTORY_WINDOWS = {
  fiveMinute: { dayCount: 1, intervalMinutes: 5 },
  hourly: { dayCount: 90, intervalMinutes: 60 },
  daily: { dayCount: 365, intervalMinutes: 1440 },
};
const RETRY_DELAY_MS = 30_000;
const DEFAULT_WAIT_MS = 4000;

type BackfillDependencies = Pick<
  Dependencies,
  'database' | 'pool' | 'priceSource' | 'clock' | 'logger' | 'rateLimiter' | 'historyWaitMs'
>;

export interface HistoryBackfill {
  /** Requests one window of history. Resolves to false when the budget is spent or the feed fails. */
  fetchWindow(coinId: string, resolution: HistoryResolution): Promise<boolean>;
  /** Requests whichever of `resolutions` the coin lacks, and waits briefly. Resolves to whether all are stored. */
  ensureWindows(coinId: string, resolutions: HistoryResolution[]): Promise<boolean>;
}

/** The feed's allowance less the polls' share: four pages, and one request for coins outside them. */
export function calculateHistoryRateLimit(config: Config): RateLimit {
  const pollRequestCount = (PAGE_COUNT + 1) * Math.ceil(60 / config.PRICE_POLL_INTERVAL_SECONDS);
  const minimum = DEFAULT_RATE_LIMITS.priceHistory;
  return {
    ...minimum,
    requestCount: Math.max(config.PRICE_FEED_REQUESTS_PER_MINUTE - pollRequestCount, minimum.requestCount),
  };
}

export function createHistoryBackfill({
  database,
  pool,
  priceSource,
  clock,
  logger,
  rateLimiter,
  historyWaitMs = DEFAULT_WAIT_MS,
}: BackfillDependencies): HistoryBackfill {
  const runningRequests = new Map<string, Promise<boolean>>();

  async function recordAttempt(coinId: string, resolution: HistoryResolution, isSuccessful: boolean) {
    const attempt = { attemptedAt: clock.now(), isSuccessful };
    await database
      .insert(historyBackfills)
      .values({ coinId, resolution, ...attempt })
      .onConflictDoUpdate({ target: [historyBackfills.coinId, historyBackfills.resolution], set: attempt });
  }

  async function fetchAndStore(coinId: string, resolution: HistoryResolution): Promise<boolean> {
    try {
      await rateLimiter.consume('priceHistory', 'feed');
      const { dayCount, intervalMinutes } = HISTORY_WINDOWS[resolution];
      const samples = await priceSource.fetchHistory(coinId, dayCount);
      await mergeBackfill(pool, coinId, normalizeFeedSamples(samples, clock.now()), intervalMinutes);
      await updateSparklines(database, clock.now(), coinId);
      await recordAttempt(coinId, resolution, true);
      return true;
    } catch (error) {
      const isBudgetSpent = error instanceof ApiError;
      if (isBudgetSpent) return false;
      logger.warn({ error, coinId, resolution }, 'History backfill failed');
      await recordAttempt(coinId, resolution, false);
      return false;
    }
  }

  function fetchWindow(coinId: string, resolution: HistoryResolution): Promise<boolean> {
    const key = `${resolution} ${coinId}`;
    const request =
      runningRequests.get(key) ??
      fetchAndStore(coinId, resolution).finally(() => runningRequests.delete(key));
    runningRequests.set(key, request);
    return request;
  }

  async function ensureWindows(coinId: string, resolutions: HistoryResolution[]): Promise<boolean> {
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
      return fetchWindow(coinId, resolution);
    });
    const outcomes = await pTimeout(Promise.all(results), { milliseconds: historyWaitMs, message: false });
    return outcomes?.every(Boolean) ?? false;
  }

  return { fetchWindow, ensureWindows };
}
