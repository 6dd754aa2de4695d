import { max, median, sum } from 'simple-statistics';
import type { AnalyzedTrade, BaselineCode, Finding } from '../tradeAnalyzer.js';
import {
  calculateBitcoinPnlUsdt,
  calculateProfitCapture,
  getHoldMs,
  getMaxEquitySharePct,
  getMedianHoldMs,
  getTradeIds,
  sumCostUsdt,
  summarizeFlaggedTrades,
  sumPnlUsdt,
  toPercent,
} from '../tradeMetrics.js';

type BaselineResult = Omit<Finding, 'code'>;

/** A measure that needs only one trade. Its finding always links to at least one. */
type BaselineRule = (trades: AnalyzedTrade[]) => BaselineResult | null;

/** Differences that round to 0.0% are reported as level. */
const LEVEL_MARGIN_PCT = 0.05;

/** Null when the feed had no Bitcoin price for any of the trades. */
const evaluateBenchmarkReturn: BaselineRule = (trades) => {
  const comparisons = trades.flatMap((trade) => {
    const bitcoinPnlUsdt = calculateBitcoinPnlUsdt(trade);
    return bitcoinPnlUsdt === null ? [] : [{ trade, bitcoinPnlUsdt }];
  });
  if (comparisons.length === 0) return null;

  const comparedTrades = comparisons.map(({ trade }) => trade);
  const costUsdt = sumCostUsdt(comparedTrades);
  const totalPnlUsdt = sumPnlUsdt(comparedTrades);
  const totalBitcoinPnlUsdt = sum(comparisons.map(({ bitcoinPnlUsdt }) => bitcoinPnlUsdt));
  const returnPct = toPercent(totalPnlUsdt, costUsdt);
  const bitcoinReturnPct = toPercent(totalBitcoinPnlUsdt, costUsdt);
  const parameters = { returnPct, bitcoinReturnPct };

  if (returnPct - bitcoinReturnPct <= -LEVEL_MARGIN_PCT) {
    const trailing = comparisons.filter(({ trade, bitcoinPnlUsdt }) => trade.pnlUsdt < bitcoinPnlUsdt);
    return {
      evidenceKey: 'behindBitcoin',
      parameters,
      tradeIds: trailing.map(({ trade }) => trade.id),
      impactUsdt: totalBitcoinPnlUsdt - totalPnlUsdt,
    };
  }
  const evidenceKey = returnPct - bitcoinReturnPct < LEVEL_MARGIN_PCT ? 'levelWithBitcoin' : 'aheadOfBitcoin';
  return { evidenceKey, parameters, tradeIds: getTradeIds(comparedTrades), impactUsdt: 0 };
};

const evaluatePositionSize: BaselineRule = (trades) => {
  const sharesPct = trades.map(getMaxEquitySharePct);
  const maxSharePct = max(sharesPct);
  return {
    evidenceKey: 'positionSize',
    parameters: { count: trades.length, medianSharePct: median(sharesPct), maxSharePct },
    ...summarizeFlaggedTrades(trades.filter((trade) => getMaxEquitySharePct(trade) === maxSharePct)),
  };
};

const evaluateHoldingTime: BaselineRule = (trades) => {
  const maxHoldMs = max(trades.map(getHoldMs));
  return {
    evidenceKey: 'holdingTime',
    parameters: { count: trades.length, medianHoldMs: getMedianHoldMs(trades), maxHoldMs },
    ...summarizeFlaggedTrades(trades.filter((trade) => getHoldMs(trade) === maxHoldMs)),
  };
};

const evaluateExitEfficiency: BaselineRule = (trades): BaselineResult => {
  if (trades.every((trade) => trade.maxFavorableExcursionUsdt <= 0)) {
    return {
      evidenceKey: 'neverInProfit',
      parameters: { netPnlUsdt: sumPnlUsdt(trades) },
      tradeIds: getTradeIds(trades),
      impactUsdt: 0,
    };
  }
  const { peakGainUsdt, uncapturedGainUsdt } = calculateProfitCapture(trades);
  return {
    evidenceKey: 'peakGain',
    parameters: { peakGainUsdt, netPnlUsdt: sumPnlUsdt(trades) },
    tradeIds: getTradeIds(trades),
    impactUsdt: uncapturedGainUsdt,
  };
};

export const BASELINE_RULES: Record<BaselineCode, BaselineRule> = {
  benchmark_return: evaluateBenchmarkReturn,
  position_size: evaluatePositionSize,
  exit_efficiency: evaluateExitEfficiency,
  holding_time: evaluateHoldingTime,
};
