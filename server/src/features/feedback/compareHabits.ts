import type { HabitResult } from './rules/habitRule.js';
import type { HabitChange, HabitCode, HabitFinding, TradeAnalysis } from './tradeAnalyzer.js';

const SIGNIFICANT_CHANGE_RATIO = 0.2;
const COMPARABLE_TRADE_COUNT = 5;

function classifyTrend(previous: HabitFinding, current: HabitResult | undefined): HabitChange['trend'] {
  if (!current) return 'unknown';
  const changeRatio = current.severity / previous.severity - 1;
  if (!current.isTriggered || changeRatio <= -SIGNIFICANT_CHANGE_RATIO) return 'improved';
  return changeRatio >= SIGNIFICANT_CHANGE_RATIO ? 'worse' : 'unchanged';
}

/** Each habit of the previous review, judged only on a review with a later trade and a comparable size. */
export function compareHabits(
  previous: TradeAnalysis,
  current: { results: (HabitResult & { code: HabitCode })[]; tradeCount: number; latestExitAt: Date },
): HabitChange[] {
  const isComparable =
    current.latestExitAt > new Date(previous.latestExitAt) &&
    current.tradeCount >= Math.min(previous.statistics.tradeCount, COMPARABLE_TRADE_COUNT);
  const results = isComparable ? current.results : [];
  return previous.habits.map((habit) => ({
    code: habit.code,
    trend: classifyTrend(
      habit,
      results.find(({ code }) => code === habit.code),
    ),
  }));
}
