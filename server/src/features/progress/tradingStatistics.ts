import { Big } from '../../decimal.js';
import type { ClosedTradeActivity } from './activity.js';

/** Running totals over all closed trades, so that no request reads the trade history. */
export interface TradingTotals {
  closedTradeCount: number;
  winCount: number;
  currentWinStreak: number;
  bestWinStreak: number;
  totalHoldMs: number;
  grossProfitUsdt: string;
  grossLossUsdt: string;
  /** Realised in the calendar month of the current task day. */
  monthPnlUsdt: string;
  bestTrade: { id: string; coinId: string; pnlUsdt: string } | null;
}

export const EMPTY_TRADING_TOTALS: TradingTotals = {
  closedTradeCount: 0,
  winCount: 0,
  currentWinStreak: 0,
  bestWinStreak: 0,
  totalHoldMs: 0,
  grossProfitUsdt: '0',
  grossLossUsdt: '0',
  monthPnlUsdt: '0',
  bestTrade: null,
};

export function addClosedTrade(totals: TradingTotals, trade: ClosedTradeActivity): TradingTotals {
  const pnlUsdt = new Big(trade.pnlUsdt);
  const isWin = pnlUsdt.gt('0');
  const isBestTrade = totals.bestTrade === null || pnlUsdt.gt(totals.bestTrade.pnlUsdt);
  const currentWinStreak = isWin ? totals.currentWinStreak + 1 : 0;
  return {
    closedTradeCount: totals.closedTradeCount + 1,
    winCount: totals.winCount + Number(isWin),
    currentWinStreak,
    bestWinStreak: Math.max(totals.bestWinStreak, currentWinStreak),
    totalHoldMs: totals.totalHoldMs + trade.holdMs,
    grossProfitUsdt: isWin ? pnlUsdt.plus(totals.grossProfitUsdt).toFixed() : totals.grossProfitUsdt,
    grossLossUsdt: isWin ? totals.grossLossUsdt : pnlUsdt.abs().plus(totals.grossLossUsdt).toFixed(),
    monthPnlUsdt: pnlUsdt.plus(totals.monthPnlUsdt).toFixed(),
    bestTrade: isBestTrade
      ? { id: trade.tradeId, coinId: trade.coinId, pnlUsdt: trade.pnlUsdt }
      : totals.bestTrade,
  };
}

/** A ratio whose divisor is 0 is null. */
export function calculateStatistics(totals: TradingTotals) {
  const { closedTradeCount, winCount, currentWinStreak, bestWinStreak, bestTrade } = totals;
  const grossLossUsdt = Number(totals.grossLossUsdt);
  return {
    closedTradeCount,
    currentWinStreak,
    bestWinStreak,
    bestTrade,
    winRatePct: closedTradeCount > 0 ? (100 * winCount) / closedTradeCount : null,
    averageHoldMs: closedTradeCount > 0 ? Math.round(totals.totalHoldMs / closedTradeCount) : null,
    profitFactor: grossLossUsdt > 0 ? Number(totals.grossProfitUsdt) / grossLossUsdt : null,
  };
}
