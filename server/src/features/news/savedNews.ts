import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { runInUserTransaction } from '../accounts/userTransaction.js';
import { listClusterMembers } from './repository.js';
import type { NewsItem } from './schemas.js';
import { requireNewsItem } from './service.js';
import { groupByCluster, toNewsItem } from './clusters.js';
import { newsItems, savedNewsItems } from './tables.js';

export const MAX_SAVED_ITEM_COUNT = 200;

/** Most recently saved first. */
export async function listSavedNews({ database, clock }: Dependencies, userId: string): Promise<NewsItem[]> {
  const items = await database
    .select(getTableColumns(newsItems))
    .from(savedNewsItems)
    .innerJoin(newsItems, eq(newsItems.id, savedNewsItems.newsItemId))
    .where(eq(savedNewsItems.userId, userId))
    .orderBy(desc(savedNewsItems.savedAt), savedNewsItems.newsItemId);
  const clusters = groupByCluster(
    await listClusterMembers(
      database,
      items.map((item) => item.clusterId),
    ),
  );
  return items.map((item) => toNewsItem(item, clusters.get(item.clusterId) ?? [], clock.now()));
}

export function saveNewsItem(dependencies: Dependencies, userId: string, newsItemId: string): Promise<void> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    await requireNewsItem(transaction, newsItemId);
    await transaction
      .insert(savedNewsItems)
      .values({ userId, newsItemId, savedAt: dependencies.clock.now() })
      .onConflictDoNothing();
    if (
      (await transaction.$count(savedNewsItems, eq(savedNewsItems.userId, userId))) > MAX_SAVED_ITEM_COUNT
    ) {
      throw new ApiError(409, 'saved_news_limit_reached', { limit: MAX_SAVED_ITEM_COUNT });
    }
  });
}

export async function unsaveNewsItem(
  { database }: Dependencies,
  userId: string,
  newsItemId: string,
): Promise<void> {
  await database
    .delete(savedNewsItems)
    .where(and(eq(savedNewsItems.userId, userId), eq(savedNewsItems.newsItemId, newsItemId)));
}
