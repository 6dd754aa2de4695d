import { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { createNextCursor, cursorTimeSchema, decodeCursor } from '../../http/cursor.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { runInUserTransaction } from '../accounts/userTransaction.js';
import { recordActivity } from '../progress/recordActivity.js';
import { findNewsItem, listClusterKeys, listClusterMembers } from './repository.js';
import type { NewsItem, NewsQuery } from './schemas.js';
import { createSearchCondition } from './searchCondition.js';
import { groupByCluster, selectDisplayedItem, toNewsItem } from './clusters.js';
import type { NewsItemRow } from './tables.js';

const cursorSchema = z.object({ publishedAt: cursorTimeSchema, id: z.uuid() });

export async function listNews({ database, clock }: Dependencies, { cursor, search, ...query }: NewsQuery) {
  const after = cursor ? decodeCursor(cursorSchema, cursor) : undefined;
  const searchCondition = search
    ? await createSearchCondition(database, search, query.language ?? LANGUAGES)
    : undefined;
  const keys = await listClusterKeys(database, { ...query, searchCondition, after, limit: query.limit + 1 });
  const pageKeys = keys.slice(0, query.limit);
  const clusters = groupByCluster(
    await listClusterMembers(
      database,
      pageKeys.map((key) => key.id),
    ),
  );
  const now = clock.now();
  return {
    items: pageKeys.flatMap(({ id }) => {
      // A cluster can be pruned between the two queries.
      const members = clusters.get(id);
      return members ? toNewsItem(selectDisplayedItem(members, now), members, now) : [];
    }),
    nextCursor: createNextCursor(keys, query.limit, (key) => key),
  };
}

export async function requireNewsItem(database: Database, id: string): Promise<NewsItemRow> {
  const item = await findNewsItem(database, id);
  if (!item) throw new ApiError(404, 'news_item_not_found');
  return item;
}

export async function getNewsItem({ database, clock }: Dependencies, id: string): Promise<NewsItem> {
  const item = await requireNewsItem(database, id);
  return toNewsItem(item, await listClusterMembers(database, [item.clusterId]), clock.now());
}

export function recordArticleOpened(
  dependencies: Dependencies,
  userId: string,
  newsItemId: string,
): Promise<void> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const { id } = await requireNewsItem(transaction, newsItemId);
    await recordActivity(
      transaction,
      userId,
      { type: 'article_opened', newsItemId: id },
      dependencies.clock.now(),
    );
  });
}
