import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { listMovingCoinIds } from '../coinRepository.js';
import { listClusterMembers } from '../repository.js';
import { groupByCluster } from '../clusters.js';
import { newsItems, type NewsItemRow } from '../tables.js';
import { BREAKING_DURATION_MS, evaluateBreakingRule } from './breakingRule.js';

export const matchRecentItem = (now: Date) =>
  and(
    eq(newsItems.hasValidDate, true),
    gt(newsItems.publishedAt, subMilliseconds(now, BREAKING_DURATION_MS)),
  );

/** Applies the breaking rule to the recent items that have not met it yet. */
export async function markBreakingItems(database: Database, now: Date): Promise<void> {
  const candidates = await database
    .select()
    .from(newsItems)
    .where(and(matchRecentItem(now), eq(newsItems.meetsBreakingRule, false)));
  if (candidates.length === 0) return;

  const clusters = groupByCluster(
    await listClusterMembers(
      database,
      candidates.map((item) => item.clusterId),
    ),
  );
  const countPublishers = (item: NewsItemRow) => clusters.get(item.clusterId)?.length ?? 1;
  const movingCoinIds = await listMovingCoinIds(database, now);
  const breakingIds = candidates
    .filter((item) => evaluateBreakingRule(item, countPublishers(item), movingCoinIds))
    .map((item) => item.id);
  if (breakingIds.length === 0) return;
  await database.update(newsItems).set({ meetsBreakingRule: true }).where(inArray(newsItems.id, breakingIds));
}
