import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { getCoin } from '../markets/coinRepository.js';
import { applyWriteOnce, type WriteIdentity } from '../writeQueue/applyWriteOnce.js';
import { MAX_WATCH_ITEM_COUNT } from './schemas.js';
import { watchItems } from './tables.js';

/** Stored positions can have gaps; the response numbers the items from 0. */
export async function getWatchlist(database: Database, userId: string) {
  const rows = await database
    .select()
    .from(watchItems)
    .where(eq(watchItems.userId, userId))
    .orderBy(watchItems.position);
  return {
    items: rows.map(({ coinId, addedAt }, position) => ({
      coinId,
      position,
      addedAt: addedAt.toISOString(),
    })),
  };
}

function applyWatchlistWrite(
  dependencies: UserTransactionDependencies,
  write: WriteIdentity,
  applyWrite: (database: Database) => Promise<void>,
) {
  return applyWriteOnce(dependencies, write, {
    applyWrite,
    readResult: (sqlTransaction) => getWatchlist(sqlTransaction, write.userId),
  });
}

export function addWatchItem(dependencies: Dependencies, write: WriteIdentity, coinId: string) {
  const { userId } = write;
  return applyWatchlistWrite(dependencies, write, async (sqlTransaction) => {
    await getCoin(sqlTransaction, coinId);
    const position = sql`(SELECT coalesce(max(position) + 1, 0) FROM ${watchItems} WHERE user_id = ${userId})`;
    await sqlTransaction
      .insert(watchItems)
      .values({ userId, coinId, position, addedAt: dependencies.clock.now() })
      .onConflictDoNothing();
    if ((await sqlTransaction.$count(watchItems, eq(watchItems.userId, userId))) > MAX_WATCH_ITEM_COUNT) {
      throw new ApiError(409, 'watchlist_full', { limit: MAX_WATCH_ITEM_COUNT });
    }
  });
}

export function removeWatchItem(dependencies: Dependencies, write: WriteIdentity, coinId: string) {
  return applyWatchlistWrite(dependencies, write, async (sqlTransaction) => {
    await sqlTransaction
      .delete(watchItems)
      .where(and(eq(watchItems.userId, write.userId), eq(watchItems.coinId, coinId)));
  });
}

/** `coinIds` can be out of date: its ids that are not watched are ignored, and watched coins that it omits follow it. */
export function reorderWatchlist(dependencies: Dependencies, write: WriteIdentity, coinIds: string[]) {
  return applyWatchlistWrite(dependencies, write, async (sqlTransaction) => {
    const { items } = await getWatchlist(sqlTransaction, write.userId);
    const orderedCoinIds = [...coinIds, ...items.map(({ coinId }) => coinId)];
    await sqlTransaction
      .update(watchItems)
      .set({ position: sql`array_position(${sql.param(orderedCoinIds)}::text[], ${watchItems.coinId})` })
      .where(eq(watchItems.userId, write.userId));
  });
}
