import { Big } from '../../decimal.js';
import { getUtcDate } from '../../localDate.js';
import type { ClosedTradeActivity } from './activity.js';
import type { userStatistics } from './tables.js';

export type Statistics = Omit<typeof userStatistics.$inferSelect, 'userId'>;

export const EMPTY_STATISTICS: Statistics = {
  buyCount: 0,
  smallPositionBuyCount: 0,
  smallLossCount: 0,
  longHoldWinCount: 0,
  plannedTradeCount: 0,
  profitableMonthCount: 0,
  articleCount: 0,
  lessonCount: 0,
  replayCount: 0,
  reviewCount: 0,
  improvedHabitCount: 0,
  alertCount: 0,
  transactionCount: 0,
  completedTaskCount: 0,
  completedDayCount: 0,
  closedTradeCount: 0,
  winCount: 0,
  currentWinStreak: 0,
  bestWinStreak: 0,
  totalHoldMs: 0,
  grossProfitUsdt: '0',
  grossLossUsdt: '0',
  monthPnlUsdt: '0',
  bestTradeId: null,
  bestTradeCoinId: null,
  bestTradePnlUsdt: null,
  lastCloseUtcDate: null,
  dailyCloseCount: 0,
};

export function addClosedTrade(statistics: Statistics, trade: ClosedTradeActivity, now: Date): Statistics {
  const { grossProfitUsdt, grossLossUsdt, bestTradePnlUsdt } = statistics;
  const pnlUsdt = new Big(trade.pnlUsdt);
  const isWin = pnlUsdt.gt('0');
  const isBestTrade = bestTradePnlUsdt === null || pnlUsdt.gt(bestTradePnlUsdt);
  const currentWinStreak = isWin ? statistics.currentWinStreak + 1 : 0;
  const utcDate = getUtcDate(now);
  return {
    ...statistics,
    closedTradeCount: statistics.closedTradeCount + 1,
    winCount: statistics.winCount + Number(isWin),
    currentWinStreak,
    bestWinStreak: Math.max(statistics.bestWinStreak, currentWinStreak),
    totalHoldMs: statistics.totalHoldMs + trade.holdMs,
    grossProfitUsdt: isWin ? pnlUsdt.plus(grossProfitUsdt).toFixed() : grossProfitUsdt,
    grossLossUsdt: isWin ? grossLossUsdt : pnlUsdt.abs().plus(grossLossUsdt).toFixed(),
    monthPnlUsdt: pnlUsdt.plus(statistics.monthPnlUsdt).toFixed(),
    lastCloseUtcDate: utcDate,
    dailyCloseCount: statistics.lastCloseUtcDate === utcDate ? statistics.dailyCloseCount + 1 : 1,
    ...(isBestTrade && {
      bestTradeId: trade.tradeId,
      bestTradeCoinId: trade.coinId,
      bestTradePnlUsdt: trade.pnlUsdt,
    }),
  };
}

export function finishMonth(statistics: Statistics): Statistics {
  const isProfitable = new Big(statistics.monthPnlUsdt).gt('0');
  return {
    ...statistics,
    profitableMonthCount: statistics.profitableMonthCount + Number(isProfitable),
    monthPnlUsdt: '0',
  };
}

/** A ratio whose divisor is 0 is null. */
export function summarizeTrading(statistics: Statistics) {
  const { closedTradeCount, winCount, currentWinStreak, bestWinStreak } = statistics;
  const { bestTradeId: id, bestTradeCoinId: coinId, bestTradePnlUsdt: pnlUsdt } = statistics;
  const grossLossUsdt = Number(statistics.grossLossUsdt);
  return {
    closedTradeCount,
    currentWinStreak,
    bestWinStreak,
    bestTrade: id && coinId && pnlUsdt ? { id, coinId, pnlUsdt } : null,
    winRatePct: closedTradeCount > 0 ? (100 * winCount) / closedTradeCount : null,
    averageHoldMs: closedTradeCount > 0 ? Math.round(statistics.totalHoldMs / closedTradeCount) : null,
    profitFactor: grossLossUsdt > 0 ? Number(statistics.grossProfitUsdt) / grossLossUsdt : null,
  };
}
