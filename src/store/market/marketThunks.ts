import type { ApiError } from '../../api/apiError';
import { fetchParsed } from '../api/fetchParsed';
import type { AppThunk } from '../createStore';
import { coinListReceived, quotesReceived, unlistedCoinsReceived } from './marketDataSlice';
import { refreshSettled, refreshStarted } from './marketRefreshSlice';
import { coinListSchema, quoteListSchema } from './marketSchemas';

const REFRESH_INTERVAL_MS = 30_000;
const MAX_LIST_AGE_MS = 15 * 60_000;
const MAX_IDS_PER_REQUEST = 100;

/** A failure leaves the coins as they were; their quote times show that they are stale. */
export function fetchUnlistedCoins(coinIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sendRequest }) => {
    for (let start = 0; start < coinIds.length; start += MAX_IDS_PER_REQUEST) {
      const ids = coinIds.slice(start, start + MAX_IDS_PER_REQUEST).join(',');
      const { data } = await fetchParsed(sendRequest, { url: '/v1/coins', params: { ids } }, coinListSchema);
      if (data) dispatch(unlistedCoinsReceived(data.coins));
    }
  };
}

function updateListedCoins(
  isListRequired: boolean,
  isLatestRefresh: () => boolean,
): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { sendRequest }) => {
    if (!isListRequired) {
      const { period } = getState().marketView;
      const { data, error } = await fetchParsed(
        sendRequest,
        { url: '/v1/quotes', params: { period } },
        quoteListSchema,
      );
      if (error || !isLatestRefresh()) return error ?? null;
      dispatch(quotesReceived({ quoteList: data, period }));
      const hasUnknownCoin = getState().marketData.rankedIds.length < data.quotes.length;
      if (!hasUnknownCoin) return null;
    }
    const { data, error } = await fetchParsed(sendRequest, { url: '/v1/coins' }, coinListSchema);
    if (data && isLatestRefresh()) dispatch(coinListReceived(data));
    return error ?? null;
  };
}

/** Fetches new quotes, or the whole list when `reloadList` is set or the list is old. Resolves to the error, if any. */
export function refreshMarket({ reloadList = false } = {}): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState) => {
    dispatch(refreshStarted(Date.now()));
    const { marketData, marketRefresh, device } = getState();
    const isLatestRefresh = () => getState().marketRefresh.refreshId === marketRefresh.refreshId;
    const serverTimeMs = marketRefresh.startedAtMs + device.serverTimeOffsetMs;
    const isListCurrent =
      marketData.listQuotedAt !== null &&
      serverTimeMs - Date.parse(marketData.listQuotedAt) < MAX_LIST_AGE_MS;

    const [error] = await Promise.all([
      dispatch(updateListedCoins(reloadList || !isListCurrent, isLatestRefresh)),
      dispatch(fetchUnlistedCoins([...new Set(marketRefresh.unlistedCoinIds)])),
    ]);
    if (isLatestRefresh()) dispatch(refreshSettled(error));
    return error;
  };
}

/** Refreshes unless the last refresh is under 30 s old, and returns the delay until the next one is due. */
export function refreshMarketIfDue({ retryFailure = false } = {}): AppThunk<number> {
  return (dispatch, getState) => {
    const { startedAtMs, isPending, error } = getState().marketRefresh;
    // The absolute value keeps a clock that was set back from postponing the refresh.
    const remainingMs = REFRESH_INTERVAL_MS - Math.abs(Date.now() - startedAtMs);
    if (remainingMs > 0 && !(retryFailure && error && !isPending)) return remainingMs;
    void dispatch(refreshMarket());
    return REFRESH_INTERVAL_MS;
  };
}
