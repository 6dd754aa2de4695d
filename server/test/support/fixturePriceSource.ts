import type { Clock } from '../../src/clock.js';
import { parseMarketRows } from '../../src/gateways/priceFeedParser.js';
import {
  LISTED_COIN_COUNT,
  type FeedCoin,
  type FeedProfile,
  type PriceSample,
  type PriceSource,
} from '../../src/gateways/priceSource.js';
import marketPage from '../fixtures/marketPage.json' with { type: 'json' };

/** The fixture's rows, with their update times moved to `now`. */
export const loadFixtureCoins = (now: Date): FeedCoin[] =>
  parseMarketRows(marketPage).map((coin) => ({ ...coin, feedUpdatedAt: now }));

/** Replays a page in the feed's wire format. A test edits `state` to change what the next request receives. */
export function createFixturePriceSource(clock: Clock) {
  const state = {
    /** Replaces the fixture page. */
    coins: undefined as FeedCoin[] | undefined,
    isComplete: true,
    /** Samples by coin id, for any number of days; an Error is thrown. */
    histories: {} as Record<string, PriceSample[] | Error>,
    /** Coin ids by the feed's category id; an Error is thrown. */
    categories: {} as Record<string, string[]> | Error,
    /** Units per USD by currency code. */
    exchangeRates: {} as Record<string, number>,
    /** Bitcoin's samples by currency code. */
    bitcoinYears: {} as Record<string, PriceSample[]>,
    /** By coin id; an Error is thrown. */
    profiles: {} as Record<string, FeedProfile | Error>,
    historyRequests: [] as { coinId: string; dayCount: number }[],
  };
  const getCoins = () => state.coins ?? loadFixtureCoins(clock.now());

  const priceSource: PriceSource = {
    name: 'Fixture feed',
    fetchTopCoins: () =>
      Promise.resolve({ coins: getCoins().slice(0, LISTED_COIN_COUNT), isComplete: state.isComplete }),
    fetchCoins: (coinIds) =>
      Promise.resolve({ coins: getCoins().filter(({ id }) => coinIds.includes(id)), isComplete: true }),
    fetchExchangeRates: () => Promise.resolve(new Map(Object.entries(state.exchangeRates))),
    fetchBitcoinYear: (currency) => Promise.resolve(state.bitcoinYears[currency] ?? []),
    fetchCategoryIds: () =>
      state.categories instanceof Error
        ? Promise.reject(state.categories)
        : Promise.resolve(Object.keys(state.categories)),
    // As a real feed may, it returns every coin for a category that it does not know.
    fetchCategoryCoinIds: (categoryId) =>
      Promise.resolve(
        new Map(Object.entries(state.categories)).get(categoryId) ?? getCoins().map(({ id }) => id),
      ),
    fetchProfile(coinId) {
      const profile = state.profiles[coinId] ?? { descriptions: {}, links: [] };
      return profile instanceof Error ? Promise.reject(profile) : Promise.resolve(profile);
    },
    fetchHistory(coinId, dayCount) {
      state.historyRequests.push({ coinId, dayCount });
      const history = state.histories[coinId] ?? [];
      return history instanceof Error ? Promise.reject(history) : Promise.resolve(history);
    },
  };
  return { ...priceSource, state };
}
