import { max, median, sum } from 'simple-statistics';
import type { Finding, AnalyzedTrade } from '../tradeAnalyzer.js';
import {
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
export type BaselineRule = (trades: AnalyzedTrade[]) => BaselineResult | null;

/** Differences that round to 0.0% are reported as level. */
const LEVEL_MARGIN_PCT = 0.05;

/** The P/L of putting each buy's amount into Bitcoin instead, until the trade's exit. */
function calculateBitcoinPnlUsdt({ buys, exitBitcoinPriceUsd }: AnalyzedTrade): number | null {
  if (exitBitcoinPriceUsd === null) return null;
  let pnlUsdt = 0;
  for (const { amountUsdt, bitcoinPriceUsd } of buys) {
    if (bitcoinPriceUsd === null) return null;
    pnlUsdt += amountUsdt * (exitBitcoinPriceUsd / bitcoinPriceUsd - 1);
  }
  return pnlUsdt;
}

/** Null when the feed had no Bitcoin price for any of the trades. */
export const evaluateBenchmarkReturn: BaselineRule = (trades) => {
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

export const evaluatePositionSize: BaselineRule = (trades) => {
  const sharesPct = trades.map(getMaxEquitySharePct);
  const maxSharePct = max(sharesPct);
  return {
    evidenceKey: 'positionSize',
    parameters: { count: trades.length, medianSharePct: median(sharesPct), maxSharePct },
    ...summarizeFlaggedTrades(trades.filter((trade) => getMaxEquitySharePct(trade) === maxSharePct)),
  };
};

export const evaluateHoldingTime: BaselineRule = (trades) => {
  const maxHoldMs = max(trades.map(getHoldMs));
  return {
    evidenceKey: 'holdingTime',
    parameters: { count: trades.length, medianHoldMs: getMedianHoldMs(trades), maxHoldMs },
    ...summarizeFlaggedTrades(trades.filter((trade) => getHoldMs(trade) === maxHoldMs)),
  };
};

export const evaluateExitEfficiency: BaselineRule = (trades): BaselineResult => {
  const gainingTrades = trades.filter((trade) => trade.maxFavorableExcursionUsdt > 0);
  if (gainingTrades.length === 0) {
    return {
      evidenceKey: 'neverInProfit',
      parameters: { netPnlUsdt: sumPnlUsdt(trades) },
      tradeIds: getTradeIds(trades),
      impactUsdt: 0,
    };
  }
  const { bestGainUsdt, keptPct, givenBackUsdt } = calculateProfitCapture(gainingTrades);
  return {
    evidenceKey: 'bestGainKept',
    parameters: { bestGainUsdt, keptPct },
    tradeIds: getTradeIds(gainingTrades),
    impactUsdt: givenBackUsdt,
  };
};
