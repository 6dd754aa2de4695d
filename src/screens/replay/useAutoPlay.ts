import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsOverlayOpen } from '../../components/common';
import { useAppDispatch, useIsForeground } from '../../store/hooks';
import { advanceReplay } from '../../store/replay/replayThunks';

const AUTO_PLAY_INTERVAL_MS = 700;

/** Advances the replay on a timer. It stops when `closedTradeCount` changes, and when the screen is covered. */
export function useAutoPlay(closedTradeCount: number) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOverlayOpen = useIsOverlayOpen();
  const [startTradeCount, setStartTradeCount] = useState<number | null>(null);
  const isPlaying = startTradeCount === closedTradeCount && isFocused && isForeground && !isOverlayOpen;
  if (!isPlaying && startTradeCount !== null) setStartTradeCount(null);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => dispatch(advanceReplay()), AUTO_PLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, dispatch]);

  return { isPlaying, toggleAutoPlay: () => setStartTradeCount(isPlaying ? null : closedTradeCount) };
}
