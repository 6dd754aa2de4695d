import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * The state of a chart's cursor. `activeIndex` changes on the UI thread with no React render;
 * `isScrubbing` renders once when a gesture starts and once when it ends.
 */
export function useScrub() {
  const activeIndex = useSharedValue(0);
  const [isScrubbing, setIsScrubbing] = useState(false);
  return { activeIndex, isScrubbing, setIsScrubbing };
}

export type Scrub = ReturnType<typeof useScrub>;
