import { daysInWeek } from 'date-fns/constants';
import { addCalendarDays } from '../../localDate.js';
import { ACHIEVEMENTS, getMetricValue } from './achievements.js';
import { calculateLevel, getLevelStartXp } from './level.js';
import type { Progress } from './progress.js';
import type { ProgressOverview } from './schemas.js';
import { summarizeTrading } from './statistics.js';
import { getDayEndMs } from './taskDay.js';

export function listStreakWeek(weekStartDate: string, streakDates: string[]): ProgressOverview['streakWeek'] {
  return Array.from({ length: daysInWeek }, (_value, index) => {
    const date = addCalendarDays(weekStartDate, index);
    return { date, done: streakDates.includes(date) };
  });
}

function listAchievements(progress: Progress): ProgressOverview['achievements'] {
  return ACHIEVEMENTS.map(({ code, metric, target }) => {
    const unlockedAt = progress.unlockTimes[code]?.toISOString() ?? null;
    return {
      code,
      metric,
      target,
      unlockedAt,
      progress: unlockedAt ? target : getMetricValue(progress, metric),
    };
  });
}

export function serializeProgress(progress: Progress) {
  const { date, tasks } = progress.day;
  const level = calculateLevel(progress.xp);
  return {
    xp: progress.xp,
    level,
    levelStartXp: getLevelStartXp(level),
    nextLevelXp: getLevelStartXp(level + 1),
    streakDays: progress.streakDays,
    taskDate: date,
    tasksEndAt: new Date(getDayEndMs(progress.day, progress.timeZone)).toISOString(),
    tasks: tasks.map((task) => ({ ...task, id: `${date}:${task.type}`, date })),
    achievements: listAchievements(progress),
    statistics: summarizeTrading(progress.statistics),
  };
}
