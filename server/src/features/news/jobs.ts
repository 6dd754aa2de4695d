import { subDays } from 'date-fns/subDays';
import { and, eq, gte, isNotNull, lt, notExists, or } from 'drizzle-orm';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/defineJob.js';
import { breakingNewsPushes, newsClusters, newsItems, savedNewsItems } from './tables.js';
import { lockNews } from './repository.js';

export const NEWS_RETENTION_DAYS = 90;
/** Covers any local day, which is all that the push limit needs. */
const PUSH_RETENTION_DAYS = 2;

/** Deletes the clusters of which no article was stored in the retention period or is saved. */
export const pruneNewsJob: Job = {
  name: 'prune_news',
  schedule: '40 3 * * *',
  run: ({ pool, clock }) =>
    runInTransaction(pool, async (transaction) => {
      await lockNews(transaction);
      const cutoff = subDays(clock.now(), NEWS_RETENTION_DAYS);
      const retainedItems = transaction
        .select({ id: newsItems.id })
        .from(newsItems)
        .leftJoin(savedNewsItems, eq(savedNewsItems.newsItemId, newsItems.id))
        .where(
          and(
            eq(newsItems.clusterId, newsClusters.id),
            or(gte(newsItems.storedAt, cutoff), isNotNull(savedNewsItems.userId)),
          ),
        );
      await transaction
        .delete(newsClusters)
        .where(and(lt(newsClusters.publishedAt, cutoff), notExists(retainedItems)));
      await transaction
        .delete(breakingNewsPushes)
        .where(lt(breakingNewsPushes.pushedAt, subDays(clock.now(), PUSH_RETENTION_DAYS)));
    }),
};
