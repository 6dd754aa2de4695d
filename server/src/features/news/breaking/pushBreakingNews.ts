import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { runInTransaction } from '../../../db/runInTransaction.js';
import type { Dependencies } from '../../../dependencies.js';
import { insertNotifications } from '../../notifications/notificationService.js';
import { lockNews } from '../repository.js';
import { newsClusters, newsItems, type NewsItemRow } from '../tables.js';
import { breakingNewsNotification } from './breakingNewsNotification.js';
import { isRecentItem, markBreakingItems } from './markBreakingItems.js';
import { claimRecipientIds } from './recipients.js';

/** The earliest breaking item of each story that has not been pushed. A first import's items are old news. */
function listUnpushedItems(database: Database, now: Date): Promise<NewsItemRow[]> {
  return database
    .selectDistinctOn([newsItems.clusterId], getTableColumns(newsItems))
    .from(newsItems)
    .innerJoin(newsClusters, eq(newsClusters.id, newsItems.clusterId))
    .where(
      and(
        isRecentItem(now),
        eq(newsItems.meetsBreakingRule, true),
        eq(newsItems.isFromFirstImport, false),
        eq(newsClusters.isPushed, false),
      ),
    )
    .orderBy(newsItems.clusterId, newsItems.publishedAt);
}

/** Marks the breaking items and queues their pushes in one SQL transaction, so each is queued once. */
export function pushBreakingNews({ pool, clock }: Dependencies): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockNews(transaction);
    const now = clock.now();
    await markBreakingItems(transaction, now);
    for (const item of await listUnpushedItems(transaction, now)) {
      await transaction
        .update(newsClusters)
        .set({ isPushed: true })
        .where(eq(newsClusters.id, item.clusterId));
      const userIds = await claimRecipientIds(transaction, item, now);
      const parameters = { newsItemId: item.id, title: item.title, source: item.source };
      await insertNotifications(
        transaction,
        breakingNewsNotification,
        userIds.map((userId) => ({ userId, parameters })),
        now,
      );
    }
  });
}
