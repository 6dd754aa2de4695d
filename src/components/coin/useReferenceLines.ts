import { useTranslation } from 'react-i18next';
import type { ReferenceLine } from '../../domain/chart/referenceLines';
import { useFormatters } from '../../i18n/useFormatters';
import { useActiveAlerts } from '../../store/alerts/useActiveAlerts';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useOpenPosition } from '../trading/useOpenPosition';

/** The user's mock entry price and active alert targets in this coin, in the display currency. */
export function useReferenceLines(coinId: string): ReferenceLine[] {
  const { t } = useTranslation();
  const { formatConvertedPrice } = useFormatters();
  const { currentRate } = useCurrencyConverter();
  const position = useOpenPosition(coinId);
  const alertLines = useActiveAlerts(coinId).map(({ target }): ReferenceLine => ({
    value: Number(target) * currentRate,
    label: t('coin.chart.alertLine', { price: formatConvertedPrice(target) }),
    color: 'orange',
  }));
  if (!position) return alertLines;
  const label = t('coin.chart.entryLine', { price: formatConvertedPrice(position.entryPrice) });
  return [{ value: Number(position.entryPrice) * currentRate, label, color: 'blue' }, ...alertLines];
}
