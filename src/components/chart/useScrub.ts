import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Bounds } from '../../domain/chart/bounds';
import type { Interval } from '../../domain/chart/scales';

/**
 * The state of a chart's crosshair. `activeIndex` changes on the UI thread with no React render. `indexRange` holds
 * the first and last index that the crosshair can reach, and is null while the crosshair is hidden. `labelBounds`
 * holds the bounds of the crosshair's labels, under which the chart hides its own.
 */
export function useScrub() {
  const activeIndex = useSharedValue(0);
  const labelBounds = useSharedValue<Bounds[]>([]);
  const [indexRange, setIndexRange] = useState<Interval | null>(null);
  return { activeIndex, labelBounds, indexRange, setIndexRange, isScrubbing: indexRange !== null };
}

export type Scrub = ReturnType<typeof useScrub>;

/** The result of `getValue` for each element of `items` that the crosshair can reach. */
export function mapScrubRange<Item, Value>(
  { indexRange }: Scrub,
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Value[] {
  return indexRange ? items.slice(indexRange[0], indexRange[1] + 1).map((item) => getValue(item)) : [];
}
