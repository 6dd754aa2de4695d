import axios from 'axios';
import { setImmediate } from 'node:timers/promises';
import type { Logger } from 'pino';
import { splitIntoChunks } from '../arrays.js';
import type { Clock } from '../clock.js';
import { createBackoff, parseRetryAfterMs } from './backoff.js';
import { marketPageSchema, parseMarketChart, parseMarketRows } from './priceFeedParser.js';
import { LISTED_COIN_COUNT, type FeedCoin, type FeedResult, type PriceSource } from './priceSource.js';

const COINS_PER_PAGE = 250;
export const PAGE_COUNT = LISTED_COIN_COUNT / COINS_PER_PAGE;
// Keeps the URL under the 8 KB that proxies accept.
const MAX_IDS_PER_REQUEST = 100;
const DEFAULT_TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;
const HISTORY_RATE_LIMIT_DELAY_MS = 60_000;
const MARKET_PARAMETERS = {
  vs_currency: 'usd',
  order: 'market_cap_desc',
  per_page: COINS_PER_PAGE,
  price_change_percentage: '1h,24h,7d,30d,1y',
};

interface PriceFeedConfig {
  PRICE_FEED_URL: string;
  PRICE_FEED_HEADERS?: Record<string, string>;
  PRICE_FEED_NAME?: string;
}

const getErrorResponse = (error: unknown) => (axios.isAxiosError(error) ? error.response : undefined);

export function createHttpPriceSource(
  config: PriceFeedConfig,
  clock: Clock,
  logger: Logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PriceSource {
  // A redirect would carry the feed's key header to another host.
  const client = axios.create({
    baseURL: config.PRICE_FEED_URL,
    headers: config.PRICE_FEED_HEADERS,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
  });
  // Two back-offs, so that a refused history request never delays a poll.
  const pollBackoff = createBackoff(clock);
  const historyBackoff = createBackoff(clock);

  async function fetchJson(path: string, params: object): Promise<unknown> {
    // Unlike axios's `timeout`, the signal also ends a response whose body trickles in.
    const response = await client.get<unknown>(path, { params, signal: AbortSignal.timeout(timeoutMs) });
    return response.data;
  }

  const getRetryAfterMs = (error: unknown) =>
    parseRetryAfterMs(getErrorResponse(error)?.headers['retry-after'], clock.now());

  async function fetchMarketPage(parameters: object): Promise<unknown[] | undefined> {
    try {
      return marketPageSchema.parse(
        await fetchJson('/coins/markets', { ...MARKET_PARAMETERS, ...parameters }),
      );
    } catch (error) {
      logger.warn({ error }, 'Price feed request failed');
      const retryAfterMs = getRetryAfterMs(error);
      if (retryAfterMs !== undefined || getErrorResponse(error)?.status === 429)
        pollBackoff.recordFailure(retryAfterMs);
      return undefined;
    }
  }

  async function fetchMarketPages(pageParameters: object[]): Promise<FeedResult> {
    if (pollBackoff.isActive()) return { coins: [], isComplete: false };
    const pages = await Promise.all(pageParameters.map(fetchMarketPage));
    const coins: FeedCoin[] = [];
    for (const rows of pages) {
      // Yield between pages, so that validating 1,000 rows does not hold up API requests.
      await setImmediate();
      coins.push(...parseMarketRows(rows ?? []));
    }
    return { coins, isComplete: !pages.includes(undefined) };
  }

  return {
    name: config.PRICE_FEED_NAME ?? null,

    async fetchTopCoins() {
      const result = await fetchMarketPages(
        Array.from({ length: PAGE_COUNT }, (_, index) => ({ page: index + 1 })),
      );
      if (pollBackoff.isActive()) return result;
      // One broken page must not slow the polls of the others.
      if (result.coins.length > 0) pollBackoff.recordSuccess();
      else pollBackoff.recordFailure();
      return result;
    },

    fetchCoins: (coinIds) =>
      fetchMarketPages(
        splitIntoChunks(coinIds, MAX_IDS_PER_REQUEST).map((ids) => ({ page: 1, ids: ids.join(',') })),
      ),

    async fetchHistory(coinId, dayCount) {
      if (pollBackoff.isActive() || historyBackoff.isActive())
        throw new Error('Price feed back-off is active');
      try {
        const body = await fetchJson(`/coins/${encodeURIComponent(coinId)}/market_chart`, {
          vs_currency: 'usd',
          days: dayCount,
        });
        const samples = parseMarketChart(body);
        historyBackoff.recordSuccess();
        return samples;
      } catch (error) {
        const status = getErrorResponse(error)?.status;
        if (status === 404) return [];
        historyBackoff.recordFailure(
          getRetryAfterMs(error) ?? (status === 429 ? HISTORY_RATE_LIMIT_DELAY_MS : undefined),
        );
        throw error;
      }
    },
  };
}
