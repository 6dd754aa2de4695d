import type { AnalyzedTrade, GroupResult, TradeAnalysis } from './tradeAnalyzer.js';
import { sumCostUsdt, sumPnlUsdt, toPercent } from './tradeMetrics.js';

const MIN_GROUP_TRADE_COUNT = 3;

function summarizeGroup(trades: AnalyzedTrade[]): GroupResult {
  const netPnlUsdt = sumPnlUsdt(trades);
  return { tradeCount: trades.length, netPnlUsdt, returnPct: toPercent(netPnlUsdt, sumCostUsdt(trades)) };
}

export function comparePlans(trades: AnalyzedTrade[]): TradeAnalysis['planComparison'] {
  const planned = trades.filter((trade) => trade.hasStop);
  const unplanned = trades.filter((trade) => !trade.hasStop);
  if (Math.min(planned.length, unplanned.length) < MIN_GROUP_TRADE_COUNT) return null;
  return { planned: summarizeGroup(planned), unplanned: summarizeGroup(unplanned) };
}

export function compareSetups(trades: AnalyzedTrade[]): TradeAnalysis['setupComparison'] {
  const setupTags = new Set(trades.flatMap((trade) => trade.setupTag ?? []));
  const groups = [...setupTags]
    .map((setupTag) => ({
      setupTag,
      ...summarizeGroup(trades.filter((trade) => trade.setupTag === setupTag)),
    }))
    .filter((group) => group.tradeCount >= MIN_GROUP_TRADE_COUNT);
  return groups.length >= 2 ? groups.toSorted((first, second) => second.returnPct - first.returnPct) : [];
}
