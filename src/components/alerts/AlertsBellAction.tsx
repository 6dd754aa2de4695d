import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useListNotificationsInfiniteQuery } from '../../store/api/alertsApi';
import { useCurrentUser } from '../../store/hooks';
import { HeaderAction } from '../common';

export function AlertsBellAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasUnread } = useListNotificationsInfiniteQuery(undefined, {
    skip: !useCurrentUser(),
    selectFromResult: ({ data }) => ({ hasUnread: (data?.pages[0]?.unreadCount ?? 0) > 0 }),
  });
  return (
    <HeaderAction
      icon={Bell}
      hasDot={hasUnread}
      accessibilityLabel={hasUnread ? t('alerts.bellUnread') : t('alerts.title')}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
