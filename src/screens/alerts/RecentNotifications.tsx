import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListNotificationsInfiniteQuery, useMarkNotificationsReadMutation } from '../../api/alertsApi';
import { usePagedList } from '../../api/usePagedList';
import { NotificationListItem } from '../../components/alerts/NotificationListItem';
import { PageStatus, SectionHeader, TextButton } from '../../components/common';
import { getTargetUrl } from '../../store/alerts/notificationTargets';
import { pendingUrlChanged } from '../../store/deviceSlice';
import { useAppDispatch, useIsForeground } from '../../store/hooks';
import { useServerMinute } from '../../store/useServerMinute';

/** The user's notifications, newest first. Showing them marks them as read. */
export function RecentNotifications() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useServerMinute();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const query = useListNotificationsInfiniteQuery();
  const list = usePagedList(query);
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const newestUnreadId = query.data?.pages[0]?.unreadCount ? list.items?.[0]?.id : undefined;

  useEffect(() => {
    if (isFocused && isForeground && newestUnreadId) void markNotificationsRead(newestUnreadId);
  }, [isFocused, isForeground, newestUnreadId, markNotificationsRead]);

  if (!list.items?.length) return null;
  return (
    <>
      <SectionHeader title={t('alerts.recent.title')} />
      <View>
        {list.items.map((notification) => (
          <NotificationListItem
            key={notification.id}
            notification={notification}
            nowMs={nowMs}
            onPress={() => dispatch(pendingUrlChanged(getTargetUrl(notification.target)))}
          />
        ))}
        <PageStatus list={list} />
        {query.hasNextPage && !list.isLoadingPage && !list.pageError && (
          <TextButton label={t('alerts.recent.showEarlier')} onPress={list.loadNextPage} />
        )}
      </View>
    </>
  );
}
