import { daysInWeek } from 'date-fns/constants';
import { addCalendarDays, getWeekStartDate } from '../../localDate.js';
import { ACHIEVEMENTS, getMetricValue } from './achievements.js';
import { calculateLevel, getLevelStartXp } from './level.js';
import type { Progress, ProgressState } from './progressState.js';
import type { ProgressOverview } from './schemas.js';
import { getDayEndMs } from './taskDay.js';
import { calculateStatistics } from './tradingStatistics.js';

function listStreakWeek({ day, recentTaskDates }: ProgressState): ProgressOverview['streakWeek'] {
  return Array.from({ length: daysInWeek }, (_value, index) => {
    const date = addCalendarDays(getWeekStartDate(day.date), index);
    return { date, done: recentTaskDates.includes(date) };
  });
}

function listAchievements(progress: Progress): ProgressOverview['achievements'] {
  return ACHIEVEMENTS.map(({ code, metric, target }) => {
    const unlockedAt = progress.state.unlockTimes[code] ?? null;
    return {
      code,
      metric,
      target,
      unlockedAt,
      progress: unlockedAt ? target : getMetricValue(progress, metric),
    };
  });
}

export function serializeProgress(progress: Progress): Omit<ProgressOverview, 'standing' | 'leagueResult'> {
  const { user, state } = progress;
  const { date, tasks } = state.day;
  const level = calculateLevel(user.xp);
  return {
    xp: user.xp,
    level,
    levelStartXp: getLevelStartXp(level),
    nextLevelXp: getLevelStartXp(level + 1),
    streakDays: user.streakDays,
    streakWeek: listStreakWeek(state),
    taskDate: date,
    tasksEndAt: new Date(getDayEndMs(state.day, user.timeZone)).toISOString(),
    tasks: tasks.map((task) => ({ ...task, id: `${date}:${task.type}`, date })),
    achievements: listAchievements(progress),
    statistics: calculateStatistics(state.trading),
    celebrations: state.celebrations,
  };
}
