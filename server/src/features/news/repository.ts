import { and, arrayOverlaps, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { NewsQuery } from './schemas.js';
import { newsClusters, newsItems, type NewsItemRow } from './tables.js';

export const MAX_SORTED_MATCH_COUNT = 500;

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

type ClusterQuery = Omit<NewsQuery, 'cursor' | 'search'> & {
  searchCondition?: SQL;
  after?: { publishedAt: string; id: string };
};

function selectClusterKeys(
  database: Database,
  { coinId: coinIds, language: languages, analysis, searchCondition, after }: ClusterQuery,
) {
  const { id, publishedAt, language, coinTags, isAnalysis } = newsClusters;
  return database
    .select({ id, publishedAt })
    .from(newsClusters)
    .where(
      and(
        languages && inArray(language, languages),
        coinIds && arrayOverlaps(coinTags, coinIds),
        analysis === undefined ? undefined : eq(isAnalysis, analysis),
        searchCondition,
        after && sql`(${publishedAt}, ${id}) < (${after.publishedAt}::timestamptz, ${after.id}::uuid)`,
      ),
    );
}

/**
 * The planner overestimates the matches of a rare word, and then scans the whole time index to fill
 * a page. An unordered subquery makes it use the text index. Returns null when there are too many
 * matches to sort, which is when the time index is fast.
 */
async function listSparseMatches(database: Database, query: ClusterQuery) {
  const matches = selectClusterKeys(database, query).limit(MAX_SORTED_MATCH_COUNT).as('matches');
  const rows = await database
    .select({
      id: matches.id,
      publishedAt: matches.publishedAt,
      matchCount: sql`count(*) OVER ()`.mapWith(Number),
    })
    .from(matches)
    .orderBy(desc(matches.publishedAt), desc(matches.id))
    .limit(query.limit);
  return rows[0]?.matchCount === MAX_SORTED_MATCH_COUNT ? null : rows.map(({ matchCount, ...key }) => key);
}

/** The sort keys of the matching clusters, newest first. */
export async function listClusterKeys(database: Database, query: ClusterQuery) {
  const sparseMatches = query.searchCondition ? await listSparseMatches(database, query) : null;
  return (
    sparseMatches ??
    selectClusterKeys(database, query)
      .orderBy(desc(newsClusters.publishedAt), desc(newsClusters.id))
      .limit(query.limit)
  );
}
