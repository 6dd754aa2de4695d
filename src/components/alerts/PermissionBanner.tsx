import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import type { useNotificationPermission } from '../../store/alerts/useNotificationPermission';
import { Banner } from '../common';

type PermissionBannerProps = ReturnType<typeof useNotificationPermission> & {
  /** Alerts created on another phone are active here before this one has been asked for permission. */
  hasActiveAlerts: boolean;
};

export function PermissionBanner({
  permission,
  requestPermissionOnce,
  hasActiveAlerts,
}: PermissionBannerProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        message={t('alerts.permission.denied')}
        action={{
          label: t('alerts.permission.openSettings'),
          onPress: () => void links.openSystemSettings(),
        }}
      />
    );
  }
  if (permission !== 'undetermined' || !hasActiveAlerts) return null;
  return (
    <Banner
      icon={BellRing}
      message={t('alerts.permission.notAsked')}
      action={{ label: t('alerts.permission.allow'), onPress: () => void requestPermissionOnce() }}
    />
  );
}
