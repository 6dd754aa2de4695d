import { median, sum } from 'simple-statistics';
import { STABLECOIN_IDS } from './stablecoinIds.js';
import type { AnalysisStatistics, AnalyzedTrade } from './tradeAnalyzer.js';

export const isWin = (trade: AnalyzedTrade) => trade.pnlUsdt > 0;
export const isLoss = (trade: AnalyzedTrade) => trade.pnlUsdt < 0;
export const isVolatileCoin = (trade: AnalyzedTrade) => !STABLECOIN_IDS.has(trade.coinId);
export const hasReason = (trade: AnalyzedTrade) => trade.setupTag !== null || trade.hasEntryNote;
export const getHoldMs = (trade: AnalyzedTrade) => trade.exitAt.getTime() - trade.entryAt.getTime();
export const getMedianHoldMs = (trades: AnalyzedTrade[]) => median(trades.map(getHoldMs));
export const getTradeIds = (trades: AnalyzedTrade[]) => trades.map((trade) => trade.id);
export const toPercent = (part: number, whole: number) => (100 * part) / whole;
export const sumPnlUsdt = (trades: AnalyzedTrade[]) => sum(trades.map((trade) => trade.pnlUsdt));
export const sumCostUsdt = (trades: AnalyzedTrade[]) => sum(trades.map((trade) => trade.costUsdt));
export const getLossPct = (trade: AnalyzedTrade) => toPercent(-trade.pnlUsdt, trade.costUsdt);

/** A positive number, or 0 without a loss. */
export const sumLossesUsdt = (trades: AnalyzedTrade[]) => Math.abs(sumPnlUsdt(trades.filter(isLoss)));

/** The largest of the non-negative `values`, or 0 without any. */
export const getMaximum = (values: number[]) =>
  values.reduce((maximum, value) => Math.max(maximum, value), 0);

export const getMaxEquitySharePct = (trade: AnalyzedTrade) =>
  getMaximum(trade.buys.map((buy) => toPercent(buy.positionValueUsdt, buy.equityUsdt)));

/** The planned risk as a share of the equity at the last buy; 0 without a planned risk. */
export function getRiskPct({ plannedRiskUsdt, buys }: AnalyzedTrade): number {
  const lastBuy = buys.at(-1);
  return plannedRiskUsdt !== null && lastBuy ? toPercent(plannedRiskUsdt, lastBuy.equityUsdt) : 0;
}

/** The P/L of putting each buy's amount into Bitcoin until the trade's exit; null if a Bitcoin price is missing. */
export function calculateBitcoinPnlUsdt({ buys, exitBitcoinPriceUsd }: AnalyzedTrade): number | null {
  if (exitBitcoinPriceUsd === null) return null;
  let pnlUsdt = 0;
  for (const { amountUsdt, bitcoinPriceUsd } of buys) {
    if (bitcoinPriceUsd === null) return null;
    pnlUsdt += amountUsdt * (exitBitcoinPriceUsd / bitcoinPriceUsd - 1);
  }
  return pnlUsdt;
}

/** The part of a finding that follows from the trades that a rule flags. */
export function summarizeFlaggedTrades(trades: AnalyzedTrade[]) {
  return { tradeIds: getTradeIds(trades), impactUsdt: sumLossesUsdt(trades) };
}

/** Compares the net P/L, losses included, with the sum of the best unrealized gains, which must be above 0. */
export function calculateProfitCapture(trades: AnalyzedTrade[]) {
  const peakGainUsdt = sum(trades.map((trade) => trade.maxFavorableExcursionUsdt));
  const capturedUsdt = Math.max(sumPnlUsdt(trades), 0);
  return {
    peakGainUsdt,
    capturePct: toPercent(capturedUsdt, peakGainUsdt),
    uncapturedGainUsdt: peakGainUsdt - capturedUsdt,
  };
}

export function calculateAnalysisStatistics(trades: AnalyzedTrade[]): AnalysisStatistics {
  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  return {
    tradeCount: trades.length,
    winCount: wins.length,
    lossCount: losses.length,
    netPnlUsdt: sumPnlUsdt(trades),
    profitFactor: losses.length > 0 ? sumPnlUsdt(wins) / sumLossesUsdt(losses) : null,
    medianHoldMs: getMedianHoldMs(trades),
    medianWinHoldMs: wins.length > 0 ? getMedianHoldMs(wins) : null,
    medianLossHoldMs: losses.length > 0 ? getMedianHoldMs(losses) : null,
  };
}

/** An amount that rounds to 0.00 is even. */
export function classifyResult(pnlUsdt: number) {
  if (Math.abs(pnlUsdt) < 0.005) return 'even';
  return pnlUsdt > 0 ? 'gain' : 'loss';
}
