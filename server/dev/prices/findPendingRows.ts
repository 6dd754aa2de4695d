import { isNotNull } from 'drizzle-orm';
import type { Database } from '../../src/db/database.js';
import { coins } from '../../src/features/markets/tables.js';
import type { FeedCoin } from '../../src/gateways/priceSource.js';

/** Those of the published `rows` whose price is stored as pending until a later row confirms it. */
export async function findPendingRows(database: Database, rows: FeedCoin[]): Promise<FeedCoin[]> {
  const pendingCoins = await database
    .select({ id: coins.id })
    .from(coins)
    .where(isNotNull(coins.pendingPriceUsd));
  return rows.filter((row) => pendingCoins.some(({ id }) => id === row.id));
}
