import type { Database } from '../../db/database.js';
import { createEventCache, type EventCache } from '../../db/eventCache.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { createCachedPayload, type CachedPayload } from '../../http/cachedPayload.js';
import { findCategories } from './categories/categoryRepository.js';
import { summarizeCategories } from './categories/summarizeCategories.js';
import { toCoin, toQuoteList } from './coinList.js';
import { findListedCoins } from './coinRepository.js';
import { calculateMarketOverview, type MarketOverview } from './marketOverview.js';
import { findRecentRedenominations } from './redenomination/redenominationRepository.js';
import type { Category, ChangePeriod } from './schemas.js';

export const SNAPSHOT_TOPIC = 'price_snapshot';
const REPORTED_REDENOMINATION_DAY_COUNT = 30;

/** The latest snapshot, as each instance serves it without a query. */
export interface MarketState {
  quotedAt: Date;
  overview: MarketOverview;
  coinListPayload: CachedPayload;
  /** Serializes each period on its first request. */
  getQuoteListPayload(period: ChangePeriod): Promise<CachedPayload>;
  categories: Category[];
}

/** Null before the first snapshot. */
export type MarketCache = EventCache<MarketState | null>;

async function findReportedRedenominations(database: Database, quotedAt: Date) {
  const rows = await findRecentRedenominations(database, REPORTED_REDENOMINATION_DAY_COUNT, quotedAt);
  return rows.length === 0 ? undefined : rows.map((row) => ({ ...row, time: row.time.toISOString() }));
}

export function createMarketCache(
  dependencies: Pick<Dependencies, 'database' | 'priceSource' | 'eventBus' | 'logger'>,
): MarketCache {
  return createEventCache(dependencies, SNAPSHOT_TOPIC, async () => {
    const coins = await findListedCoins(dependencies.database);
    if (coins.length === 0) return null;
    const quotedAt = new Date(Math.max(...coins.map((coin) => coin.quotedAt.getTime())));
    const coinList = {
      quotedAt: quotedAt.toISOString(),
      priceSourceName: dependencies.priceSource.name,
      coins: coins.map(toCoin),
      redenominations: await findReportedRedenominations(dependencies.database, quotedAt),
    };
    const quoteListPayloads: Partial<Record<ChangePeriod, Promise<CachedPayload>>> = {};
    return {
      quotedAt,
      overview: calculateMarketOverview(coins),
      coinListPayload: await createCachedPayload(coinList),
      getQuoteListPayload: (period) =>
        (quoteListPayloads[period] ??= createCachedPayload(toQuoteList(coinList, period))),
      categories: summarizeCategories(await findCategories(dependencies.database), coins),
    };
  });
}

/** Throws a 503 before the first snapshot. */
export async function getMarketState(marketCache: MarketCache): Promise<MarketState> {
  const state = await marketCache.getValue();
  if (!state) throw new ApiError(503, 'prices_unavailable', {}, { 'Retry-After': '5' });
  return state;
}
