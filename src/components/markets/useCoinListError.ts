import { createClientError, type ApiError } from '../../api/apiError';
import { useAppSelector, useIsOnline } from '../../store/hooks';

const OFFLINE_ERROR = createClientError('network_error');

/** Why the coin list has never loaded. Null once it has, and while a request for it is pending. */
export function useCoinListError(): ApiError | null {
  const isOnline = useIsOnline();
  return useAppSelector(({ marketData, marketRefresh }) => {
    if (marketData.quotedAt !== null || marketRefresh.isPending) return null;
    return isOnline ? marketRefresh.error : OFFLINE_ERROR;
  });
}
