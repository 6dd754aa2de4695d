import type { League } from '../../progressSummary.js';
import type { AchievementCode } from './achievements.js';
import type { TaskType } from './dailyTasks.js';
import type { Statistics } from './statistics.js';
import type { TaskDay } from './taskDay.js';

export type CelebrationContent =
  | { kind: 'task'; taskType: TaskType; target: number; xp: number }
  | { kind: 'level'; level: number }
  | { kind: 'achievement'; code: AchievementCode };

export type Celebration = CelebrationContent & { id: number };

/** The input and the result of the rules. Its size does not depend on the length of the user's history. */
export interface Progress {
  userId: string;
  timeZone: string;
  xp: number;
  league: League;
  leagueGroupId: string | null;
  streakDays: number;
  lastTaskDate: string | null;
  streakExpiresAt: Date | null;
  lastCelebrationId: number;
  day: TaskDay;
  statistics: Statistics;
  /** Has an entry for each unlocked achievement. */
  unlockTimes: Partial<Record<AchievementCode, Date>>;
}

/** `day` is null until the user's first tasks are generated, and `statistics` until its row is inserted. */
export type StoredProgress = Omit<Progress, 'day' | 'statistics'> & {
  day: TaskDay | null;
  statistics: Statistics | null;
};

export function createEmptyProgress(userId: string, timeZone: string): StoredProgress {
  return {
    userId,
    timeZone,
    xp: 0,
    league: 'iron',
    leagueGroupId: null,
    streakDays: 0,
    lastTaskDate: null,
    streakExpiresAt: null,
    lastCelebrationId: 0,
    day: null,
    statistics: null,
    unlockTimes: {},
  };
}
