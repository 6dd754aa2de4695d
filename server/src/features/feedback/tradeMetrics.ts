import { median, sum } from 'simple-statistics';
import type { AnalyzedBuy, AnalyzedTrade, TradeStatistics } from './tradeAnalyzer.js';

export const isWin = (trade: AnalyzedTrade) => trade.pnlUsdt > 0;
export const isLoss = (trade: AnalyzedTrade) => trade.pnlUsdt < 0;
export const getHoldMs = (trade: AnalyzedTrade) => trade.exitAt.getTime() - trade.entryAt.getTime();
export const getMedianHoldMs = (trades: AnalyzedTrade[]) => median(trades.map(getHoldMs));
export const getTradeIds = (trades: AnalyzedTrade[]) => trades.map((trade) => trade.id);
export const toPercent = (part: number, whole: number) => (100 * part) / whole;
export const sumPnlUsdt = (trades: AnalyzedTrade[]) => sum(trades.map((trade) => trade.pnlUsdt));
export const sumCostUsdt = (trades: AnalyzedTrade[]) => sum(trades.map((trade) => trade.costUsdt));

/** A positive number, or 0 without a loss. */
export const sumLossesUsdt = (trades: AnalyzedTrade[]) => Math.abs(sumPnlUsdt(trades.filter(isLoss)));

const getEquitySharePct = (buy: AnalyzedBuy) => toPercent(buy.positionValueUsdt, buy.equityUsdt);

export const getMaxEquitySharePct = (trade: AnalyzedTrade) =>
  trade.buys.reduce((maximum, buy) => Math.max(maximum, getEquitySharePct(buy)), 0);

/** The part of a finding that follows from the trades a rule flags. */
export function summarizeFlaggedTrades(trades: AnalyzedTrade[]) {
  return { tradeIds: getTradeIds(trades), impactUsdt: sumLossesUsdt(trades) };
}

/** How much of the trades' best unrealised gain was left at their exits. A trade closed at a loss kept none. */
export function calculateProfitCapture(trades: AnalyzedTrade[]) {
  const bestGainUsdt = sum(trades.map((trade) => trade.maxFavorableExcursionUsdt));
  const keptUsdt = sumPnlUsdt(trades.filter(isWin));
  return { bestGainUsdt, keptPct: toPercent(keptUsdt, bestGainUsdt), givenBackUsdt: bestGainUsdt - keptUsdt };
}

export function calculateTradeStatistics(trades: AnalyzedTrade[]): TradeStatistics {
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
