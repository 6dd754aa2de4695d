import { HABIT_RULES } from './rules/habitRules.js';
import type { AnalyzedTrade, HabitChange, HabitCode, HabitTrend, PreviousFeedback } from './tradeAnalyzer.js';

const SIGNIFICANT_CHANGE_RATIO = 0.1;
const COMPARABLE_TRADE_COUNT = 5;

function classifyChange(previousSeverity: number, severity: number): HabitTrend {
  if (severity > previousSeverity * (1 + SIGNIFICANT_CHANGE_RATIO)) return 'worse';
  return severity < previousSeverity * (1 - SIGNIFICANT_CHANGE_RATIO) ? 'improved' : 'unchanged';
}

function classifyTrend(code: HabitCode, previousTrades: AnalyzedTrade[], newTrades: AnalyzedTrade[]) {
  if (newTrades.length === 0) return 'unknown';
  const comparisons = HABIT_RULES[code].flatMap((evaluateRule) => {
    const previous = evaluateRule(previousTrades, previousTrades);
    const current = evaluateRule(newTrades, [...previousTrades, ...newTrades]);
    if (!current || !(previous?.isTriggered || current.isTriggered)) return [];
    return [{ trend: classifyChange(previous?.severity ?? 0, current.severity), ...current }];
  });
  // Of a habit with two rules, the less favorable trend counts.
  const comparison =
    comparisons.find(({ trend }) => trend === 'worse') ??
    comparisons.find(({ trend }) => trend === 'unchanged') ??
    comparisons[0];

  // One trade can show that a habit persists, but not that it has ended.
  if (comparison?.isTriggered && comparison.trend !== 'improved') return comparison.trend;
  if (newTrades.length < Math.min(previousTrades.length, COMPARABLE_TRADE_COUNT)) return 'unknown';
  return comparison?.trend ?? 'not_measurable';
}

/**
 * Compares each previous habit's measure on the previous trades with its measure on the trades that closed after
 * them. Both are calculated now, so a change to a rule never compares two different measures.
 */
export function compareHabits(previous: PreviousFeedback, trades: AnalyzedTrade[]): HabitChange[] {
  const previousIds = new Set(previous.trades.map(({ id }) => id));
  const latestExitMs = Math.max(...previous.trades.map(({ exitAt }) => exitAt.getTime()));
  const newTrades = trades.filter(
    ({ id, exitAt }) => !previousIds.has(id) && exitAt.getTime() >= latestExitMs,
  );
  return previous.habitCodes.map((code) => ({
    code,
    trend: classifyTrend(code, previous.trades, newTrades),
  }));
}
