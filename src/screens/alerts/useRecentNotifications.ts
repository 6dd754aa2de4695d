import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../store/api/alertsApi';
import { usePagedList } from '../../store/api/usePagedList';
import { useIsForeground } from '../../store/hooks';

/** The user's notifications, newest first. They are marked as read while the calling screen is in view. */
export function useRecentNotifications() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const query = useListNotificationsInfiniteQuery();
  const list = usePagedList(query);
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const newestUnreadId = query.data?.pages[0]?.unreadCount ? list.items?.[0]?.id : undefined;

  useEffect(() => {
    if (isFocused && isForeground && newestUnreadId) void markNotificationsRead(newestUnreadId);
  }, [isFocused, isForeground, newestUnreadId, markNotificationsRead]);

  return { ...list, hasNextPage: query.hasNextPage };
}
