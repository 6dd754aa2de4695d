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

export type Figure = {
  name: FigureName;
  value: string;
  /** Whether `value` is an amount in USDT. */
  isAmount?: boolean;
  color?: ColorName;
  trade?: ExtremeTrade | null;
};

/** Larger amounts drop their decimals, so that three fit in a row. */
const MIN_WHOLE_AMOUNT_USDT = 1000;

export function useFigures(statistics: TradeStatistics): Figure[] {
  const { formatNumber, formatPercent, formatSignedNumber, formatSignedPercent } = useFormatters();
  const { expectancyUsdt, netPnlUsdt, maxDrawdownPct, bestTrade, worstTrade } = statistics;
  const describeAmount = (amountUsdt: string | null | undefined) => ({
    value: formatSignedNumber(amountUsdt, Math.abs(Number(amountUsdt)) >= MIN_WHOLE_AMOUNT_USDT ? 0 : 2),
    isAmount: typeof amountUsdt === 'string',
  });

  return [
    { name: 'expectancy', ...describeAmount(expectancyUsdt), color: getChangeColor(expectancyUsdt) },
    { name: 'winRate', value: formatPercent(statistics.winRatePct, 0) },
    { name: 'profitFactor', value: formatNumber(statistics.profitFactor, 2) },
    { name: 'averageWin', ...describeAmount(statistics.averageWinUsdt) },
    { name: 'averageLoss', ...describeAmount(statistics.averageLossUsdt) },
    { name: 'maxDrawdown', value: formatSignedPercent(maxDrawdownPct && -maxDrawdownPct, 1) },
    { name: 'bestTrade', ...describeAmount(bestTrade?.pnlUsdt), trade: bestTrade },
    { name: 'worstTrade', ...describeAmount(worstTrade?.pnlUsdt), trade: worstTrade },
    { name: 'netResult', ...describeAmount(netPnlUsdt), color: getChangeColor(netPnlUsdt) },
  ];
}
