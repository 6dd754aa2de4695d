import axios from 'axios';
import type { Clock } from '../clock.js';
import { createBackoff, parseRetryAfterMs } from './backoff.js';

const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;
const OPTIONAL_RATE_LIMIT_DELAY_MS = 60_000;

export interface PriceFeedConfig {
  PRICE_FEED_URL: string;
  PRICE_FEED_HEADERS?: Record<string, string>;
  PRICE_FEED_NAME?: string;
  PRICE_FEED_TIMEOUT_MS: number;
}

const getErrorResponse = (error: unknown) => (axios.isAxiosError(error) ? error.response : undefined);

/** The HTTP requests to the feed, with a back-off for each priority: a refused request never delays a higher one. */
export function createPriceFeedClient(config: PriceFeedConfig, clock: Clock) {
  // A redirect would carry the feed's key header to another host.
  const client = axios.create({
    baseURL: config.PRICE_FEED_URL,
    headers: config.PRICE_FEED_HEADERS,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
  });
  const listBackoff = createBackoff(clock);
  const selectionBackoff = createBackoff(clock);
  const optionalBackoff = createBackoff(clock);

  async function fetchJson(path: string, params: object): Promise<unknown> {
    // Unlike axios's `timeout`, the signal also ends a response whose body arrives slowly.
    const signal = AbortSignal.timeout(config.PRICE_FEED_TIMEOUT_MS);
    return (await client.get<unknown>(path, { params, signal })).data;
  }

  function describeFailure(error: unknown) {
    const response = getErrorResponse(error);
    return {
      status: response?.status,
      retryAfterMs: parseRetryAfterMs(response?.headers['retry-after'], clock.now()),
    };
  }

  /** A request other than a poll's. Resolves to undefined on a 404; rejects on any other failure and during a back-off. */
  async function fetchOptionalJson(path: string, params: object = {}): Promise<unknown> {
    if ([listBackoff, selectionBackoff, optionalBackoff].some((backoff) => backoff.isActive()))
      throw new Error('Price feed back-off is active');
    try {
      const body = await fetchJson(path, params);
      optionalBackoff.recordSuccess();
      return body;
    } catch (error) {
      const { status, retryAfterMs } = describeFailure(error);
      if (status === 404) return undefined;
      if (status === 429) optionalBackoff.recordFailure(retryAfterMs ?? OPTIONAL_RATE_LIMIT_DELAY_MS);
      // Any other 4xx concerns this request only, such as a route that the feed's plan lacks.
      else if (status === undefined || status >= 500) optionalBackoff.recordFailure(retryAfterMs);
      throw error;
    }
  }

  return { listBackoff, selectionBackoff, fetchJson, fetchOptionalJson, describeFailure };
}
