import { sum } from 'simple-statistics';
import { Big } from '../../../decimal.js';
import type { ResultGroup } from './statisticsRepository.js';

const sumDecimals = (decimals: string[]) =>
  decimals.reduce((total, decimal) => total.plus(decimal), Big('0'));

const calculateMean = (total: Big, count: number) => (count > 0 ? total.div(String(count)).toFixed(2) : null);

/** A trade with a P/L of 0 counts as a trade, and as neither a win nor a loss. */
export function summarizeResults(groups: ResultGroup[]) {
  const selectGroups = (dimension: ResultGroup['dimension']) =>
    groups.filter((group) => group.dimension === dimension);
  const byExitReason = selectGroups('exitReason');
  const tradeCount = sum(byExitReason.map((group) => group.tradeCount));
  const winCount = sum(byExitReason.map((group) => group.winCount));
  const lossCount = sum(byExitReason.map((group) => group.lossCount));
  const netPnlUsdt = sumDecimals(byExitReason.map((group) => group.netPnlUsdt));
  const grossWinUsdt = sumDecimals(byExitReason.map((group) => group.grossWinUsdt));
  const grossLossUsdt = netPnlUsdt.minus(grossWinUsdt);
  return {
    tradeCount,
    winCount,
    lossCount,
    netPnlUsdt: netPnlUsdt.toFixed(),
    expectancyUsdt: calculateMean(netPnlUsdt, tradeCount),
    winRatePct: tradeCount > 0 ? (100 * winCount) / tradeCount : null,
    profitFactor: lossCount > 0 ? Number(grossWinUsdt.div(grossLossUsdt.abs()).toFixed(4)) : null,
    averageWinUsdt: calculateMean(grossWinUsdt, winCount),
    averageLossUsdt: calculateMean(grossLossUsdt, lossCount),
    bySetupTag: selectGroups('setupTag'),
    byCoin: selectGroups('coinId'),
    byExitReason: byExitReason.map((group) => ({ ...group, exitReason: group.exitReason ?? 'manual' })),
  };
}
