import { calculateReturnPct } from '../../domain/trading/valuation';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { useFormatters } from '../../i18n/useFormatters';

/** The returned function gives `+661.88 (+4.80%)`. */
export function usePnlFormatter(): (pnlUsdt: string | null | undefined, costUsdt: string) => string {
  const { formatSignedNumber, formatSignedPercent } = useFormatters();
  return (pnlUsdt, costUsdt) =>
    pnlUsdt
      ? `${formatSignedNumber(pnlUsdt)} (${formatSignedPercent(calculateReturnPct(pnlUsdt, costUsdt))})`
      : MISSING_VALUE;
}
