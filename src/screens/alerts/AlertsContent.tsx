import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceAlert } from '../../api/generated';
import { useListAlertsQuery, useUpdateAlertMutation } from '../../store/api/alertsApi';
import { useGetNewsPreferencesQuery, useUpdateNewsPreferencesMutation } from '../../store/api/newsApi';
import { BreakingNewsCard } from '../../components/alerts/BreakingNewsCard';
import { PermissionBanner } from '../../components/alerts/PermissionBanner';
import {
  Button,
  QueryPlaceholder,
  ScreenScroll,
  Skeleton,
  SkeletonRows,
  StickyFooter,
} from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { useLiveQuotes } from '../../store/market';
import { sizes } from '../../theme';
import { AlertList } from './AlertList';
import { useNotificationToggle } from './useNotificationToggle';

export function AlertsContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshQuotes = useLiveQuotes();
  const alerts = useListAlertsQuery();
  const newsPreferences = useGetNewsPreferencesQuery();
  const [updateAlert] = useUpdateAlertMutation();
  const [updateNewsPreferences] = useUpdateNewsPreferencesMutation();
  const { permissionState, sendToggle } = useNotificationToggle();
  const toggleAlert = useCallback(
    ({ id }: PriceAlert, active: boolean) => void sendToggle(active, () => updateAlert({ id, active })),
    [sendToggle, updateAlert],
  );
  const refreshAll = () => Promise.all([alerts.refetch(), newsPreferences.refetch(), refreshQuotes()]);

  if (!alerts.data || !newsPreferences.data) {
    const isFetching = alerts.isFetching || newsPreferences.isFetching;
    const error = alerts.error ?? newsPreferences.error;
    return (
      <ScreenScroll>
        <QueryPlaceholder
          query={{ error, isFetching, refetch: refreshAll }}
          skeleton={
            <>
              <Skeleton height={sizes.listRow} />
              <SkeletonRows rowCount={4} shape="switch" />
            </>
          }
        />
      </ScreenScroll>
    );
  }

  const isNewsEnabled = newsPreferences.data.alertsEnabled;
  const header = (
    <>
      <StalePricesBanner />
      <PermissionBanner
        {...permissionState}
        hasActiveAlerts={isNewsEnabled || alerts.data.items.some(({ active }) => active)}
      />
      <BreakingNewsCard
        isEnabled={isNewsEnabled}
        onToggle={(alertsEnabled) =>
          void sendToggle(alertsEnabled, () => updateNewsPreferences({ alertsEnabled }))
        }
      />
    </>
  );
  return (
    <>
      <AlertList alertList={alerts.data} header={header} onToggle={toggleAlert} onRefresh={refreshAll} />
      <StickyFooter>
        <Button
          icon={Plus}
          label={t('alerts.form.newTitle')}
          onPress={() => navigation.navigate('AlertForm')}
        />
      </StickyFooter>
    </>
  );
}
