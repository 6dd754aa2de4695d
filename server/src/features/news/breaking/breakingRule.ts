import { HOUR_MS } from '../../../durations.js';
import { findMajorEvent } from '../classification.js';
import type { NewsItemRow } from '../tables.js';

export const BREAKING_DURATION_MS = HOUR_MS;
export const MAX_MAJOR_COIN_RANK = 20;
export const MIN_HOURLY_MOVE_PCT = 5;
const MIN_PUBLISHER_COUNT = 2;

type DatedItem = Pick<NewsItemRow, 'publishedAt' | 'hasValidDate'>;

function isRecent(item: DatedItem, now: Date): boolean {
  return item.hasValidDate && now.getTime() - item.publishedAt.getTime() < BREAKING_DURATION_MS;
}

export function isBreaking(item: DatedItem & Pick<NewsItemRow, 'meetsBreakingRule'>, now: Date): boolean {
  return item.meetsBreakingRule && isRecent(item, now);
}

/** `movingCoinIds` are the top-ranked coins that have moved MIN_HOURLY_MOVE_PCT in the last hour. */
export function evaluateBreakingRule(
  item: Pick<NewsItemRow, 'title' | 'language' | 'coinTags' | 'isMarkedBreaking'>,
  publisherCount: number,
  movingCoinIds: string[],
): boolean {
  if (item.isMarkedBreaking) return true;
  if (publisherCount < MIN_PUBLISHER_COUNT) return false;
  return (
    findMajorEvent(item.title, item.language) !== null ||
    item.coinTags.some((coinId) => movingCoinIds.includes(coinId))
  );
}
