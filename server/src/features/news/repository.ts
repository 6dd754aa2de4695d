import { and, arrayOverlaps, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { LANGUAGES } from '../../i18n/languages.js';
import type { NewsQuery } from './schemas.js';
import { createSearchQuery } from './searchText.js';
import { newsClusters, newsItems, type NewsItemRow } from './tables.js';

/** Serializes grouping, pushes and pruning across instances until the SQL transaction ends. */
export async function lockNews(transaction: Database): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('news'))`);
}

export async function findNewsItem(database: Database, id: string): Promise<NewsItemRow | undefined> {
  const [item] = await database.select().from(newsItems).where(eq(newsItems.id, id));
  return item;
}

/** Oldest first. */
export function listClusterMembers(database: Database, clusterIds: string[]): Promise<NewsItemRow[]> {
  return database
    .select()
    .from(newsItems)
    .where(inArray(newsItems.clusterId, clusterIds))
    .orderBy(newsItems.publishedAt, newsItems.id);
}

/** The sort keys of the matching clusters, newest first. */
export function listClusterKeys(
  database: Database,
  { coinId: coinIds, language: languages, analysis, search, limit }: Omit<NewsQuery, 'cursor'>,
  after?: { publishedAt: string; id: string },
) {
  const { id, publishedAt, language, coinTags, isAnalysis, searchVector } = newsClusters;
  return database
    .select({ id, publishedAt })
    .from(newsClusters)
    .where(
      and(
        languages && inArray(language, languages),
        coinIds && arrayOverlaps(coinTags, coinIds),
        analysis === undefined ? undefined : eq(isAnalysis, analysis),
        search?.trim()
          ? sql`${searchVector} @@ ${createSearchQuery(search, languages ?? LANGUAGES)}`
          : undefined,
        after && sql`(${publishedAt}, ${id}) < (${after.publishedAt}::timestamptz, ${after.id}::uuid)`,
      ),
    )
    .orderBy(desc(publishedAt), desc(id))
    .limit(limit);
}
