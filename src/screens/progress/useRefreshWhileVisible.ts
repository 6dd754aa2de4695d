import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIsForeground, useIsOnline } from '../../store/hooks';

// Picks up other members' scores, a new day and a new week while the screen stays open.
const REFRESH_INTERVAL_MS = 60_000;

/** Call it in the component that owns `query`: a child's effect would run before the query has started. */
export function useRefreshWhileVisible({
  refetch,
  isUninitialized,
}: {
  refetch: () => unknown;
  isUninitialized: boolean;
}) {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isEnabled = isOnline && isForeground && !isUninitialized;
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      refetch();
      const timer = setInterval(refetch, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isEnabled, refetch]),
  );
}
