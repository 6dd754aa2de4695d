import { useEffect } from 'react';
import { useIsScreenLive } from '../../store/useIsScreenLive';

const PENDING_HISTORY_INTERVAL_MS = 10_000;
const REFRESH_INTERVAL_MS = 120_000;

type HistoryQuery = { currentData?: { isHistoryPending: boolean }; refetch: () => unknown };

/** Refetches `query` while its screen is in view: sooner while the server is still backfilling history. */
export function useHistoryPolling({ currentData, refetch }: HistoryQuery): void {
  const isScreenLive = useIsScreenLive();
  const intervalMs = currentData?.isHistoryPending ? PENDING_HISTORY_INTERVAL_MS : REFRESH_INTERVAL_MS;

  useEffect(() => {
    if (!isScreenLive) return;
    const timer = setInterval(refetch, intervalMs);
    return () => clearInterval(timer);
  }, [isScreenLive, intervalMs, refetch]);
}
