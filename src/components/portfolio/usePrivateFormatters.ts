import { useMemo } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import type { OptionalNumeric } from '../../i18n/digits';
import { useAppSelector } from '../../store/hooks';

const HIDDEN_AMOUNT = '••••';

/** Formatters for figures that reveal how much the user owns. Prices and percentages are never hidden. */
export function usePrivateFormatters() {
  const formatters = useFormatters();
  const areAmountsHidden = useAppSelector((state) => state.portfolioDisplay.areAmountsHidden);

  return useMemo(() => {
    const maskFormatter = <Formatter>(formatter: Formatter) =>
      areAmountsHidden ? () => HIDDEN_AMOUNT : formatter;
    const formatSignedCurrencyAmount = maskFormatter(formatters.formatSignedCurrencyAmount);
    return {
      formatSignedCurrencyAmount,
      formatCurrencyAmount: maskFormatter(formatters.formatCurrencyAmount),
      formatCompactCurrency: maskFormatter(formatters.formatCompactCurrency),
      formatQuantity: maskFormatter(formatters.formatQuantity),
      /** `+€4,701.31 (+35.79%)` */
      formatGain: (amount: OptionalNumeric, percent: number | null) =>
        `${formatSignedCurrencyAmount(amount)} (${formatters.formatSignedPercent(percent)})`,
    };
  }, [areAmountsHidden, formatters]);
}
