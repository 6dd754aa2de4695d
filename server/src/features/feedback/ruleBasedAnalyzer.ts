import { DAY_MS, HOUR_MS } from '../../durations.js';
import { max } from 'date-fns/max';
import { compareHabits } from './compareHabits.js';
import {
  evaluateBenchmarkReturn,
  evaluateExitEfficiency,
  evaluateHoldingTime,
  evaluatePositionSize,
  type BaselineRule,
} from './rules/baselineRules.js';
import {
  evaluateLargeLoss,
  evaluateLowProfitCapture,
  evaluateNegativeExpectancy,
} from './rules/exitRules.js';
import type { HabitResult, HabitRule } from './rules/habitRule.js';
import {
  evaluatePositionConcentration,
  evaluatePostLossSizeIncrease,
  evaluateSmallCapExposure,
} from './rules/sizingRules.js';
import {
  evaluateDispositionEffect,
  evaluateMomentumEntry,
  evaluateOvertrading,
} from './rules/timingRules.js';
import {
  BASELINE_CODES,
  HABIT_CODES,
  type BaselineCode,
  type Finding,
  type HabitCode,
  type HabitFinding,
  type AnalyzedTrade,
  type TradeAnalysis,
  type TradeAnalyzer,
  type TradingStyle,
} from './tradeAnalyzer.js';
import { calculateTradeStatistics } from './tradeMetrics.js';

export const RECOMMENDATION_COUNT = 3;
const MIN_ESTABLISHED_TRADE_COUNT = 10;

const habitRules: Record<HabitCode, HabitRule> = {
  disposition_effect: evaluateDispositionEffect,
  post_loss_size_increase: evaluatePostLossSizeIncrease,
  large_loss: evaluateLargeLoss,
  position_concentration: evaluatePositionConcentration,
  overtrading: evaluateOvertrading,
  momentum_entry: evaluateMomentumEntry,
  low_profit_capture: evaluateLowProfitCapture,
  negative_expectancy: evaluateNegativeExpectancy,
  small_cap_exposure: evaluateSmallCapExposure,
};

const baselineRules: Record<BaselineCode, BaselineRule> = {
  benchmark_return: evaluateBenchmarkReturn,
  position_size: evaluatePositionSize,
  exit_efficiency: evaluateExitEfficiency,
  holding_time: evaluateHoldingTime,
};

function classifyStyle(medianHoldMs: number): TradingStyle {
  if (medianHoldMs < HOUR_MS) return 'scalper';
  if (medianHoldMs < DAY_MS) return 'day_trader';
  return medianHoldMs < 14 * DAY_MS ? 'swing_trader' : 'position_trader';
}

const compareImpact = (first: Finding, second: Finding) => second.impactUsdt - first.impactUsdt;

const toHabitFinding = ({
  isTriggered,
  isClearPass,
  ...finding
}: HabitResult & { code: HabitCode }): HabitFinding => finding;

export function analyzeTradesByRules(
  trades: AnalyzedTrade[],
  previousAnalysis: TradeAnalysis | null,
): TradeAnalysis {
  const results = HABIT_CODES.flatMap((code) => {
    const result = habitRules[code](trades);
    return result ? [{ code, ...result }] : [];
  });
  const baselines = BASELINE_CODES.flatMap((code) => {
    const result = baselineRules[code](trades);
    return result ? [{ code, ...result }] : [];
  });
  const habits = results
    .filter((result) => result.isTriggered)
    .map(toHabitFinding)
    .toSorted(compareImpact);
  const clearPass = results.find((result) => result.isClearPass);
  const statistics = calculateTradeStatistics(trades);
  const latestExitAt = max(trades.map((trade) => trade.exitAt));

  return {
    statistics,
    style: classifyStyle(statistics.medianHoldMs),
    // Chance alone triggers disposition_effect for about one trader in six, even over 20 trades.
    isEarlySign: trades.length < MIN_ESTABLISHED_TRADE_COUNT || habits[0]?.code === 'disposition_effect',
    latestExitAt: latestExitAt.toISOString(),
    habits,
    recommendations: [...habits, ...baselines.toSorted(compareImpact)].slice(0, RECOMMENDATION_COUNT),
    strength: clearPass ? toHabitFinding(clearPass) : null,
    habitChanges:
      previousAnalysis &&
      compareHabits(previousAnalysis, { results, tradeCount: trades.length, latestExitAt }),
  };
}

export const ruleBasedAnalyzer: TradeAnalyzer = {
  analyzeTrades: (trades, previousAnalysis) =>
    Promise.resolve(analyzeTradesByRules(trades, previousAnalysis)),
};
