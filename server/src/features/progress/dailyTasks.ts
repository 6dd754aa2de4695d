import { createHash } from 'node:crypto';
import { Big } from '../../decimal.js';
import type { Activity } from './activity.js';

export const TASK_TYPES = ['check_watchlist', 'read_news', 'make_trade', 'close_profit'] as const;

export type TaskType = (typeof TASK_TYPES)[number];

export interface DailyTask {
  type: TaskType;
  target: number;
  progress: number;
  xpReward: number;
  done: boolean;
}

const TASK_RULES: Record<TaskType, { maxTarget: number; getXpReward: (target: number) => number }> = {
  check_watchlist: { maxTarget: 1, getXpReward: () => 10 },
  read_news: { maxTarget: 4, getXpReward: (target) => 5 + 5 * target },
  make_trade: { maxTarget: 3, getXpReward: (target) => 10 + 5 * target },
  close_profit: { maxTarget: 1, getXpReward: () => 40 },
};

function createTask(type: TaskType, target: number): DailyTask {
  return { type, target, progress: 0, xpReward: TASK_RULES[type].getXpReward(target), done: false };
}

/** A first buy and sell complete none of these, so that they give exactly the trade's XP. */
export function createFirstDayTasks(): DailyTask[] {
  return [createTask('check_watchlist', 1), createTask('read_news', 2), createTask('make_trade', 3)];
}

/** Three tasks of distinct types. They depend only on the arguments, not on when they are generated. */
export function generateTasks(userId: string, date: string): DailyTask[] {
  const hash = createHash('sha256').update(`${userId}:${date}`).digest();
  const omittedIndex = hash.readUInt8(0) % TASK_TYPES.length;
  return TASK_TYPES.filter((_type, index) => index !== omittedIndex).map((type, index) =>
    createTask(type, 1 + (hash.readUInt8(index + 1) % TASK_RULES[type].maxTarget)),
  );
}

function isCountedByTask(activity: Activity, type: TaskType): boolean {
  switch (type) {
    case 'check_watchlist':
      return activity.type === 'watchlist_visited';
    case 'read_news':
      return activity.type === 'article_opened';
    case 'make_trade':
      return activity.type === 'buy_filled' || activity.type === 'trade_closed';
    case 'close_profit':
      return activity.type === 'trade_closed' && new Big(activity.pnlUsdt).gt('0');
  }
}

export function advanceTasks(tasks: DailyTask[], activity: Activity) {
  const advancedTasks = tasks.map((task) =>
    task.done || !isCountedByTask(activity, task.type)
      ? task
      : { ...task, progress: task.progress + 1, done: task.progress + 1 >= task.target },
  );
  return {
    tasks: advancedTasks,
    completedTasks: advancedTasks.filter((task, index) => task.done && task !== tasks[index]),
  };
}
