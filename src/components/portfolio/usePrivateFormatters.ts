import { useMemo } from 'react';
import type { OptionalNumeric } from '../../i18n/digits';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';

const HIDDEN_AMOUNT = '••••';

/** Formatters for figures that reveal how much the user owns. Prices and percentages are never hidden. */
export function usePrivateFormatters() {
  const formatters = useFormatters();
  const areAmountsHidden = useAppSelector((state) => state.portfolioDisplay.areAmountsHidden);

  return useMemo(() => {
    const maskAmount = (text: string) => (areAmountsHidden ? HIDDEN_AMOUNT : text);
    const formatSignedUsdAmount = (value: OptionalNumeric) =>
      maskAmount(formatters.formatSignedUsdAmount(value));
    return {
      formatSignedUsdAmount,
      formatUsdAmount: (value: OptionalNumeric) => maskAmount(formatters.formatUsdAmount(value)),
      formatCompactUsd: (value: OptionalNumeric) => maskAmount(formatters.formatCompactUsd(value)),
      formatQuantity: (value: OptionalNumeric, symbol?: string) =>
        maskAmount(formatters.formatQuantity(value, symbol)),
      /** `+$4,701.31 (+35.79%)` */
      formatPnl: ({ pnlUsd, pnlPct }: { pnlUsd: OptionalNumeric; pnlPct: number | null }) =>
        `${formatSignedUsdAmount(pnlUsd)} (${formatters.formatSignedPercent(pnlPct)})`,
    };
  }, [areAmountsHidden, formatters]);
}
