import { and, arrayContains, countDistinct, desc, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS } from '../../durations.js';
import { defineRoute } from '../../http/defineRoute.js';
import { coinIdSchema } from '../../http/schemas.js';
import { listClusterMembers } from './repository.js';
import { newsItemSchema, newsQuerySchema } from './schemas.js';
import { getFirstItem, groupByCluster, toNewsItem } from './clusters.js';
import { newsClusters, newsItems } from './tables.js';

const SEGMENT_COUNT = 5;
const MAX_DAY_COUNT = 365;

const topClustersQuerySchema = z.object({
  coinId: coinIdSchema,
  dayCount: z.coerce.number().int().min(1).max(MAX_DAY_COUNT),
  language: newsQuerySchema.shape.language,
});

const topClustersSchema = z
  .object({ items: z.array(newsItemSchema).meta({ description: 'The most important first' }) })
  .meta({ id: 'TopClusters' });

/** The most important cluster of each fifth of the period: breaking, then not analysis, then by the number of publishers, then newest. */
function listTopClusterIds(
  { database, clock }: Dependencies,
  { coinId, dayCount, language: languages }: z.output<typeof topClustersQuerySchema>,
) {
  const now = clock.now();
  const durationMs = dayCount * DAY_MS;
  const ageMs = sql`date_part('epoch', ${now}::timestamptz - ${newsClusters.publishedAt}) * 1000`;
  const clusters = database
    .select({
      id: newsClusters.id,
      publishedAt: newsClusters.publishedAt,
      isAnalysis: newsClusters.isAnalysis,
      segmentIndex: sql`floor(${ageMs} / ${durationMs / SEGMENT_COUNT})`.as('segment_index'),
      wasBreaking: sql`bool_or(${newsItems.meetsBreakingRule})`.as('was_breaking'),
      sourceCount: countDistinct(newsItems.source).as('source_count'),
    })
    .from(newsClusters)
    .innerJoin(newsItems, eq(newsItems.clusterId, newsClusters.id))
    .where(
      and(
        arrayContains(newsClusters.coinTags, [coinId]),
        languages && inArray(newsClusters.language, languages),
        gt(newsClusters.publishedAt, new Date(now.getTime() - durationMs)),
        lte(newsClusters.publishedAt, now),
      ),
    )
    .groupBy(newsClusters.id)
    .as('clusters');
  const importance = [
    sql`was_breaking DESC`,
    sql`is_analysis`,
    sql`source_count DESC`,
    desc(sql`published_at`),
  ];
  const segmentLeaders = database
    .selectDistinctOn([clusters.segmentIndex])
    .from(clusters)
    .orderBy(clusters.segmentIndex, ...importance)
    .as('segment_leaders');
  return database
    .select({ id: segmentLeaders.id })
    .from(segmentLeaders)
    .orderBy(...importance);
}

export const topClustersRoute = defineRoute({
  method: 'get',
  path: '/v1/top-news-clusters',
  operationId: 'listTopClusters',
  summary: "Up to five of a coin's stories, spread over the last `dayCount` days",
  access: 'public',
  isCacheable: true,
  query: topClustersQuerySchema,
  response: topClustersSchema,
  async handle({ query }, dependencies) {
    const clusterIds = (await listTopClusterIds(dependencies, query)).map(({ id }) => id);
    const clusters = groupByCluster(await listClusterMembers(dependencies.database, clusterIds));
    const items = clusterIds.flatMap((clusterId) => {
      // A cluster can be pruned between the two queries.
      const members = clusters.get(clusterId);
      return members ? toNewsItem(getFirstItem(members), members, dependencies.clock.now()) : [];
    });
    return { items };
  },
});
