import { createHash } from 'node:crypto';
import { sum } from 'simple-statistics';
import { Big } from '../../decimal.js';
import type { Activity } from './activity.js';

export const TASK_TYPES = [
  'check_watchlist',
  'read_news',
  'make_trade',
  'close_profit',
  'plan_trade',
  'finish_lesson',
  'finish_replay',
] as const;

export type TaskType = (typeof TASK_TYPES)[number];

export interface DailyTask {
  type: TaskType;
  target: number;
  progress: number;
  xpReward: number;
  done: boolean;
}

type TaskOption = Pick<DailyTask, 'type' | 'target'>;

/** A day has one task of each tier. Every tier lists a type that no other does, so three distinct types always exist. */
const TASK_TIERS: { xpReward: number; options: TaskOption[] }[] = [
  {
    xpReward: 10,
    options: [
      { type: 'check_watchlist', target: 1 },
      { type: 'read_news', target: 1 },
    ],
  },
  {
    xpReward: 15,
    options: [
      { type: 'read_news', target: 2 },
      { type: 'close_profit', target: 1 },
      { type: 'finish_lesson', target: 1 },
    ],
  },
  {
    xpReward: 25,
    options: [
      { type: 'make_trade', target: 3 },
      { type: 'plan_trade', target: 1 },
      { type: 'finish_replay', target: 1 },
    ],
  },
];

export const DAILY_TASK_XP = sum(TASK_TIERS.map(({ xpReward }) => xpReward));

function createTask(option: TaskOption, xpReward: number): DailyTask {
  return { ...option, progress: 0, xpReward, done: false };
}

/** A first buy and sell complete none of these, so that they give exactly the trade's XP. */
export function createFirstDayTasks(): DailyTask[] {
  return [
    createTask({ type: 'check_watchlist', target: 1 }, 10),
    createTask({ type: 'read_news', target: 2 }, 15),
    createTask({ type: 'make_trade', target: 3 }, 25),
  ];
}

/** Three tasks of distinct types. They depend only on the arguments, not on when they are generated. */
export function generateTasks(userId: string, date: string): DailyTask[] {
  const hash = createHash('sha256').update(`${userId}:${date}`).digest();
  const tasks: DailyTask[] = [];
  for (const [tierIndex, { xpReward, options }] of TASK_TIERS.entries()) {
    const unusedOptions = options.filter((option) => !tasks.some(({ type }) => type === option.type));
    const option = unusedOptions[hash.readUInt8(tierIndex) % unusedOptions.length];
    if (!option) throw new Error(`The tier with xpReward ${xpReward} has no unused task type`);
    tasks.push(createTask(option, xpReward));
  }
  return tasks;
}

function isCountedByTask(activity: Activity, type: TaskType): boolean {
  switch (type) {
    case 'check_watchlist':
      return activity.type === 'watchlist_visited';
    case 'read_news':
      return activity.type === 'article_opened';
    case 'make_trade':
      return activity.type === 'buy_filled' || activity.type === 'trade_closed';
    case 'plan_trade':
      return activity.type === 'trade_planned';
    case 'finish_lesson':
      return activity.type === 'lesson_finished';
    case 'finish_replay':
      return activity.type === 'replay_finished';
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
