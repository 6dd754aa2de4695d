import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUY, createClosedTrade, WATCHLIST_VISIT } from '../../../test/progress/activities.js';
import { createLearner, START_TIME } from '../../../test/progress/learner.js';
import { DAY_MS, HOUR_MS } from '../../durations.js';
import { addCalendarDays } from '../../localDate.js';
import type { Activity } from './activity.js';
import { advanceTasks, createFirstDayTasks, generateTasks, TASK_TYPES, type TaskType } from './dailyTasks.js';

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
];

describe('daily tasks', () => {
  const taskSets = Array.from({ length: 100 }, (_value, index) =>
    generateTasks('user', addCalendarDays('2027-01-01', index)),
  );

  it('are of three distinct types on every day', () => {
    for (const tasks of taskSets) expect(new Set(tasks.map(({ type }) => type)).size).toBe(3);
  });

  it('give 10, 15 and 25 XP on every day', () => {
    for (const tasks of [createFirstDayTasks(), ...taskSets])
      expect(tasks.map(({ xpReward }) => xpReward)).toEqual([10, 15, 25]);
  });

  it('include every type', () => {
    expect(new Set(taskSets.flat().map(({ type }) => type))).toEqual(new Set(TASK_TYPES));
  });

  it('never give close_profit the largest reward', () => {
    expect(taskSets.flat()).not.toContainEqual(
      expect.objectContaining({ type: 'close_profit', xpReward: 25 }),
    );
  });

  it.each<[TaskType, Activity]>([
    ['plan_trade', { type: 'trade_planned', tradeId: 'id', costUsdt: '1' }],
    ['finish_lesson', { type: 'lesson_finished', isFirstCompletion: false }],
    ['finish_replay', { type: 'replay_finished', replayId: 'id' }],
  ])('complete %s with %o', (type, activity) => {
    const task = { type, target: 1, progress: 0, xpReward: 25, done: false };
    expect(advanceTasks([task], activity).completedTasks).toEqual([{ ...task, progress: 1, done: true }]);
  });

  it('give exactly 5 XP for a first profitable buy and sell', () => {
    expect(createLearner().applyActivities([BUY, createClosedTrade('3000')])).toMatchObject([
      { taskType: null, xp: 5 },
    ]);
  });

  it('list trade XP and task XP separately', () => {
    expect(createLearner().applyActivities([BUY, BUY, createClosedTrade()])).toMatchObject([
      { taskType: null, xp: 5 },
      { taskType: 'make_trade', xp: 25 },
    ]);
  });

  it('reward a completed task once', () => {
    expect(createLearner().applyActivities([WATCHLIST_VISIT, WATCHLIST_VISIT])).toHaveLength(1);
  });

  it.each([
    ['0.01', true],
    ['0', false],
    ['-1', false],
  ])('count a P/L of %s toward close_profit: %s', (pnlUsdt, isDone) => {
    const learner = createLearner();
    const findTask = () => learner.getOverview().tasks.find(({ type }) => type === 'close_profit');
    while (!findTask()) learner.advanceTime(DAY_MS);
    learner.applyActivities([createClosedTrade(pnlUsdt)]);
    expect(findTask()?.done).toBe(isDone);
  });

  it.each([
    ['2027-01-06T23:59:59.999+09:00', '2027-01-06'],
    ['2027-01-07T00:00:00.000+09:00', '2027-01-07'],
  ])('at %s in Tokyo are those of %s', (time, expectedDate) => {
    const learner = createLearner('Asia/Tokyo');
    learner.setTime(time);
    expect(learner.getOverview().taskDate).toBe(expectedDate);
  });
});

describe('streak', () => {
  it('rises by 1 a day, however many tasks are done', () => {
    const learner = createLearner();
    learner.completeTask();
    learner.setTime('2027-01-07T23:59:59.999Z');
    learner.completeTask();
    expect(learner.getOverview().streakDays).toBe(2);
  });

  it('is 0 after a missed day', () => {
    const learner = createLearner();
    learner.completeTask();
    learner.setTime('2027-01-08T00:00:00Z');
    expect(learner.getOverview().streakDays).toBe(0);
  });

  it('restarts at 1 after a missed day', () => {
    const learner = createLearner();
    learner.completeTask();
    learner.setTime('2027-01-08T00:00:00Z');
    learner.completeTask();
    expect(learner.getOverview().streakDays).toBe(1);
  });

  it('treats the 25 hours of 31 October 2027 in Berlin as one day', () => {
    const learner = createLearner('Europe/Berlin', '2027-10-30T12:00:00+02:00');
    learner.completeTask();
    learner.setTime('2027-10-31T00:00:00+02:00');
    learner.completeTask();
    learner.setTime('2027-10-31T23:59:59+01:00');
    expect(learner.completeTask()).toEqual([]);
    expect(learner.getOverview()).toMatchObject({ taskDate: '2027-10-31', streakDays: 2 });
  });
});

describe('a change of time zone', () => {
  const zoneChanges = fc.record({
    oldZone: fc.constantFrom(...TIME_ZONES),
    newZone: fc.constantFrom(...TIME_ZONES),
    startMs: fc.integer({ min: 0, max: 365 * 24 }).map((hour) => Date.parse(START_TIME) + hour * HOUR_MS),
  });
  const options = { seed: 1, numRuns: 150 };

  it('never gives a second set of tasks', () => {
    fc.assert(
      fc.property(zoneChanges, ({ oldZone, newZone, startMs }) => {
        const learner = createLearner(oldZone, startMs);
        learner.completeTask();
        const { tasks, tasksEndAt } = learner.getOverview();
        learner.setTimeZone(newZone);
        learner.setTime(Date.parse(tasksEndAt) - 1);
        expect(learner.getOverview().tasks).toEqual(tasks);
      }),
      options,
    );
  });

  it('never repeats a date', () => {
    fc.assert(
      fc.property(zoneChanges, ({ oldZone, newZone, startMs }) => {
        const learner = createLearner(oldZone, startMs);
        learner.setTimeZone(newZone);
        const { taskDate, tasksEndAt } = learner.getOverview();
        learner.setTime(tasksEndAt);
        expect(learner.getOverview().taskDate > taskDate).toBe(true);
      }),
      options,
    );
  });

  it('never breaks the streak of a user who does a task at the end of each day', () => {
    fc.assert(
      fc.property(zoneChanges, ({ oldZone, newZone, startMs }) => {
        const learner = createLearner(oldZone, startMs);
        learner.completeTask();
        learner.setTimeZone(newZone);
        for (let day = 0; day < 3; day++) {
          learner.setTime(learner.getOverview().tasksEndAt);
          learner.setTime(Date.parse(learner.getOverview().tasksEndAt) - 1);
          learner.completeTask();
        }
        expect(learner.getOverview().streakDays).toBe(4);
      }),
      options,
    );
  });
});
