import type { UserRow } from '../accounts/tables.js';
import type { AchievementCode } from './achievements.js';
import type { Counters } from './counters.js';
import type { TaskType } from './dailyTasks.js';
import { startFirstDay, type TaskDay } from './taskDay.js';
import { EMPTY_TRADING_TOTALS, type TradingTotals } from './tradingStatistics.js';

export type CelebrationContent =
  | { kind: 'task'; taskType: TaskType; target: number; xp: number }
  | { kind: 'level'; level: number }
  | { kind: 'achievement'; code: AchievementCode };

/** Every field has a bounded size, so an update costs the same at any history length. */
export interface ProgressState {
  day: TaskDay;
  streakExpiresAtMs: number;
  /** The last 7 dates with a completed task. */
  recentTaskDates: string[];
  counters: Counters;
  trading: TradingTotals;
  /** Trades closed on `utcDate`, of which only the first few count toward `weekXp`. */
  dailyCloses: { utcDate: string; count: number } | null;
  /** ISO timestamps of the unlocked achievements. */
  unlockTimes: Partial<Record<AchievementCode, string>>;
  /** Not yet acknowledged by the app, oldest first. */
  celebrations: (CelebrationContent & { id: number })[];
  lastCelebrationId: number;
}

type ProgressUser = Pick<
  UserRow,
  'id' | 'timeZone' | 'xp' | 'league' | 'leagueGroupId' | 'streakDays' | 'lastTaskDate'
>;

export interface Progress {
  user: ProgressUser;
  state: ProgressState;
}

export function createInitialState(user: { id: string; timeZone: string }, now: Date): ProgressState {
  return {
    day: startFirstDay(user, now),
    streakExpiresAtMs: 0,
    recentTaskDates: [],
    counters: {},
    trading: EMPTY_TRADING_TOTALS,
    dailyCloses: null,
    unlockTimes: {},
    celebrations: [],
    lastCelebrationId: 0,
  };
}
