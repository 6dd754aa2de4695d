import { useEffect } from 'react';
import { alertsApi } from '../api/alertsApi';
import { newsApi } from '../api/newsApi';
import type { AppThunk } from '../createStore';
import { useAppDispatch, useIsForeground, useIsOnline } from '../hooks';

const QUERY_OPTIONS = { subscribe: false, forceRefetch: true };

function requestPermissionForActiveAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { notifications } }) => {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    const [alerts, preferences] = await Promise.all([
      dispatch(alertsApi.endpoints.listAlerts.initiate(undefined, QUERY_OPTIONS)),
      dispatch(newsApi.endpoints.getNewsPreferences.initiate(undefined, QUERY_OPTIONS)),
    ]);
    if (preferences.data?.alertsEnabled || alerts.data?.items.some(({ active }) => active))
      await notifications.requestPermission();
  };
}

/** Requests the notification permission on a phone whose user has switched alerts on from another device. */
export function usePermissionPrompt(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline) void dispatch(requestPermissionForActiveAlerts());
  }, [isForeground, isOnline, dispatch]);
}
