import { isSameDay } from 'date-fns/isSameDay';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector, useIsOnline, useServerClock } from '../../store/hooks';
import { refreshMarket, useIsQuoteStale, useQuotedAt } from '../../store/market';
import { Banner, showErrorToast } from '../common';

type StalePricesBannerProps = {
  /** Judges this coin's quote rather than the whole list's. */
  coinId?: string;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while the phone is online and prices are fresh. */
export function StalePricesBanner({ coinId, style }: StalePricesBannerProps) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isStale = useIsQuoteStale(coinId);
  const quotedAt = useQuotedAt(coinId);
  const isUpdating = useAppSelector(({ marketRefresh }) => marketRefresh.isPending && !marketRefresh.error);
  const getServerTimeMs = useServerClock();
  if (quotedAt === null || (isOnline && !isStale)) return null;

  async function retryRefresh() {
    const error = await dispatch(refreshMarket());
    if (error) showErrorToast(error, t);
  }

  const time = isSameDay(quotedAt, getServerTimeMs()) ? formatTime(quotedAt) : formatDateTime(quotedAt);
  const onlineReason = isUpdating ? 'updating' : 'delayed';
  return (
    <Banner
      icon={isOnline ? ClockAlert : WifiOff}
      title={t('markets.stale.title')}
      message={t(`markets.stale.${isOnline ? onlineReason : 'offline'}`, { time })}
      action={{ label: t('common.retry'), onPress: () => void retryRefresh() }}
      style={style}
      testID="stale-prices-banner"
    />
  );
}
