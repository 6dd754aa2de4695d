import { useEffect } from 'react';
import { z } from 'zod';
import { zExchangeRates, zRateTable } from '../../api/generated/zod.gen';
import { fetchParsed } from '../api/fetchParsed';
import type { AppThunk } from '../createStore';
import { useAppDispatch, useIsForeground, useIsOnline } from '../hooks';
import { feedRatesReceived, referenceRatesReceived } from './currencySlices';

const REFRESH_INTERVAL_MS = 15 * 60_000;
const RETRY_DELAY_MS = 30_000;

const compiledRateTableSchema = z.compile(zRateTable);

/** Resolves to whether the phone now has the server's rates. */
export function refreshExchangeRates(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { sendRequest }) => {
    const { data: current } = await fetchParsed(sendRequest, { url: '/v1/exchange-rates' }, zExchangeRates);
    if (!current) return false;
    const { rateDates, feedTable, referenceEndDate } = current;
    if (Object.keys(rateDates).length > 0 && getState().referenceRates?.dates.at(-1) !== referenceEndDate) {
      const request = { url: '/v1/exchange-rates/reference' };
      const { data: referenceRates } = await fetchParsed(sendRequest, request, compiledRateTableSchema);
      if (!referenceRates) return false;
      dispatch(referenceRatesReceived(referenceRates));
    }
    // Unchanged rates keep their reference, so that no holding is replayed.
    if (JSON.stringify(getState().feedRates) !== JSON.stringify({ rateDates, feedTable }))
      dispatch(feedRatesReceived({ rateDates, feedTable }));
    return true;
  };
}

/** Keeps the rates of every currency current while the app is in use, so that the choice also works offline. */
export function useExchangeRateRefresh(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    async function refreshAndSchedule() {
      const delayMs = (await dispatch(refreshExchangeRates())) ? REFRESH_INTERVAL_MS : RETRY_DELAY_MS;
      if (!isStopped) timer = setTimeout(() => void refreshAndSchedule(), delayMs);
    }
    void refreshAndSchedule();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, isForeground]);
}
