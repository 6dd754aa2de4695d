import { daysInWeek } from 'date-fns/constants';
import { Big } from '../../decimal.js';
import { getUtcDate } from '../../localDate.js';
import { findNewAchievementCodes } from './achievements.js';
import type { Activity, ClosedTradeActivity } from './activity.js';
import { getCounterNames, incrementCounters } from './counters.js';
import { advanceTasks, type DailyTask, type TaskType } from './dailyTasks.js';
import { calculateLevel } from './level.js';
import type { CelebrationContent, Progress } from './progressState.js';
import { getStreakExpiryMs, hasStreakExpired } from './streak.js';
import { hasDayEnded, startDay } from './taskDay.js';
import { addClosedTrade } from './tradingStatistics.js';

const CLOSED_TRADE_XP = 5;
const MAX_LEAGUE_TRADES_PER_UTC_DAY = 5;
const MAX_PENDING_CELEBRATION_COUNT = 8;

export interface XpAward {
  /** Unique per user. */
  source: string;
  /** Null for a closed trade. */
  taskType: TaskType | null;
  xp: number;
  weekXp: number;
}

// The steps below mutate a draft that `calculateProgress` owns.

function queueCelebration({ state }: Progress, content: CelebrationContent): void {
  state.lastCelebrationId += 1;
  state.celebrations = [...state.celebrations, { ...content, id: state.lastCelebrationId }].slice(
    -MAX_PENDING_CELEBRATION_COUNT,
  );
}

function applyElapsedTime({ user, state }: Progress, now: Date): void {
  if (user.streakDays > 0 && hasStreakExpired({ user, state }, now)) user.streakDays = 0;
  if (!hasDayEnded(state.day, user.timeZone, now)) return;

  const previousMonth = state.day.date.slice(0, 'YYYY-MM'.length);
  state.day = startDay(user, now);
  if (state.day.date.startsWith(previousMonth)) return;
  if (new Big(state.trading.monthPnlUsdt).gt('0'))
    state.counters = incrementCounters(state.counters, ['profitableMonthCount']);
  state.trading = { ...state.trading, monthPnlUsdt: '0' };
}

function applyClosedTrade({ state }: Progress, trade: ClosedTradeActivity, now: Date): XpAward {
  const utcDate = getUtcDate(now);
  const count = state.dailyCloses?.utcDate === utcDate ? state.dailyCloses.count + 1 : 1;
  state.dailyCloses = { utcDate, count };
  state.trading = addClosedTrade(state.trading, trade);
  return {
    source: `trade:${trade.tradeId}`,
    taskType: null,
    xp: CLOSED_TRADE_XP,
    weekXp: count <= MAX_LEAGUE_TRADES_PER_UTC_DAY ? CLOSED_TRADE_XP : 0,
  };
}

function applyCompletedTask(draft: Progress, { type, target, xpReward }: DailyTask): XpAward {
  const { user, state } = draft;
  const { date } = state.day;
  if (user.lastTaskDate !== date) {
    user.streakDays += 1;
    user.lastTaskDate = date;
    state.streakExpiresAtMs = getStreakExpiryMs(state.day, user.timeZone);
    state.recentTaskDates = [...state.recentTaskDates, date].slice(-daysInWeek);
  }
  state.counters = incrementCounters(state.counters, ['completedTaskCount']);
  queueCelebration(draft, { kind: 'task', taskType: type, target, xp: xpReward });
  return { source: `task:${date}:${type}`, taskType: type, xp: xpReward, weekXp: xpReward };
}

function applyActivity(draft: Progress, activity: Activity, now: Date): XpAward[] {
  const { user, state } = draft;
  const { tasks, completedTasks } = advanceTasks(state.day.tasks, activity);
  const isDayCompleted = completedTasks.length > 0 && tasks.every(({ done }) => done);
  state.day = { ...state.day, tasks };
  state.counters = incrementCounters(state.counters, getCounterNames(activity));
  if (isDayCompleted) state.counters = incrementCounters(state.counters, ['completedDayCount']);

  const awards = [
    ...(activity.type === 'trade_closed' ? [applyClosedTrade(draft, activity, now)] : []),
    ...completedTasks.map((task) => applyCompletedTask(draft, task)),
  ];
  const previousLevel = calculateLevel(user.xp);
  for (const { xp } of awards) user.xp += xp;
  const level = calculateLevel(user.xp);
  if (level > previousLevel) queueCelebration(draft, { kind: 'level', level });
  return awards;
}

function unlockAchievements(draft: Progress, now: Date): void {
  for (const code of findNewAchievementCodes(draft)) {
    draft.state.unlockTimes = { ...draft.state.unlockTimes, [code]: now.toISOString() };
    queueCelebration(draft, { kind: 'achievement', code });
  }
}

/** Brings `previous` up to `now` and then applies `activity`, if any. It does not modify its arguments. */
export function calculateProgress(previous: Progress, now: Date, activity?: Activity) {
  const progress: Progress = { user: { ...previous.user }, state: { ...previous.state } };
  applyElapsedTime(progress, now);
  const awards = activity ? applyActivity(progress, activity, now) : [];
  unlockAchievements(progress, now);
  return { progress, awards };
}
