import { LEAGUES } from '../../progressSummary.js';
import type { CounterName } from './counters.js';
import { calculateLevel } from './level.js';
import type { Progress } from './progress.js';

type AchievementMetric = CounterName | 'currentWinStreak' | 'streakDays' | 'level' | 'leagueIndex';

/** In display order. An achievement unlocks when its metric reaches its target, and gives no XP. */
export const ACHIEVEMENTS = [
  { code: 'first_trade', metric: 'buyCount', target: 1 },
  { code: 'ten_wins', metric: 'winCount', target: 10 },
  { code: 'streak_7', metric: 'streakDays', target: 7 },
  { code: 'first_profitable_month', metric: 'profitableMonthCount', target: 1 },
  { code: 'first_article', metric: 'articleCount', target: 1 },
  { code: 'first_review', metric: 'reviewCount', target: 1 },
  { code: 'first_plan', metric: 'plannedTradeCount', target: 1 },
  { code: 'first_lesson', metric: 'lessonCount', target: 1 },
  { code: 'first_replay', metric: 'replayCount', target: 1 },
  { code: 'first_win', metric: 'winCount', target: 1 },
  { code: 'all_daily_tasks', metric: 'completedDayCount', target: 1 },
  { code: 'first_alert', metric: 'alertCount', target: 1 },
  { code: 'first_transaction', metric: 'transactionCount', target: 1 },
  { code: 'streak_3', metric: 'streakDays', target: 3 },
  { code: 'league_bronze', metric: 'leagueIndex', target: LEAGUES.indexOf('bronze') },
  { code: 'small_positions_5', metric: 'smallPositionBuyCount', target: 5 },
  { code: 'small_losses_3', metric: 'smallLossCount', target: 3 },
  { code: 'long_hold_win', metric: 'longHoldWinCount', target: 1 },
  { code: 'first_improved_habit', metric: 'improvedHabitCount', target: 1 },
  { code: 'planned_trades_10', metric: 'plannedTradeCount', target: 10 },
  { code: 'lessons_12', metric: 'lessonCount', target: 12 },
  { code: 'replays_10', metric: 'replayCount', target: 10 },
  { code: 'articles_25', metric: 'articleCount', target: 25 },
  { code: 'win_streak_5', metric: 'currentWinStreak', target: 5 },
  { code: 'tasks_50', metric: 'completedTaskCount', target: 50 },
  { code: 'league_gold', metric: 'leagueIndex', target: LEAGUES.indexOf('gold') },
  { code: 'reviews_10', metric: 'reviewCount', target: 10 },
  { code: 'small_positions_25', metric: 'smallPositionBuyCount', target: 25 },
  { code: 'level_5', metric: 'level', target: 5 },
  { code: 'streak_30', metric: 'streakDays', target: 30 },
  { code: 'articles_100', metric: 'articleCount', target: 100 },
  { code: 'improved_habits_3', metric: 'improvedHabitCount', target: 3 },
  { code: 'profitable_months_3', metric: 'profitableMonthCount', target: 3 },
  { code: 'league_diamond', metric: 'leagueIndex', target: LEAGUES.indexOf('diamond') },
] as const satisfies { code: string; metric: AchievementMetric; target: number }[];

export type AchievementCode = (typeof ACHIEVEMENTS)[number]['code'];

export function getMetricValue(progress: Progress, metric: AchievementMetric): number {
  switch (metric) {
    case 'streakDays':
      return progress.streakDays;
    case 'level':
      return calculateLevel(progress.xp);
    case 'leagueIndex':
      return LEAGUES.indexOf(progress.league);
    default:
      return progress.statistics[metric];
  }
}

export function findNewAchievementCodes(progress: Progress): AchievementCode[] {
  return ACHIEVEMENTS.filter(
    ({ code, metric, target }) =>
      !(code in progress.unlockTimes) && getMetricValue(progress, metric) >= target,
  ).map(({ code }) => code);
}
