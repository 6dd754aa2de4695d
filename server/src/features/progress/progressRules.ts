import { findNewAchievementCodes } from './achievements.js';
import type { Activity, ClosedTradeActivity } from './activity.js';
import { getCounterNames } from './counters.js';
import { advanceTasks, type DailyTask, type TaskType } from './dailyTasks.js';
import { calculateLevel } from './level.js';
import type { Celebration, CelebrationContent, Progress, StoredProgress } from './progress.js';
import { addClosedTrade, EMPTY_STATISTICS, finishMonth } from './statistics.js';
import { getCurrentStreakDays, getStreakExpiry } from './streak.js';
import { hasDayEnded, startDay, startFirstDay } from './taskDay.js';

const CLOSED_TRADE_XP = 5;
const MAX_LEAGUE_TRADES_PER_UTC_DAY = 5;

export interface XpAward {
  /** Unique per user. */
  source: string;
  /** Null for a closed trade. */
  taskType: TaskType | null;
  xp: number;
  /** What the award adds to `weekXp`, before the weekly limit on task XP. */
  weekXp: number;
}

export interface ProgressUpdate {
  progress: Progress;
  awards: XpAward[];
  celebrations: Celebration[];
}

// The steps below mutate an update that `calculateProgress` owns.

function addCelebration({ progress, celebrations }: ProgressUpdate, content: CelebrationContent): void {
  progress.lastCelebrationId += 1;
  celebrations.push({ ...content, id: progress.lastCelebrationId });
}

function applyElapsedTime({ progress }: ProgressUpdate, now: Date): void {
  progress.streakDays = getCurrentStreakDays(progress, now);
  if (!hasDayEnded(progress.day, progress.timeZone, now)) return;

  const previousMonth = progress.day.date.slice(0, 'YYYY-MM'.length);
  progress.day = startDay(progress, now);
  if (!progress.day.date.startsWith(previousMonth)) progress.statistics = finishMonth(progress.statistics);
}

function applyClosedTrade({ progress, awards }: ProgressUpdate, trade: ClosedTradeActivity, now: Date): void {
  progress.statistics = addClosedTrade(progress.statistics, trade, now);
  awards.push({
    source: `trade:${trade.tradeId}`,
    taskType: null,
    xp: CLOSED_TRADE_XP,
    weekXp: progress.statistics.dailyCloseCount <= MAX_LEAGUE_TRADES_PER_UTC_DAY ? CLOSED_TRADE_XP : 0,
  });
}

function applyCompletedTask(update: ProgressUpdate, { type, target, xpReward }: DailyTask): void {
  const { progress, awards } = update;
  const { date } = progress.day;
  if (progress.lastTaskDate !== date) {
    progress.streakDays += 1;
    progress.lastTaskDate = date;
    progress.streakExpiresAt = getStreakExpiry(progress.day, progress.timeZone);
  }
  progress.statistics.completedTaskCount += 1;
  addCelebration(update, { kind: 'task', taskType: type, target, xp: xpReward });
  awards.push({ source: `task:${date}:${type}`, taskType: type, xp: xpReward, weekXp: xpReward });
}

function applyActivity(update: ProgressUpdate, activity: Activity, now: Date): void {
  const { progress, awards } = update;
  for (const name of getCounterNames(activity)) progress.statistics[name] += 1;
  if (activity.type === 'trade_closed') applyClosedTrade(update, activity, now);

  const { tasks, completedTasks } = advanceTasks(progress.day.tasks, activity);
  progress.day = { ...progress.day, tasks };
  for (const task of completedTasks) applyCompletedTask(update, task);
  if (completedTasks.length > 0 && tasks.every(({ done }) => done))
    progress.statistics.completedDayCount += 1;

  const previousLevel = calculateLevel(progress.xp);
  for (const { xp } of awards) progress.xp += xp;
  const level = calculateLevel(progress.xp);
  if (level > previousLevel) addCelebration(update, { kind: 'level', level });
}

function unlockAchievements(update: ProgressUpdate, now: Date): void {
  for (const code of findNewAchievementCodes(update.progress)) {
    update.progress.unlockTimes[code] = now;
    addCelebration(update, { kind: 'achievement', code });
  }
}

/** Brings `stored` up to `now` and then applies `activity`, if any. It does not modify its arguments. */
export function calculateProgress(stored: StoredProgress, now: Date, activity?: Activity): ProgressUpdate {
  const progress: Progress = {
    ...stored,
    day: stored.day ?? startFirstDay(stored, now),
    statistics: { ...(stored.statistics ?? EMPTY_STATISTICS) },
    unlockTimes: { ...stored.unlockTimes },
  };
  const update: ProgressUpdate = { progress, awards: [], celebrations: [] };
  applyElapsedTime(update, now);
  if (activity) applyActivity(update, activity, now);
  unlockAchievements(update, now);
  return update;
}
