import { isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { SECOND_MS } from '../../durations.js';
import { MAX_IDS_PER_REQUEST, type FeedResult } from '../../gateways/priceSource.js';
import { publishSnapshot } from './publishSnapshot.js';
import { coins } from './tables.js';
import { findTrackedCoinIds } from './trackedCoins.js';

type PollOutcome = 'complete' | 'partial' | 'failed';

async function findListedCoinIds(database: Database): Promise<string[]> {
  const rows = await database.select({ id: coins.id }).from(coins).where(isNotNull(coins.rank));
  return rows.map(({ id }) => id);
}

/** Up to `batchSize` of `coinIds`, continuing in each poll where the poll before it ended. */
function selectRoundRobinBatch(coinIds: string[], batchSize: number, pollIndex: number): string[] {
  const startIndex = (pollIndex * batchSize) % coinIds.length;
  return [...coinIds.slice(startIndex), ...coinIds.slice(0, startIndex)].slice(0, batchSize);
}

/** Requests the coins that the pages lack, as far as the budget allows: listed ones first, then tracked ones. */
async function fetchMissingCoins(dependencies: Dependencies, topCoins: FeedResult): Promise<FeedResult> {
  const { database, priceSource, feedBudget, clock, config } = dependencies;
  const receivedIds = new Set(topCoins.coins.map(({ id }) => id));
  const isMissing = (coinId: string) => !receivedIds.has(coinId);
  // A listed coin that complete pages lack has either fallen in rank or moved between two pages during the poll.
  const listedIds = topCoins.isComplete ? (await findListedCoinIds(database)).filter(isMissing) : [];
  const trackedIds = (await findTrackedCoinIds(dependencies)).filter(isMissing);
  const missingCount = listedIds.length + trackedIds.length;
  if (missingCount === 0) return { coins: [], isComplete: true };

  const requestCount = await feedBudget.reserveSelectionRequests(
    Math.ceil(missingCount / MAX_IDS_PER_REQUEST),
  );
  const maxIdCount = requestCount * MAX_IDS_PER_REQUEST;
  const pollIndex = Math.floor(clock.now().getTime() / (config.PRICE_POLL_INTERVAL_SECONDS * SECOND_MS));
  const result = await priceSource.fetchCoins([
    ...listedIds.slice(0, maxIdCount),
    ...selectRoundRobinBatch(trackedIds, Math.max(0, maxIdCount - listedIds.length), pollIndex),
  ]);
  return { ...result, isComplete: result.isComplete && missingCount <= maxIdCount };
}

export async function pollPrices(dependencies: Dependencies): Promise<PollOutcome> {
  const topCoins = await dependencies.priceSource.fetchTopCoins();
  const quotedAt = dependencies.clock.now();
  if (topCoins.coins.length === 0) return 'failed';

  const otherCoins = await fetchMissingCoins(dependencies, topCoins);
  await publishSnapshot(dependencies, [...topCoins.coins, ...otherCoins.coins], quotedAt);
  return topCoins.isComplete && otherCoins.isComplete ? 'complete' : 'partial';
}
