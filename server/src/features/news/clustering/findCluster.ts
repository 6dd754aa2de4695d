import { HOUR_MS } from '../../../durations.js';
import type { HeadlineFeatures } from './headlineFeatures.js';

export interface ClusterableItem extends HeadlineFeatures {
  source: string;
  publishedAt: Date;
  coinTags: string[];
  isAnalysis: boolean;
}

interface ClusterMember extends ClusterableItem {
  clusterId: string;
}

export const CLUSTER_WINDOW_MS = 36 * HOUR_MS;
const PRICE_MOVE_WINDOW_MS = HOUR_MS;
const MIN_SHARED_FEATURE_COUNT = 3;
const MIN_SIMILARITY = 0.45;
/** Publishers round and revise figures: $86M and $87M are the same theft. */
const AMOUNT_TOLERANCE = 0.03;
/** Smaller figures are prices, percentages and counts, which unrelated articles often share. */
const MIN_LARGE_AMOUNT = 1_000_000;

const getTimeGapMs = (first: ClusterableItem, second: ClusterableItem) =>
  Math.abs(first.publishedAt.getTime() - second.publishedAt.getTime());

const listSharedAmounts = (first: ClusterableItem, second: ClusterableItem) =>
  first.amounts.filter((amount) =>
    second.amounts.some((other) => Math.abs(amount - other) <= AMOUNT_TOLERANCE * amount),
  );

const hasOwnCoin = (item: ClusterableItem, other: ClusterableItem) =>
  item.coinTags.some((coinId) => !other.coinTags.includes(coinId));

/** Titles with different coins or figures, or opposite outcomes, describe different events. */
function isContradictory(first: ClusterableItem, second: ClusterableItem): boolean {
  const hasAmounts = first.amounts.length > 0 && second.amounts.length > 0;
  return (
    first.isAnalysis !== second.isAnalysis ||
    (hasOwnCoin(first, second) && hasOwnCoin(second, first)) ||
    first.priceDirection * second.priceDirection < 0 ||
    first.outcome * second.outcome < 0 ||
    (hasAmounts && listSharedAmounts(first, second).length === 0)
  );
}

/** Price reports have few distinctive words, so they match on coin, direction, figure and time. */
function isSamePriceMove(first: ClusterableItem, second: ClusterableItem): boolean {
  return (
    first.coinTags.length > 0 &&
    first.coinTags[0] === second.coinTags[0] &&
    first.priceDirection * second.priceDirection > 0 &&
    getTimeGapMs(first, second) <= PRICE_MOVE_WINDOW_MS &&
    listSharedAmounts(first, second).some((amount) => amount < MIN_LARGE_AMOUNT)
  );
}

/** From 0 to 1: the cosine similarity of the distinctive stems and figures, unless too few are shared. */
function calculateSimilarity(first: ClusterableItem, second: ClusterableItem): number {
  if (first.isCommentary || second.isCommentary || getTimeGapMs(first, second) > CLUSTER_WINDOW_MS) return 0;
  if (first.normalizedTitle === second.normalizedTitle || isSamePriceMove(first, second)) return 1;

  const amountCount = Number(listSharedAmounts(first, second).some((amount) => amount >= MIN_LARGE_AMOUNT));
  const sharedStems = [...first.distinctiveStems].filter((stem) => second.distinctiveStems.has(stem));
  const sharedCount = sharedStems.length + amountCount;
  if (sharedCount < MIN_SHARED_FEATURE_COUNT) return 0;
  return (
    sharedCount /
    Math.sqrt((first.distinctiveStems.size + amountCount) * (second.distinctiveStems.size + amountCount))
  );
}

/**
 * The id of the cluster that covers the same event as `item`, or null below MIN_SIMILARITY. `members`
 * are the stored items in the same language. A cluster holds one item per publisher.
 */
export function findClusterId(item: ClusterableItem, members: ClusterMember[]): string | null {
  const isEligible = (clusterId: string) =>
    members
      .filter((member) => member.clusterId === clusterId)
      .every((member) => member.source !== item.source && !isContradictory(item, member));

  const matches = members
    .map((member) => ({ clusterId: member.clusterId, similarity: calculateSimilarity(item, member) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  return matches.find(({ clusterId }) => isEligible(clusterId))?.clusterId ?? null;
}
