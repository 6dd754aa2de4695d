import { useCallback, useEffect } from 'react';
import type { ApiError } from '../../api/apiError';
import { useIsScreenLive } from '../useIsScreenLive';
import { useAppDispatch } from '../hooks';
import { refreshMarket, refreshMarketIfDue } from './marketThunks';

/**
 * Refreshes prices every 30 s while the calling screen is focused, the app is in the foreground and the phone is
 * online. All screens share one schedule. The returned function refreshes at once and resolves to the error, if any.
 */
export function useLiveQuotes(): () => Promise<ApiError | null> {
  const dispatch = useAppDispatch();
  const isScreenLive = useIsScreenLive();

  useEffect(() => {
    if (!isScreenLive) return;
    let timer: ReturnType<typeof setTimeout>;
    function runSchedule(retryFailure: boolean) {
      timer = setTimeout(() => runSchedule(false), dispatch(refreshMarketIfDue({ retryFailure })));
    }
    runSchedule(true);
    return () => clearTimeout(timer);
  }, [isScreenLive, dispatch]);

  return useCallback(() => dispatch(refreshMarket()), [dispatch]);
}
