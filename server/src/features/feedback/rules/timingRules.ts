import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../durations.js';
import type { AnalyzedTrade } from '../tradeAnalyzer.js';
import { getHoldMs, getMedianHoldMs, isLoss, isWin, summarizeFlaggedTrades } from '../tradeMetrics.js';
import type { HabitRule } from './habitRule.js';

export const MIN_OUTCOME_COUNT = 3;
const DISPOSITION_HOLD_RATIO = 2;

export const evaluateDispositionEffect: HabitRule = (trades) => {
  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  if (wins.length === 0 || losses.length === 0) return null;

  const winHoldMs = getMedianHoldMs(wins);
  const lossHoldMs = getMedianHoldMs(losses);
  const holdRatio = lossHoldMs / Math.max(winHoldMs, SECOND_MS);
  return {
    isTriggered:
      Math.min(wins.length, losses.length) >= MIN_OUTCOME_COUNT && holdRatio >= DISPOSITION_HOLD_RATIO,
    severity: holdRatio,
    evidenceKey: 'longLosses',
    parameters: { winHoldMs, lossHoldMs, holdRatio },
    ...summarizeFlaggedTrades(
      losses.filter((trade) => getHoldMs(trade) >= DISPOSITION_HOLD_RATIO * winHoldMs),
    ),
  };
};

const DAILY_CLOSE_LIMIT = 10;

/** The largest set of trades that closed within 24 hours. */
export function findPeakDayTrades(trades: AnalyzedTrade[]): AnalyzedTrade[] {
  const windows = trades.map((first) =>
    trades.filter((trade) => {
      const offsetMs = trade.exitAt.getTime() - first.exitAt.getTime();
      return offsetMs >= 0 && offsetMs <= DAY_MS;
    }),
  );
  return windows.reduce((busiest, window) => (window.length > busiest.length ? window : busiest));
}

export const evaluateFrequentCloses: HabitRule = (trades, contextTrades) => {
  // Earlier trades count, so that five more closes on an already busy day are no improvement.
  const earliestExitMs = Math.min(...trades.map((trade) => trade.exitAt.getTime()));
  const flaggedTrades = findPeakDayTrades(
    contextTrades.filter((trade) => trade.exitAt.getTime() >= earliestExitMs - DAY_MS),
  );
  return {
    isTriggered: flaggedTrades.length >= DAILY_CLOSE_LIMIT,
    severity: flaggedTrades.length,
    evidenceKey: 'frequentCloses',
    parameters: { count: flaggedTrades.length },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

export const MIN_PACE_TRADE_COUNT = 5;
const SHORT_HOLD_MS = 15 * MINUTE_MS;

export const evaluateBriefHolds: HabitRule = (trades) => {
  const medianHoldMs = getMedianHoldMs(trades);
  const flaggedTrades = trades.filter((trade) => getHoldMs(trade) < SHORT_HOLD_MS);
  return {
    isTriggered: trades.length >= MIN_PACE_TRADE_COUNT && medianHoldMs < SHORT_HOLD_MS,
    severity: SHORT_HOLD_MS / Math.max(medianHoldMs, SECOND_MS),
    evidenceKey: 'briefHolds',
    parameters: { count: flaggedTrades.length, medianHoldMs, limitMs: SHORT_HOLD_MS },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

export const MOMENTUM_RISE_PCT = 10;
const MIN_MOMENTUM_ENTRY_COUNT = 3;

export const isMomentumEntry = ({ buys }: AnalyzedTrade) =>
  buys.some(({ change24hPct }) => change24hPct !== null && change24hPct >= MOMENTUM_RISE_PCT);

export const evaluateMomentumEntry: HabitRule = (trades) => {
  const flaggedTrades = trades.filter(isMomentumEntry);
  return {
    isTriggered: flaggedTrades.length >= MIN_MOMENTUM_ENTRY_COUNT,
    severity: flaggedTrades.length / trades.length,
    evidenceKey: 'momentumEntries',
    parameters: { count: flaggedTrades.length, tradeCount: trades.length, risePct: MOMENTUM_RISE_PCT },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};
