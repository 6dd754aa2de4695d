import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { ReferenceLine } from '../../domain/chart/referenceLines';
import { useFormatters } from '../../i18n/useFormatters';
import { useActiveAlerts } from '../../store/alerts/useActiveAlerts';
import { selectConverterOf } from '../../store/currency/selectors';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { EXIT_LEVELS } from '../trading/plan/usePlanLines';
import { useOpenPosition } from '../trading/useOpenPosition';

/** The entry, stop and target of the user's mock position in this coin, and active alerts, in the display currency. */
export function useReferenceLines(coinId: string): ReferenceLine[] {
  const { t } = useTranslation();
  const { formatConvertedPrice, formatExactCurrencyPrice } = useFormatters();
  const { currentRate } = useCurrencyConverter();
  const position = useOpenPosition(coinId);
  const alerts = useActiveAlerts(coinId);
  const alertRates = useAppSelector(
    (state) => alerts.map(({ currency }) => selectConverterOf(state, currency)?.currentRate),
    shallowEqual,
  );

  const alertLines = alerts.flatMap(({ target, currency }, index): ReferenceLine[] => {
    const alertRate = alertRates[index];
    if (!alertRate) return [];
    const label = t('coin.chart.alertLine', { price: formatExactCurrencyPrice(target, currency) });
    return [{ value: (Number(target) / alertRate) * currentRate, label, color: 'orange' }];
  });
  if (!position) return alertLines;

  const exitLines = EXIT_LEVELS.flatMap(({ level, name, color }): ReferenceLine[] => {
    const priceUsd = position[level];
    const label = t(`trading.plan.line.${name}`, { price: formatConvertedPrice(priceUsd) });
    return priceUsd === null ? [] : [{ value: Number(priceUsd) * currentRate, label, color }];
  });
  const label = t('trading.position.entryLine', { price: formatConvertedPrice(position.entryPrice) });
  return [
    { value: Number(position.entryPrice) * currentRate, label, color: 'blue' },
    ...exitLines,
    ...alertLines,
  ];
}
