import { useTranslation } from 'react-i18next';
import type { PriceAlert } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';

/** "BTC above $70,000.00"; empty without an alert. */
export function useAlertTitle(alert: PriceAlert | undefined): string {
  const { t } = useTranslation();
  const { formatExactCurrencyPrice } = useFormatters();
  const coin = useCoin(alert?.coinId ?? '');
  if (!alert) return '';
  return t(`alerts.condition.${alert.direction}`, {
    symbol: coin?.symbol ?? alert.coinId,
    price: formatExactCurrencyPrice(alert.target, alert.currency),
  });
}
