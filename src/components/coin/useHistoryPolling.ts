import { useEffect } from 'react';
import { useIsScreenLive } from '../../store/useIsScreenLive';

const PENDING_INTERVAL_MS = 10_000;
const REFRESH_INTERVAL_MS = 120_000;

type PolledQuery = { isUninitialized: boolean; refetch: () => unknown };

/** Refetches `query` while its screen is in view, and more often while the server still waits for the price feed. */
export function useHistoryPolling({ isUninitialized, refetch }: PolledQuery, isPending = false): void {
  const isEnabled = useIsScreenLive() && !isUninitialized;
  const intervalMs = isPending ? PENDING_INTERVAL_MS : REFRESH_INTERVAL_MS;

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(refetch, intervalMs);
    return () => clearInterval(timer);
  }, [isEnabled, intervalMs, refetch]);
}
