import { and, between, desc, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../../../db/database.js';
import type { Language } from '../../../i18n/languages.js';
import { createLinkKeyExpression, getLinkKey } from '../linkKey.js';
import { listClusterMembers } from '../repository.js';
import { createSearchVector } from '../searchText.js';
import { getFirstItem, groupByCluster, mergeCoinTags } from '../clusters.js';
import { newsClusters, newsItems, type NewsItemRow } from '../tables.js';

/** The stored items that share a link, a guid or a date with one of `items`. */
export function listPossibleVersions(database: Database, items: NewsItemRow[]): Promise<NewsItemRow[]> {
  const linkKeys = items.map(({ url }) => getLinkKey(url));
  const guids = items.flatMap(({ guid }) => guid ?? []);
  const dates = items.flatMap(({ feedDate }) => feedDate ?? []);
  return database
    .select()
    .from(newsItems)
    .where(
      or(
        inArray(createLinkKeyExpression(newsItems.url), linkKeys),
        inArray(newsItems.guid, guids),
        inArray(newsItems.publishedAt, dates),
      ),
    )
    .orderBy(desc(newsItems.storedAt), newsItems.id);
}

export function listItemsInPeriod(
  database: Database,
  language: Language,
  start: Date,
  end: Date,
): Promise<NewsItemRow[]> {
  return database
    .select()
    .from(newsItems)
    .where(and(eq(newsItems.language, language), between(newsItems.publishedAt, start, end)));
}

/** The SET clause of an upsert that takes each column of `table` from the inserted row. */
function createOverwriteClause(table: PgTable): Record<string, SQL> {
  const columnKeys = Object.keys(getTableColumns(table)).filter((key) => key !== 'id');
  return Object.fromEntries(
    columnKeys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
}

function summarizeCluster(members: NewsItemRow[]) {
  const { id, language, publishedAt, isAnalysis } = getFirstItem(members);
  return {
    id,
    language,
    publishedAt,
    isAnalysis,
    coinTags: mergeCoinTags(members),
    searchVector: createSearchVector(members, language),
  };
}

/** Inserts or replaces `items`, and brings their clusters up to date. */
export async function upsertItems(database: Database, items: NewsItemRow[]): Promise<void> {
  if (items.length === 0) return;
  const storedMembers = await listClusterMembers(
    database,
    items.map((item) => item.clusterId),
  );
  const membersById = new Map([...storedMembers, ...items].map((item) => [item.id, item]));
  await database
    .insert(newsClusters)
    .values([...groupByCluster([...membersById.values()]).values()].map(summarizeCluster))
    .onConflictDoUpdate({
      target: newsClusters.id,
      set: { ...createOverwriteClause(newsClusters), isPushed: undefined },
    });
  await database
    .insert(newsItems)
    .values(items)
    .onConflictDoUpdate({ target: newsItems.id, set: createOverwriteClause(newsItems) });
}
