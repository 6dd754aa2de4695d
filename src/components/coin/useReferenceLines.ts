import { useTranslation } from 'react-i18next';
import type { ReferenceLine } from '../../domain/chart/referenceLines';
import { useFormatters } from '../../i18n/useFormatters';
import { useActiveAlerts } from '../../store/alerts/useActiveAlerts';
import { useOpenPosition } from '../trading/useOpenPosition';

/** The user's mock entry price and active alert targets in this coin. */
export function useReferenceLines(coinId: string): ReferenceLine[] {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const position = useOpenPosition(coinId);
  const alertLines = useActiveAlerts(coinId).map(({ target }): ReferenceLine => ({
    value: Number(target),
    label: t('coin.chart.alertLine', { price: formatUsdPrice(target) }),
    color: 'orange',
  }));
  if (!position) return alertLines;
  const label = t('trading.position.entryLine', { price: formatUsdPrice(position.entryPrice) });
  return [{ value: Number(position.entryPrice), label, color: 'blue' }, ...alertLines];
}
