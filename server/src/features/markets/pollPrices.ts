import { isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { MAX_IDS_PER_REQUEST, type FeedResult } from '../../gateways/priceSource.js';
import { publishSnapshot } from './publishSnapshot.js';
import { recordCoinRequests } from './snapshotRepository.js';
import { coins } from './tables.js';
import { findTrackedCoinIds } from './trackedCoins.js';

type PollOutcome = 'complete' | 'partial' | 'failed';

async function findListedCoinIds(database: Database): Promise<string[]> {
  const rows = await database.select({ id: coins.id }).from(coins).where(isNotNull(coins.rank));
  return rows.map(({ id }) => id);
}

/** Requests the coins that the pages lack, as far as the budget allows: listed ones first, then tracked ones. */
async function fetchMissingCoins(dependencies: Dependencies, topCoins: FeedResult): Promise<FeedResult> {
  const { database, pool, priceSource, feedBudget, clock } = dependencies;
  const receivedIds = new Set(topCoins.coins.map(({ id }) => id));
  // A listed coin that complete pages lack has either fallen in rank or moved between two pages during the poll.
  const listedIds = topCoins.isComplete ? await findListedCoinIds(database) : [];
  const missingIds = [...listedIds, ...(await findTrackedCoinIds(dependencies))].filter(
    (id) => !receivedIds.has(id),
  );
  if (missingIds.length === 0) return { coins: [], isComplete: true };

  const requestCount = await feedBudget.reserveSelectionRequests(
    Math.ceil(missingIds.length / MAX_IDS_PER_REQUEST),
  );
  const requestedIds = missingIds.slice(0, requestCount * MAX_IDS_PER_REQUEST);
  await recordCoinRequests(pool, requestedIds, clock.now());
  const result = await priceSource.fetchCoins(requestedIds);
  return { ...result, isComplete: result.isComplete && requestedIds.length === missingIds.length };
}

export async function pollPrices(dependencies: Dependencies): Promise<PollOutcome> {
  const topCoins = await dependencies.priceSource.fetchTopCoins();
  const quotedAt = dependencies.clock.now();
  if (topCoins.coins.length === 0) return 'failed';

  const otherCoins = await fetchMissingCoins(dependencies, topCoins);
  await publishSnapshot(dependencies, [...topCoins.coins, ...otherCoins.coins], quotedAt);
  return topCoins.isComplete && otherCoins.isComplete ? 'complete' : 'partial';
}
