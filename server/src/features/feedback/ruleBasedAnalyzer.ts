import { compareHabits } from './compareHabits.js';
import { comparePlans, compareSetups } from './compareStrategies.js';
import { addCounterfactuals } from './counterfactuals.js';
import { RECOMMENDATION_COUNT } from './limits.js';
import { BASELINE_RULES } from './rules/baselineRules.js';
import { HABIT_RULES } from './rules/habitRules.js';
import { findStrength } from './rules/strengthRules.js';
import {
  ANALYSIS_VERSION,
  BASELINE_CODES,
  HABIT_CODES,
  type AnalyzedTrade,
  type Finding,
  type FindingCode,
  type HabitCode,
  type PreviousFeedback,
  type TradeAnalysis,
  type TradeAnalyzer,
} from './tradeAnalyzer.js';
import { calculateAnalysisStatistics } from './tradeMetrics.js';

/**
 * Findings of one group state the same fact, so at most one is recommended. No habit shares a group with two
 * baselines, so the three baselines that always exist still complete the recommendations.
 */
const OVERLAPPING_CODES: FindingCode[][] = [
  ['position_concentration', 'excessive_risk', 'position_size'],
  ['low_profit_capture', 'early_exit', 'exit_efficiency'],
  ['disposition_effect', 'holding_time'],
  ['overtrading', 'holding_time'],
  ['large_loss', 'frequent_losses'],
];

const compareImpact = (first: Finding, second: Finding) => second.impactUsdt - first.impactUsdt;

/** `frequent_losses` names no cause and its impact is every loss, so it ranks after the habits that explain losses. */
const compareHabitRank = (first: Finding, second: Finding) =>
  Number(first.code === 'frequent_losses') - Number(second.code === 'frequent_losses') ||
  compareImpact(first, second);

const isOverlapping = (first: Finding, second: Finding) =>
  OVERLAPPING_CODES.some((codes) => codes.includes(first.code) && codes.includes(second.code));

function findHabits(trades: AnalyzedTrade[]): Finding<HabitCode>[] {
  return HABIT_CODES.flatMap((code) => {
    const result = HABIT_RULES[code]
      .map((evaluateRule) => evaluateRule(trades, trades))
      .find((candidate) => candidate?.isTriggered);
    if (!result) return [];
    const { evidenceKey, parameters, tradeIds, impactUsdt } = result;
    return [{ code, evidenceKey, parameters, tradeIds, impactUsdt }];
  }).toSorted(compareHabitRank);
}

function findBaselines(trades: AnalyzedTrade[]): Finding[] {
  return BASELINE_CODES.flatMap((code) => {
    const result = BASELINE_RULES[code](trades);
    return result ? [{ code, ...result }] : [];
  }).toSorted(compareImpact);
}

function selectRecommendations(rankedFindings: Finding[]): Finding[] {
  const selected: Finding[] = [];
  for (const finding of rankedFindings) {
    if (!selected.some((other) => isOverlapping(finding, other))) selected.push(finding);
  }
  return selected.slice(0, RECOMMENDATION_COUNT);
}

export function analyzeTradesByRules(
  trades: AnalyzedTrade[],
  previous: PreviousFeedback | null,
): TradeAnalysis {
  const habits = findHabits(trades);
  const recommendations = selectRecommendations([...habits, ...findBaselines(trades)]);
  const findingCodes = [...habits, ...recommendations].map(({ code }) => code);
  return {
    version: ANALYSIS_VERSION,
    statistics: calculateAnalysisStatistics(trades),
    habits,
    recommendations: addCounterfactuals(recommendations, trades),
    strength: findStrength(trades, findingCodes),
    planComparison: comparePlans(trades),
    setupComparison: compareSetups(trades),
    habitChanges: previous && compareHabits(previous, trades),
  };
}

export const ruleBasedAnalyzer: TradeAnalyzer = {
  analyzeTrades: (trades, previous) => Promise.resolve(analyzeTradesByRules(trades, previous)),
};
