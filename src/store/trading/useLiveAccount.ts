import { useEffect } from 'react';
import { tradingApi, useGetMockAccountQuery } from '../api/tradingApi';
import { useAppDispatch } from '../hooks';
import { useIsScreenLive } from '../useIsScreenLive';

const REFRESH_INTERVAL_MS = 30_000;

/** The mock account, refreshed whenever the calling screen comes into view and every 30 s while it stays there. */
export function useLiveAccount() {
  const dispatch = useAppDispatch();
  const isScreenLive = useIsScreenLive();
  const query = useGetMockAccountQuery(undefined, {
    pollingInterval: isScreenLive ? REFRESH_INTERVAL_MS : 0,
  });

  useEffect(() => {
    if (isScreenLive) void dispatch(tradingApi.util.prefetch('getMockAccount', undefined, { force: true }));
  }, [dispatch, isScreenLive]);
  return query;
}
