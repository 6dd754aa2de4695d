import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/alerts/PermissionBanner';
import {
  AppText,
  Card,
  ListRow,
  QueryPlaceholder,
  ScreenContainer,
  ScreenScroll,
  SkeletonRows,
  StackHeader,
  StaleQueryBanner,
} from '../../components/common';
import { DailyReminderCard } from '../../components/settings/DailyReminderCard';
import { SwitchRow } from '../../components/settings/SwitchRow';
import type { RootScreenProps } from '../../routes/routes';
import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../store/api/alertsApi';
import { useGetNewsPreferencesQuery, useUpdateNewsPreferencesMutation } from '../../store/api/newsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dailyReminderChanged } from '../../store/progress/dailyReminderSlice';
import { useNotificationToggle } from '../alerts/useNotificationToggle';

export function NotificationSettingsScreen({ navigation }: RootScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector((state) => state.dailyReminder);
  const preferences = useGetNotificationPreferencesQuery();
  const newsPreferences = useGetNewsPreferencesQuery();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const [updateNewsPreferences] = useUpdateNewsPreferencesMutation();
  const { permissionState, sendToggle } = useNotificationToggle();
  const hasEnabledCategory = [
    preferences.data?.priceAlerts,
    preferences.data?.orderFills,
    newsPreferences.data?.alertsEnabled,
    reminder.isEnabled,
  ].some(Boolean);

  async function toggleReminder(isEnabled: boolean) {
    // Nothing is scheduled without the permission, so it is requested first.
    if (isEnabled) await permissionState.requestPermissionOnce();
    dispatch(dailyReminderChanged({ isEnabled }));
  }

  return (
    <ScreenContainer testID="notification-settings-screen">
      <StackHeader title={t('settings.notifications')} />
      <ScreenScroll>
        <PermissionBanner {...permissionState} hasActiveAlerts={hasEnabledCategory} />
        {preferences.data && newsPreferences.data ? (
          <>
            <StaleQueryBanner subject="data" query={preferences} />
            <Card variant="list">
              <SwitchRow
                icon={BellRing}
                title={t('alerts.price.title')}
                subtitle={t('settings.push.priceAlerts')}
                value={preferences.data.priceAlerts}
                onValueChange={(priceAlerts) =>
                  void sendToggle(priceAlerts, () => updatePreferences({ priceAlerts }))
                }
              />
              <SwitchRow
                icon={ArrowRightLeft}
                title={t('settings.push.orderFillsTitle')}
                subtitle={t('settings.push.orderFills')}
                value={preferences.data.orderFills}
                onValueChange={(orderFills) =>
                  void sendToggle(orderFills, () => updatePreferences({ orderFills }))
                }
              />
              <SwitchRow
                icon={Zap}
                title={t('alerts.news.title')}
                subtitle={t('alerts.news.limit')}
                value={newsPreferences.data.alertsEnabled}
                onValueChange={(alertsEnabled) =>
                  void sendToggle(alertsEnabled, () => updateNewsPreferences({ alertsEnabled }))
                }
                hasDivider={false}
              />
            </Card>
            <AppText variant="bodySmall" color="textTertiary">
              {t('settings.push.note')}
            </AppText>
          </>
        ) : (
          <QueryPlaceholder
            query={{
              error: preferences.error ?? newsPreferences.error,
              isFetching: preferences.isFetching || newsPreferences.isFetching,
              refetch: () => Promise.all([preferences.refetch(), newsPreferences.refetch()]),
            }}
            skeleton={
              <Card variant="list">
                <SkeletonRows rowCount={3} shape="switch" />
              </Card>
            }
          />
        )}
        <DailyReminderCard
          {...reminder}
          onToggle={(isEnabled) => void toggleReminder(isEnabled)}
          onTimeChange={(timeOfDay) => dispatch(dailyReminderChanged({ timeOfDay }))}
        />
        <Card variant="list">
          <ListRow
            title={t('settings.push.manageAlerts')}
            hasChevron
            hasDivider={false}
            onPress={() => navigation.navigate('Alerts')}
          />
        </Card>
      </ScreenScroll>
    </ScreenContainer>
  );
}
