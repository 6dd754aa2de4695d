import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PriceAlert, PriceAlertList, RecentNotification } from '../../api/generated';
import { AlertListItem } from '../../components/alerts/AlertListItem';
import { NotificationListItem } from '../../components/alerts/NotificationListItem';
import {
  AppText,
  EmptyNotice,
  PageStatus,
  PullToRefresh,
  RecyclingList,
  SectionHeader,
  TextButton,
} from '../../components/common';
import { getTargetUrl } from '../../store/alerts/notificationTargets';
import { pendingUrlChanged } from '../../store/deviceSlice';
import { useAppDispatch } from '../../store/hooks';
import { useServerMinute } from '../../store/useServerMinute';
import { spacing } from '../../theme';
import { useRecentNotifications } from './useRecentNotifications';

type Row =
  | { type: 'alert'; key: string; alert: PriceAlert }
  | { type: 'notificationHeading'; key: string }
  | { type: 'notification'; key: string; notification: RecentNotification };

function createRows(alerts: PriceAlert[], notifications: RecentNotification[] = []): Row[] {
  const alertRows = alerts.map((alert): Row => ({ type: 'alert', key: alert.id, alert }));
  if (notifications.length === 0) return alertRows;
  return [
    ...alertRows,
    { type: 'notificationHeading', key: 'notificationHeading' },
    ...notifications.map((notification): Row => ({
      type: 'notification',
      key: String(notification.id),
      notification,
    })),
  ];
}

type AlertListProps = {
  alertList: PriceAlertList;
  /** Scrolls with the list, above the price alerts. */
  header: ReactNode;
  onToggle: (alert: PriceAlert, active: boolean) => void;
  onRefresh: () => unknown;
};

/** Memoized, because the list renders again for each of the screen's requests and for each switch. */
const AlertRow = memo(function AlertRow({
  alert,
  onToggle,
}: { alert: PriceAlert } & Pick<AlertListProps, 'onToggle'>) {
  const navigation = useNavigation();
  return (
    <AlertListItem
      alert={alert}
      onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
      onToggle={(active) => onToggle(alert, active)}
    />
  );
});

/** The price alerts, followed by the recent notifications. */
export function AlertList({
  alertList: { items: alerts, maxActiveCount },
  header,
  onToggle,
  onRefresh,
}: AlertListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useServerMinute();
  const notifications = useRecentNotifications();
  const activeCount = alerts.filter(({ active }) => active).length;

  function renderRow(row: Row) {
    switch (row.type) {
      case 'alert':
        return <AlertRow alert={row.alert} onToggle={onToggle} />;
      case 'notificationHeading':
        return (
          <View style={styles.heading}>
            <SectionHeader title={t('alerts.recent.title')} />
          </View>
        );
      case 'notification':
        return (
          <NotificationListItem
            notification={row.notification}
            nowMs={nowMs}
            onPress={() => dispatch(pendingUrlChanged(getTargetUrl(row.notification.target)))}
          />
        );
    }
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      <SectionHeader
        title={t('alerts.price.title')}
        caption={t('alerts.price.activeCount', { active: activeCount, max: maxActiveCount })}
      />
      {alerts.length === 0 && (
        <EmptyNotice
          isCompact
          icon={BellPlus}
          title={t('alerts.price.emptyTitle')}
          message={t('alerts.price.emptyMessage')}
        />
      )}
    </View>
  );
  const listFooter = (
    <>
      {notifications.items && <PageStatus list={notifications} />}
      {notifications.hasNextPage && !notifications.isLoadingPage && !notifications.pageError && (
        <TextButton label={t('alerts.recent.showEarlier')} onPress={notifications.loadNextPage} />
      )}
      <AppText variant="bodySmall" color="textTertiary" style={styles.note}>
        {t('alerts.deliveryLimit')}
      </AppText>
    </>
  );

  return (
    <RecyclingList
      data={createRows(alerts, notifications.items)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      refreshControl={
        <PullToRefresh onRefresh={() => Promise.all([onRefresh(), notifications.refreshList()])} />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  // The bottom padding offsets the negative margin of a SectionHeader.
  header: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { paddingVertical: spacing.md },
  note: { paddingVertical: spacing.lg },
});
