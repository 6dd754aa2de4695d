import { sum } from 'simple-statistics';
import type { AnalyzedTrade } from '../tradeAnalyzer.js';
import {
  getMaximum,
  getRiskPct,
  getTradeIds,
  isVolatileCoin,
  isWin,
  summarizeFlaggedTrades,
  sumPnlUsdt,
  toPercent,
} from '../tradeMetrics.js';
import type { HabitRule } from './habitRule.js';

const MIN_MISSING_STOP_COUNT = 3;
const MISSING_STOP_LIMIT_PCT = 30;

export const evaluateMissingStop: HabitRule = (trades) => {
  const flaggedTrades = trades.filter((trade) => !trade.hasStop && isVolatileCoin(trade));
  const sharePct = toPercent(flaggedTrades.length, trades.length);
  return {
    isTriggered: flaggedTrades.length >= MIN_MISSING_STOP_COUNT && sharePct >= MISSING_STOP_LIMIT_PCT,
    severity: sharePct,
    evidenceKey: 'missingStops',
    parameters: { count: flaggedTrades.length, tradeCount: trades.length },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

export const evaluateStopLowered: HabitRule = (trades) => {
  const plannedTrades = trades.filter((trade) => trade.hasStop);
  if (plannedTrades.length === 0) return null;

  const flaggedTrades = plannedTrades.filter((trade) => trade.isStopLowered);
  return {
    isTriggered: flaggedTrades.length > 0,
    severity: flaggedTrades.length / plannedTrades.length,
    evidenceKey: 'loweredStops',
    parameters: { count: flaggedTrades.length, netPnlUsdt: sumPnlUsdt(flaggedTrades) },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

export const RISK_LIMIT_PCT = 2;
/** The order form's "Risk 2%" can fill at a slightly higher price; a risk that rounds to 2.0% is within the limit. */
const RISK_TOLERANCE_PCT = 0.05;

export const isRiskExcessive = (trade: AnalyzedTrade) =>
  getRiskPct(trade) >= RISK_LIMIT_PCT + RISK_TOLERANCE_PCT;

export const evaluateExcessiveRisk: HabitRule = (trades) => {
  if (trades.every((trade) => !trade.hasStop)) return null;

  const maxRiskPct = getMaximum(trades.map(getRiskPct));
  const flaggedTrades = trades.filter(isRiskExcessive);
  return {
    isTriggered: flaggedTrades.length > 0,
    severity: maxRiskPct,
    evidenceKey: 'excessiveRisk',
    parameters: { count: flaggedTrades.length, maxRiskPct, limitPct: RISK_LIMIT_PCT },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

const MIN_EARLY_EXIT_COUNT = 2;

/** A manual sell at a gain of less than half of the gain at the target. */
export const isEarlyExit = (trade: AnalyzedTrade) =>
  trade.isManualExit && isWin(trade) && trade.pnlUsdt < (trade.targetPnlUsdt ?? 0) / 2;

export const evaluateEarlyExit: HabitRule = (trades) => {
  const winsWithTarget = trades.filter((trade) => isWin(trade) && trade.targetPnlUsdt !== null);
  if (winsWithTarget.length === 0) return null;

  const flaggedTrades = winsWithTarget.filter(isEarlyExit);
  return {
    isTriggered: flaggedTrades.length >= MIN_EARLY_EXIT_COUNT,
    severity: flaggedTrades.length / winsWithTarget.length,
    evidenceKey: 'earlyExits',
    parameters: {
      count: flaggedTrades.length,
      gainUsdt: sumPnlUsdt(flaggedTrades),
      targetGainUsdt: sum(flaggedTrades.map((trade) => trade.targetPnlUsdt ?? 0)),
    },
    tradeIds: getTradeIds(flaggedTrades),
    // No price is recorded after the exit, so the cost of selling early is unknown.
    impactUsdt: 0,
  };
};
