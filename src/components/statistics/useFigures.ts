import type { ExtremeTrade, TradeStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import type { ColorName } from '../../theme';
import { getChangeColor } from '../common';

type FigureName =
  | 'expectancy'
  | 'winRate'
  | 'profitFactor'
  | 'averageWin'
  | 'averageLoss'
  | 'maxDrawdown'
  | 'bestTrade'
  | 'worstTrade'
  | 'netResult';

export type Figure = { name: FigureName; value: string; color?: ColorName; trade?: ExtremeTrade | null };

/** Larger amounts drop their decimals, so that three fit in a row. */
const MIN_WHOLE_AMOUNT_USDT = 1000;

export function useFigures(statistics: TradeStatistics): Figure[] {
  const { formatNumber, formatPercent, formatSignedNumber, formatSignedPercent } = useFormatters();
  const { expectancyUsdt, netPnlUsdt, maxDrawdownPct, bestTrade, worstTrade } = statistics;
  const formatAmount = (amountUsdt: string | null | undefined) =>
    formatSignedNumber(amountUsdt, Math.abs(Number(amountUsdt)) >= MIN_WHOLE_AMOUNT_USDT ? 0 : 2);

  return [
    { name: 'expectancy', value: formatAmount(expectancyUsdt), color: getChangeColor(expectancyUsdt) },
    { name: 'winRate', value: formatPercent(statistics.winRatePct, 0) },
    { name: 'profitFactor', value: formatNumber(statistics.profitFactor, 2) },
    { name: 'averageWin', value: formatAmount(statistics.averageWinUsdt) },
    { name: 'averageLoss', value: formatAmount(statistics.averageLossUsdt) },
    { name: 'maxDrawdown', value: formatSignedPercent(maxDrawdownPct && -maxDrawdownPct, 1) },
    { name: 'bestTrade', value: formatAmount(bestTrade?.pnlUsdt), trade: bestTrade },
    { name: 'worstTrade', value: formatAmount(worstTrade?.pnlUsdt), trade: worstTrade },
    { name: 'netResult', value: formatAmount(netPnlUsdt), color: getChangeColor(netPnlUsdt) },
  ];
}
