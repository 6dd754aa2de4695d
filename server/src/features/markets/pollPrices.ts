import { isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { publishSnapshot } from './publishSnapshot.js';
import { coins } from './tables.js';
import { findTrackedCoinIds } from './trackedCoins.js';

type PollOutcome = 'complete' | 'partial' | 'failed';

async function findListedCoinIds(database: Database): Promise<string[]> {
  const rows = await database.select({ id: coins.id }).from(coins).where(isNotNull(coins.rank));
  return rows.map(({ id }) => id);
}

export async function pollPrices(dependencies: Dependencies): Promise<PollOutcome> {
  const { database, priceSource, clock } = dependencies;
  const topCoins = await priceSource.fetchTopCoins();
  const quotedAt = clock.now();
  if (topCoins.coins.length === 0) return 'failed';

  // A listed coin that complete pages lack has fallen in rank, or slipped between two pages: its own row tells which.
  const listedIds = topCoins.isComplete ? await findListedCoinIds(database) : [];
  const receivedIds = new Set(topCoins.coins.map(({ id }) => id));
  const missingIds = [...listedIds, ...(await findTrackedCoinIds(dependencies))].filter(
    (id) => !receivedIds.has(id),
  );
  const otherCoins =
    missingIds.length > 0 ? await priceSource.fetchCoins(missingIds) : { coins: [], isComplete: true };

  await publishSnapshot(dependencies, [...topCoins.coins, ...otherCoins.coins], quotedAt);
  return topCoins.isComplete && otherCoins.isComplete ? 'complete' : 'partial';
}
