import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../durations.js';
import { getHoldMs, getMedianHoldMs, isLoss, isWin, summarizeFlaggedTrades } from '../tradeMetrics.js';
import type { AnalyzedTrade } from '../tradeAnalyzer.js';
import type { HabitRule } from './habitRule.js';

const MIN_OUTCOME_COUNT = 3;
const DISPOSITION_HOLD_RATIO = 2;

export const evaluateDispositionEffect: HabitRule = (trades) => {
  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  if (wins.length < MIN_OUTCOME_COUNT || losses.length < MIN_OUTCOME_COUNT) return null;

  const winHoldMs = getMedianHoldMs(wins);
  const lossHoldMs = getMedianHoldMs(losses);
  const holdRatio = lossHoldMs / Math.max(winHoldMs, SECOND_MS);
  return {
    isTriggered: holdRatio >= DISPOSITION_HOLD_RATIO,
    isClearPass: holdRatio <= 1,
    severity: holdRatio,
    evidenceKey: 'longLosses',
    parameters: { winHoldMs, lossHoldMs, holdRatio },
    ...summarizeFlaggedTrades(
      losses.filter((trade) => getHoldMs(trade) >= DISPOSITION_HOLD_RATIO * winHoldMs),
    ),
  };
};

const MIN_OVERTRADING_TRADE_COUNT = 5;
const DAILY_CLOSE_COUNT = 10;
const SHORT_HOLD_MS = 15 * MINUTE_MS;

function findBusiestDayTrades(trades: AnalyzedTrade[]): AnalyzedTrade[] {
  const windows = trades.map((first) =>
    trades.filter((trade) => {
      const offsetMs = trade.exitAt.getTime() - first.exitAt.getTime();
      return offsetMs >= 0 && offsetMs <= DAY_MS;
    }),
  );
  return windows.reduce((busiest, window) => (window.length > busiest.length ? window : busiest));
}

export const evaluateOvertrading: HabitRule = (trades) => {
  if (trades.length < MIN_OVERTRADING_TRADE_COUNT) return null;

  const busiestDayTrades = findBusiestDayTrades(trades);
  const medianHoldMs = getMedianHoldMs(trades);
  const isFrequent = busiestDayTrades.length >= DAILY_CLOSE_COUNT;
  const severity = Math.max(
    busiestDayTrades.length / DAILY_CLOSE_COUNT,
    SHORT_HOLD_MS / Math.max(medianHoldMs, SECOND_MS),
  );
  const flaggedTrades = isFrequent
    ? busiestDayTrades
    : trades.filter((trade) => getHoldMs(trade) < SHORT_HOLD_MS);
  return {
    isTriggered: isFrequent || medianHoldMs < SHORT_HOLD_MS,
    isClearPass: severity <= 0.3,
    severity,
    evidenceKey: isFrequent ? 'frequentCloses' : 'briefHolds',
    parameters: { count: flaggedTrades.length, medianHoldMs, limitMs: SHORT_HOLD_MS },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

const MOMENTUM_RISE_PCT = 10;
const MIN_MOMENTUM_ENTRY_COUNT = 3;

export const evaluateMomentumEntry: HabitRule = (trades) => {
  if (trades.length < MIN_MOMENTUM_ENTRY_COUNT) return null;

  const flaggedTrades = trades.filter(({ buys }) =>
    buys.some(({ change24hPct }) => change24hPct !== null && change24hPct >= MOMENTUM_RISE_PCT),
  );
  return {
    isTriggered: flaggedTrades.length >= MIN_MOMENTUM_ENTRY_COUNT,
    isClearPass: flaggedTrades.length === 0,
    severity: flaggedTrades.length / trades.length,
    evidenceKey: 'momentumEntries',
    parameters: { count: flaggedTrades.length, tradeCount: trades.length, risePct: MOMENTUM_RISE_PCT },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};
