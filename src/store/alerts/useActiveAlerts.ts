import { useMemo } from 'react';
import { useListAlertsQuery } from '../api/alertsApi';
import type { PriceAlert } from '../../api/generated';
import { useCurrentUser } from '../hooks';

/** Empty for a guest and while loading. */
export function useActiveAlerts(coinId: string): PriceAlert[] {
  const { data } = useListAlertsQuery(undefined, { skip: !useCurrentUser() });
  return useMemo(
    () => data?.items.filter((alert) => alert.active && alert.coinId === coinId) ?? [],
    [data, coinId],
  );
}
