import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// 25 and 50 rows a second.
const MIN_FLING_POINTS_PER_MS = 1.5;
const MIN_FAST_FLING_POINTS_PER_MS = 3;
// Scroll events can arrive in bursts, so the speed is measured over at least this long.
const MIN_SAMPLE_DURATION_MS = 30;
const FLING_END_DELAY_MS = 120;

/** The flag holds from a call of the returned function until FLING_END_DELAY_MS after the last one. */
function useExpiringFlag() {
  const [isSet, setIsSet] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const setFlag = useCallback(() => {
    setIsSet(true);
    clearTimeout(timerRef.current);
    // The rows complete themselves when the flag clears, which must not hold up the rest of the scroll.
    timerRef.current = setTimeout(() => startTransition(() => setIsSet(false)), FLING_END_DELAY_MS);
  }, []);
  return [isSet, setFlag] as const;
}

export function useFlingDetection() {
  const [isFlinging, markFling] = useExpiringFlag();
  const [isFlingingFast, markFastFling] = useExpiringFlag();
  const lastSampleRef = useRef({ offset: 0, timeMs: 0 });

  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const sample = { offset: nativeEvent.contentOffset.y, timeMs: Date.now() };
      const durationMs = Math.abs(sample.timeMs - lastSampleRef.current.timeMs);
      const distance = Math.abs(sample.offset - lastSampleRef.current.offset);
      const pointsPerMs = distance / Math.max(durationMs, MIN_SAMPLE_DURATION_MS);
      if (durationMs >= MIN_SAMPLE_DURATION_MS) lastSampleRef.current = sample;
      if (pointsPerMs >= MIN_FLING_POINTS_PER_MS) markFling();
      if (pointsPerMs >= MIN_FAST_FLING_POINTS_PER_MS) markFastFling();
    },
    [markFling, markFastFling],
  );

  return { isFlinging, isFlingingFast, handleScroll };
}
