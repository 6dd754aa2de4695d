import { groupBy } from '../../arrays.js';
import { isBreaking } from './breaking/breakingRule.js';
import { removeBreakingLabel } from './classification.js';
import type { NewsItem } from './schemas.js';
import type { NewsItemRow } from './tables.js';

export const groupByCluster = (items: NewsItemRow[]) => groupBy(items, (item) => item.clusterId);

export const mergeCoinTags = (items: NewsItemRow[]): string[] => [
  ...new Set(items.flatMap((item) => item.coinTags)),
];

export function getFirstItem(members: NewsItemRow[]): NewsItemRow {
  const firstItem = members.find((member) => member.id === member.clusterId);
  if (!firstItem)
    throw new Error(`Expected members to include the first item of cluster ${members[0]?.clusterId}`);
  return firstItem;
}

/** A cluster is shown by its first item, or while only a later item is breaking, by that one. */
export function selectDisplayedItem(members: NewsItemRow[], now: Date): NewsItemRow {
  const firstItem = getFirstItem(members);
  return [firstItem, ...members].find((member) => isBreaking(member, now)) ?? firstItem;
}

const toRelatedItem = ({ id, title, source, url, publishedAt }: NewsItemRow) => ({
  id,
  title: removeBreakingLabel(title),
  source,
  url,
  publishedAt: publishedAt.toISOString(),
});

export function toNewsItem(item: NewsItemRow, members: NewsItemRow[], now: Date): NewsItem {
  return {
    ...toRelatedItem(item),
    clusterId: item.clusterId,
    summary: item.summary,
    imageUrl: item.imageUrl,
    language: item.language,
    coinTags: mergeCoinTags([item, ...members]),
    breaking: isBreaking(item, now),
    analysis: item.isAnalysis,
    relatedItems: members.filter((member) => member.id !== item.id).map(toRelatedItem),
  };
}
