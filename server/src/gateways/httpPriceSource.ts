import { setImmediate } from 'node:timers/promises';
import type { Logger } from 'pino';
import { splitIntoChunks } from '../arrays.js';
import type { Clock } from '../clock.js';
import type { Backoff } from './backoff.js';
import { parseExchangeRates } from './exchangeRateParser.js';
import { parseCoinProfile } from './coinProfileParser.js';
import { createPriceFeedClient, type PriceFeedConfig } from './priceFeedClient.js';
import { marketPageSchema, parseCategoryIds, parseMarketChart, parseMarketRows } from './priceFeedParser.js';
import {
  COINS_PER_PAGE,
  MAX_IDS_PER_REQUEST,
  TOP_COINS_REQUEST_COUNT,
  type FeedCoin,
  type FeedResult,
  type PriceSource,
} from './priceSource.js';

const MARKET_PARAMETERS = {
  vs_currency: 'usd',
  order: 'market_cap_desc',
  per_page: COINS_PER_PAGE,
  price_change_percentage: '1h,24h,7d,30d,1y',
  // Without it the feed rounds a price such as 1.1534 to 1.15.
  precision: 'full',
};

export function createHttpPriceSource(config: PriceFeedConfig, clock: Clock, logger: Logger): PriceSource {
  const { listBackoff, selectionBackoff, fetchJson, fetchOptionalJson, describeFailure } =
    createPriceFeedClient(config, clock);

  async function fetchMarketPage(parameters: object, backoff: Backoff): Promise<unknown[] | undefined> {
    try {
      return marketPageSchema.parse(
        await fetchJson('/coins/markets', { ...MARKET_PARAMETERS, ...parameters }),
      );
    } catch (error) {
      logger.warn({ error }, 'Price feed request failed');
      const { status, retryAfterMs } = describeFailure(error);
      if (retryAfterMs !== undefined || status === 429) backoff.recordFailure(retryAfterMs);
      return undefined;
    }
  }

  async function fetchMarketPages(pageParameters: object[], backoff: Backoff): Promise<FeedResult> {
    if (listBackoff.isActive() || backoff.isActive()) return { coins: [], isComplete: false };
    const pages = await Promise.all(pageParameters.map((parameters) => fetchMarketPage(parameters, backoff)));
    const coins: FeedCoin[] = [];
    for (const rows of pages) {
      // Yield between pages, so that validating 1,000 rows does not block API requests.
      await setImmediate();
      coins.push(...parseMarketRows(rows ?? []));
    }
    if (coins.length > 0 && !backoff.isActive()) backoff.recordSuccess();
    return { coins, isComplete: !pages.includes(undefined) };
  }

  return {
    name: config.PRICE_FEED_NAME ?? null,

    async fetchTopCoins() {
      const pageParameters = Array.from({ length: TOP_COINS_REQUEST_COUNT }, (_, index) => ({
        page: index + 1,
      }));
      const result = await fetchMarketPages(pageParameters, listBackoff);
      // One failing page must not delay the polls of the others.
      if (result.coins.length === 0 && !listBackoff.isActive()) listBackoff.recordFailure();
      return result;
    },

    fetchCoins: (coinIds) =>
      fetchMarketPages(
        splitIntoChunks(coinIds, MAX_IDS_PER_REQUEST).map((ids) => ({ page: 1, ids: ids.join(',') })),
        selectionBackoff,
      ),

    async fetchHistory(coinId, dayCount) {
      const body = await fetchOptionalJson(`/coins/${encodeURIComponent(coinId)}/market_chart`, {
        vs_currency: 'usd',
        days: dayCount,
      });
      return body === undefined ? [] : parseMarketChart(body);
    },

    fetchExchangeRates: async () => parseExchangeRates(await fetchOptionalJson('/exchange_rates')),

    async fetchBitcoinYear(currency) {
      const parameters = { vs_currency: currency.toLowerCase(), days: 365 };
      const body = await fetchOptionalJson('/coins/bitcoin/market_chart', parameters);
      return body === undefined ? [] : parseMarketChart(body);
    },

    async fetchProfile(coinId) {
      const body = await fetchOptionalJson(`/coins/${encodeURIComponent(coinId)}`, {
        tickers: false,
        market_data: false,
        community_data: false,
        developer_data: false,
      });
      return parseCoinProfile(body ?? {});
    },

    fetchCategoryIds: async () => parseCategoryIds((await fetchOptionalJson('/coins/categories/list')) ?? []),

    async fetchCategoryCoinIds(category) {
      const body = await fetchOptionalJson('/coins/markets', { ...MARKET_PARAMETERS, page: 1, category });
      return parseMarketRows(marketPageSchema.parse(body ?? [])).map(({ id }) => id);
    },
  };
}
