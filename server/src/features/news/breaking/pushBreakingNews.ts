import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { runInTransaction } from '../../../db/runInTransaction.js';
import type { Dependencies } from '../../../dependencies.js';
import { insertNotifications } from '../../notifications/notificationService.js';
import { findMajorEvent, removeBreakingLabel } from '../classification.js';
import { hasMajorCoin } from '../coinRepository.js';
import { lockNews } from '../repository.js';
import { newsClusters, newsItems, type NewsItemRow } from '../tables.js';
import { breakingNewsNotification } from './breakingNewsNotification.js';
import { matchRecentItem, markBreakingItems } from './markBreakingItems.js';
import { claimRecipients, type BreakingEvent } from './recipients.js';

/** The earliest breaking item of each unpushed cluster, with the cluster's tags. A feed's first import is excluded. */
function listUnpushedItems(database: Database, now: Date): Promise<NewsItemRow[]> {
  return database
    .selectDistinctOn([newsItems.clusterId], {
      ...getTableColumns(newsItems),
      coinTags: newsClusters.coinTags,
    })
    .from(newsItems)
    .innerJoin(newsClusters, eq(newsClusters.id, newsItems.clusterId))
    .where(
      and(
        matchRecentItem(now),
        eq(newsItems.meetsBreakingRule, true),
        eq(newsItems.isFromFirstImport, false),
        eq(newsClusters.isPushed, false),
      ),
    )
    .orderBy(newsItems.clusterId, newsItems.publishedAt);
}

async function createEvent(database: Database, item: NewsItemRow): Promise<BreakingEvent> {
  const { clusterId, language, coinTags } = item;
  return {
    clusterId,
    language,
    kind: findMajorEvent(item.title, language),
    coinIds: coinTags,
    isOfGeneralInterest: coinTags.length === 0 || (await hasMajorCoin(database, coinTags)),
  };
}

/** Marks the breaking items and queues their pushes in one SQL transaction, so each is queued once. */
export function pushBreakingNews({ pool, clock, followedCoinQueries }: Dependencies): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockNews(transaction);
    const now = clock.now();
    await markBreakingItems(transaction, now);
    for (const item of await listUnpushedItems(transaction, now)) {
      await transaction
        .update(newsClusters)
        .set({ isPushed: true })
        .where(eq(newsClusters.id, item.clusterId));
      const event = await createEvent(transaction, item);
      const recipients = await claimRecipients(transaction, event, followedCoinQueries, now);
      const parameters = { newsItemId: item.id, title: removeBreakingLabel(item.title), source: item.source };
      await insertNotifications(
        transaction,
        breakingNewsNotification,
        recipients.map(({ userId, deviceLanguage }) => ({
          userId,
          parameters: { ...parameters, deviceLanguage },
        })),
        now,
      );
    }
  });
}
