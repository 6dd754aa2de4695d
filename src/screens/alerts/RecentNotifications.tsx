import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListNotificationsQuery, useMarkNotificationsReadMutation } from '../../api/alertsApi';
import { NotificationListItem } from '../../components/alerts/NotificationListItem';
import { SectionHeader } from '../../components/common';
import { getTargetUrl } from '../../store/alerts/notificationTargets';
import { pendingUrlChanged } from '../../store/deviceSlice';
import { useAppDispatch, useIsForeground, useServerClock } from '../../store/hooks';

/** The latest page of notifications. Showing it marks them as read. */
export function RecentNotifications() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getServerTimeMs = useServerClock();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data: page } = useListNotificationsQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const newestUnreadId = page?.unreadCount ? page.items[0]?.id : undefined;

  useEffect(() => {
    if (isFocused && isForeground && newestUnreadId) void markNotificationsRead(newestUnreadId);
  }, [isFocused, isForeground, newestUnreadId, markNotificationsRead]);

  if (!page?.items.length) return null;
  return (
    <>
      <SectionHeader title={t('alerts.recent.title')} />
      <View>
        {page.items.map((notification) => (
          <NotificationListItem
            key={notification.id}
            notification={notification}
            nowMs={getServerTimeMs()}
            onPress={() => dispatch(pendingUrlChanged(getTargetUrl(notification.target)))}
          />
        ))}
      </View>
    </>
  );
}
