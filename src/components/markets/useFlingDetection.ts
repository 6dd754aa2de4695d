import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// 25 rows a second.
const MIN_FLING_POINTS_PER_MS = 1.5;
// Scroll events can arrive in bursts, so the speed is measured over at least this long.
const MIN_SAMPLE_DURATION_MS = 30;
const FLING_END_DELAY_MS = 120;

/** `isFlinging` holds from a fast scroll event until FLING_END_DELAY_MS after the last one. */
export function useFlingDetection() {
  const [isFlinging, setIsFlinging] = useState(false);
  const lastSampleRef = useRef({ offset: 0, timeMs: 0 });
  const endTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(endTimerRef.current), []);

  const handleScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const sample = { offset: nativeEvent.contentOffset.y, timeMs: Date.now() };
    const durationMs = Math.abs(sample.timeMs - lastSampleRef.current.timeMs);
    if (durationMs < MIN_SAMPLE_DURATION_MS) return;
    const pointsPerMs = Math.abs(sample.offset - lastSampleRef.current.offset) / durationMs;
    lastSampleRef.current = sample;
    if (pointsPerMs < MIN_FLING_POINTS_PER_MS) return;
    setIsFlinging(true);
    clearTimeout(endTimerRef.current);
    endTimerRef.current = setTimeout(() => setIsFlinging(false), FLING_END_DELAY_MS);
  }, []);

  return { isFlinging, handleScroll };
}
