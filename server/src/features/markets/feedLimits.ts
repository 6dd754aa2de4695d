import { clamp } from '../../clamp.js';
import { ConfigError, type Config } from '../../config.js';
import { TOP_COINS_REQUEST_COUNT } from '../../gateways/priceSource.js';

const DEFAULT_OPTIONAL_REQUEST_COUNT = 10;
const MIN_OPTIONAL_REQUEST_COUNT = 2;
const MAX_CLIENT_SHARE = 0.4;

/** How the feed's requests per minute are divided after the listed coins have had theirs. */
interface FeedLimits {
  /** Per minute, for coins requested by id and optional requests together. */
  sharedRequestCount: number;
  /** Per minute. It leaves each poll one request for coins by id. */
  maxOptionalRequestCount: number;
  /** Per poll; about half of `sharedRequestCount` over a minute. */
  maxSelectionRequestCount: number;
}

/** The requests of the last minute. */
export interface FeedUsage {
  selectionCount: number;
  optionalCount: number;
  /** The part of `optionalCount` that the requesting client caused. */
  clientCount: number;
}

/** Throws a ConfigError when PRICE_FEED_REQUESTS_PER_MINUTE cannot cover the polls. */
export function calculateFeedLimits(
  config: Pick<Config, 'PRICE_POLL_INTERVAL_SECONDS' | 'PRICE_FEED_REQUESTS_PER_MINUTE'>,
): FeedLimits {
  const pollCount = Math.ceil(60 / config.PRICE_POLL_INTERVAL_SECONDS);
  const listRequestCount = TOP_COINS_REQUEST_COUNT * pollCount;
  const minRequestCount = listRequestCount + pollCount + MIN_OPTIONAL_REQUEST_COUNT;
  const requestCount =
    config.PRICE_FEED_REQUESTS_PER_MINUTE ?? listRequestCount + pollCount + DEFAULT_OPTIONAL_REQUEST_COUNT;
  if (requestCount < minRequestCount) {
    throw new ConfigError(
      `PRICE_FEED_REQUESTS_PER_MINUTE must be ${minRequestCount} or more with PRICE_POLL_INTERVAL_SECONDS=${config.PRICE_POLL_INTERVAL_SECONDS}, received ${requestCount}`,
    );
  }
  const sharedRequestCount = requestCount - listRequestCount;
  return {
    sharedRequestCount,
    maxOptionalRequestCount: sharedRequestCount - pollCount,
    maxSelectionRequestCount: Math.ceil(sharedRequestCount / 2 / pollCount),
  };
}

export function countAvailableSelectionRequests(limits: FeedLimits, usage: FeedUsage): number {
  const unusedCount = limits.sharedRequestCount - usage.selectionCount - usage.optionalCount;
  return clamp(unusedCount, 0, limits.maxSelectionRequestCount);
}

/** Optional requests exclude those reserved for the next poll's selection, and each client is limited to a share. */
export function countAvailableOptionalRequests(limits: FeedLimits, usage: FeedUsage): number {
  const limit = Math.min(
    limits.maxOptionalRequestCount,
    limits.sharedRequestCount - limits.maxSelectionRequestCount - usage.selectionCount,
  );
  const clientLimit = Math.ceil(limit * MAX_CLIENT_SHARE);
  return Math.max(0, Math.min(limit - usage.optionalCount, clientLimit - usage.clientCount));
}
