import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import type { PriceAlert } from '../../api/generated';
import { calculateDistancePct, isPastTarget } from '../../domain/alertTargets';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCoinStale } from '../../store/market';
import { ListRow, Switch } from '../common';
import { CoinIcon } from '../markets/CoinIcon';
import { useAlertPrice } from './useAlertPrice';
import { useAlertTitle } from './useAlertTitle';

type AlertListItemProps = {
  alert: PriceAlert;
  onPress: () => void;
  /** Adds a switch in place of the chevron. */
  onToggle?: (active: boolean) => void;
  hasDivider?: boolean;
};

export function AlertListItem({ alert, onPress, onToggle, hasDivider }: AlertListItemProps) {
  const { t } = useTranslation();
  const { formatPercent, formatTime, formatDateTime } = useFormatters();
  const currentPrice = useAlertPrice(alert.coinId, alert.currency, alert.target);
  const isStale = useIsCoinStale(alert.coinId);
  const title = useAlertTitle(alert);

  function describeStatus(): string | undefined {
    if (!alert.active && alert.firedAt) {
      return isToday(alert.firedAt)
        ? t('alerts.status.firedToday', { time: formatTime(alert.firedAt) })
        : t('alerts.status.fired', { time: formatDateTime(alert.firedAt) });
    }
    if (!currentPrice) return undefined;
    const price = currentPrice.text;
    if (isStale) return t('alerts.status.stale', { price });
    if (!alert.active) return t('alerts.status.off', { price });
    if (isPastTarget(alert, currentPrice.value)) return t('alerts.status.pastTarget', { price });
    const distance = formatPercent(calculateDistancePct(alert.target, currentPrice.value), 1);
    return t('alerts.status.approaching', { price, distance });
  }

  return (
    <ListRow
      leading={<CoinIcon coinId={alert.coinId} />}
      title={title}
      titleColor={alert.active ? 'textPrimary' : 'textSecondary'}
      subtitle={describeStatus()}
      onPress={onPress}
      hasDivider={hasDivider}
      hasChevron={!onToggle}
      // With the key, a recycled row does not animate its switch from the previous alert's value.
      trailing={
        onToggle && (
          <Switch key={alert.id} value={alert.active} onValueChange={onToggle} accessibilityLabel={title} />
        )
      }
    />
  );
}
