import type { Interval } from '../chart/scales';

/** The items within `timeDomain`, without any that is less than `minDistanceMs` from a selected item before it. */
export function selectSpacedItems<Item extends { timeMs: number }>(
  items: readonly Item[],
  [startMs, endMs]: Interval,
  minDistanceMs: number,
): Item[] {
  const selectedItems: Item[] = [];
  for (const item of items) {
    const isSpaced = selectedItems.every(({ timeMs }) => Math.abs(timeMs - item.timeMs) >= minDistanceMs);
    if (isSpaced && item.timeMs >= startMs && item.timeMs <= endMs) selectedItems.push(item);
  }
  return selectedItems;
}
