import { isSameDay } from 'date-fns/isSameDay';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline, useServerClock } from '../../store/hooks';
import { Banner } from './Banner';

export type StaleBannerProps = {
  subject: 'prices' | 'news' | 'data';
  /** Why the content is stale although the phone is online; null when it is fresh. */
  onlineReason: 'updating' | 'delayed' | 'failed' | null;
  /** Epoch milliseconds or an ISO timestamp. */
  updatedAt: number | string;
  onRetry: () => unknown;
  style?: StyleProp<ViewStyle>;
};

/** The first element under a screen's header. Renders nothing while the phone is online and the content is fresh. */
export function StaleBanner({ subject, onlineReason, updatedAt, onRetry, style }: StaleBannerProps) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const getServerTimeMs = useServerClock();
  const reason = useIsOnline() ? onlineReason : 'offline';
  if (reason === null) return null;

  const time = isSameDay(updatedAt, getServerTimeMs()) ? formatTime(updatedAt) : formatDateTime(updatedAt);
  return (
    <Banner
      icon={reason === 'offline' ? WifiOff : ClockAlert}
      title={t(`common.stale.title.${subject}`)}
      message={t(`common.stale.reason.${reason}`, { time })}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
      style={style}
      testID={`stale-${subject}-banner`}
    />
  );
}
