import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  BUY,
  createArticleOpening,
  createClosedTrade,
  createTaskActivities,
  WATCHLIST_VISIT,
} from '../../../test/progress/activities.js';
import { DAY_MS, HOUR_MS } from '../../durations.js';
import { addCalendarDays } from '../../localDate.js';
import { ACHIEVEMENTS } from './achievements.js';
import type { Activity } from './activity.js';
import { generateTasks } from './dailyTasks.js';
import { calculateLevel, getLevelStartXp } from './level.js';
import { calculateProgress } from './progressRules.js';
import { createInitialState, type Progress } from './progressState.js';
import { serializeProgress } from './serializeProgress.js';

const START_TIME = '2027-01-06T12:00:00Z';
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
];

/** A user's progress on a clock that the test moves. */
function createLearner(timeZone = 'UTC', startTime: string | number = START_TIME) {
  let now = new Date(startTime);
  const user = {
    id: 'user',
    timeZone,
    xp: 0,
    league: 'iron',
    leagueGroupId: null,
    streakDays: 0,
    lastTaskDate: null,
  } as const;
  let progress: Progress = { user, state: createInitialState(user, now) };

  function applyActivity(activity?: Activity) {
    const result = calculateProgress(progress, now, activity);
    progress = result.progress;
    return result.awards;
  }
  function getOverview() {
    applyActivity();
    return serializeProgress(progress);
  }
  return {
    getOverview,
    applyActivities: (activities: Activity[]) => activities.flatMap(applyActivity),
    completeTask: () => createTaskActivities().flatMap(applyActivity),
    listUnlockedCodes: () =>
      getOverview().achievements.flatMap(({ code, unlockedAt }) => (unlockedAt ? code : [])),
    setTime: (time: string | number) => void (now = new Date(time)),
    advanceTime: (durationMs: number) => void (now = new Date(now.getTime() + durationMs)),
    setTimeZone: (zone: string) =>
      void (progress = { ...progress, user: { ...progress.user, timeZone: zone } }),
  };
}

const createClosedTrades = (...pnlValues: string[]) => pnlValues.map((pnlUsdt) => createClosedTrade(pnlUsdt));

describe('level', () => {
  it.each([
    [0, 1],
    [99, 1],
    [100, 2],
    [399, 2],
    [400, 3],
    [1240, 4],
    [1600, 5],
  ])('of %i XP is %i', (xp, level) => {
    expect(calculateLevel(xp)).toBe(level);
    expect(getLevelStartXp(level)).toBeLessThanOrEqual(xp);
    expect(getLevelStartXp(level + 1)).toBeGreaterThan(xp);
  });
});

describe('daily tasks', () => {
  const taskSets = Array.from({ length: 100 }, (_value, index) =>
    generateTasks('user', addCalendarDays('2027-01-01', index)),
  );

  it('are three of distinct types on every day', () => {
    expect(
      new Set(taskSets.map((tasks) => [tasks.length, new Set(tasks.map(({ type }) => type)).size].join())),
    ).toEqual(new Set(['3,3']));
  });

  it('vary in type, target and reward', () => {
    expect(
      new Set(taskSets.flat().map(({ type, target, xpReward }) => [type, target, xpReward].join())).size,
    ).toBe(9);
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

  it('are replaced exactly at local midnight', () => {
    const learner = createLearner('Asia/Tokyo');
    learner.setTime('2027-01-06T14:59:59.999Z');
    expect(learner.getOverview().taskDate).toBe('2027-01-06');
    learner.advanceTime(1);
    expect(learner.getOverview().taskDate).toBe('2027-01-07');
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

  it('is 0 after a missed day and restarts at 1', () => {
    const learner = createLearner();
    learner.completeTask();
    learner.setTime('2027-01-08T00:00:00Z');
    expect(learner.getOverview().streakDays).toBe(0);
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

  it("marks the week's days with a completed task", () => {
    const learner = createLearner('UTC', '2027-01-03T12:00:00Z');
    for (const dayCount of [0, 1, 2]) {
      learner.advanceTime(dayCount * DAY_MS);
      learner.completeTask();
    }
    expect(learner.getOverview().streakWeek.map(({ done }) => Number(done))).toEqual([1, 0, 1, 0, 0, 0, 0]);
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

describe('weekXp', () => {
  it('counts only the first 5 closed trades of each UTC day', () => {
    const learner = createLearner('Asia/Tokyo', '2027-01-06T23:00:00Z');
    const closeTrades = (count: number) =>
      learner
        .applyActivities(Array.from({ length: count }, () => createClosedTrade()))
        .flatMap(({ taskType, xp, weekXp }) => (taskType ? [] : `${weekXp}/${xp}`));
    expect(closeTrades(6)).toEqual(['5/5', '5/5', '5/5', '5/5', '5/5', '0/5']);
    learner.advanceTime(HOUR_MS);
    expect(closeTrades(1)).toEqual(['5/5']);
  });
});

describe('statistics', () => {
  it('are null before the first closed trade', () => {
    expect(createLearner().getOverview().statistics).toMatchObject({
      winRatePct: null,
      averageHoldMs: null,
      profitFactor: null,
      bestTrade: null,
    });
  });

  it('summarise all closed trades', () => {
    const learner = createLearner();
    const bestTrade = createClosedTrade('200.5', { coinId: 'solana', holdMs: 300_000 });
    learner.applyActivities([createClosedTrade('50'), bestTrade, ...createClosedTrades('-100', '49.5')]);
    expect(learner.getOverview().statistics).toEqual({
      closedTradeCount: 4,
      winRatePct: 75,
      averageHoldMs: 120_000,
      profitFactor: 3,
      currentWinStreak: 1,
      bestWinStreak: 2,
      bestTrade: { id: bestTrade.tradeId, coinId: 'solana', pnlUsdt: '200.5' },
    });
  });

  it('end a win streak at a P/L of exactly 0', () => {
    const learner = createLearner();
    learner.applyActivities(createClosedTrades('1', '0'));
    expect(learner.getOverview().statistics).toMatchObject({ currentWinStreak: 0, bestWinStreak: 1 });
  });
});

describe('achievements', () => {
  const repeatActivity = (count: number, activity: Activity) => Array.from({ length: count }, () => activity);

  it('number at least 24, with distinct codes', () => {
    expect(new Set(ACHIEVEMENTS.map(({ code }) => code)).size).toBe(ACHIEVEMENTS.length);
    expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(24);
  });

  it.each<[string, Activity[], Activity]>([
    ['first_trade', [], BUY],
    [
      'ten_wins',
      [...repeatActivity(9, createClosedTrade('1')), createClosedTrade('0')],
      createClosedTrade('1'),
    ],
    [
      'small_positions_5',
      [...repeatActivity(4, { ...BUY, positionShare: 0.1 }), { ...BUY, positionShare: 0.101 }],
      { ...BUY, positionShare: 0.1 },
    ],
    ['small_losses_3', createClosedTrades('-1', '-50', '-50.01', '0'), createClosedTrade('-50')],
    [
      'long_hold_win',
      [createClosedTrade('1', { holdMs: DAY_MS - 1 }), createClosedTrade('-1', { holdMs: DAY_MS })],
      createClosedTrade('1', { holdMs: DAY_MS }),
    ],
    [
      'all_daily_tasks',
      [...repeatActivity(3, BUY), WATCHLIST_VISIT, createArticleOpening()],
      createArticleOpening(),
    ],
    ['first_review', [], { type: 'review_read', feedbackId: 'id' }],
    ['first_improved_habit', [], { type: 'habit_improved', habitCode: 'overtrading' }],
  ])('unlock %s exactly at its target', (code, earlierActivities, lastActivity) => {
    const learner = createLearner();
    learner.applyActivities(earlierActivities);
    expect(learner.listUnlockedCodes()).not.toContain(code);
    learner.applyActivities([lastActivity]);
    expect(learner.listUnlockedCodes()).toContain(code);
  });

  it('keep streak_7 unlocked after the streak is lost', () => {
    const learner = createLearner();
    for (let day = 0; day < 7; day++) {
      learner.completeTask();
      learner.advanceTime(DAY_MS);
    }
    learner.advanceTime(DAY_MS);
    expect(learner.getOverview().achievements).toContainEqual({
      code: 'streak_7',
      metric: 'streakDays',
      progress: 7,
      target: 7,
      unlockedAt: '2027-01-12T12:00:00.000Z',
    });
  });

  it('unlock first_profitable_month only when the local month has finished', () => {
    const learner = createLearner('America/Los_Angeles');
    learner.applyActivities(createClosedTrades('10', '-9.99'));
    learner.setTime('2027-01-31T23:59:59-08:00');
    expect(learner.listUnlockedCodes()).not.toContain('first_profitable_month');
    learner.advanceTime(1000);
    expect(learner.listUnlockedCodes()).toContain('first_profitable_month');
  });

  it('judge each month by its own P/L, where 0 is not a profit', () => {
    const learner = createLearner();
    for (const pnlValues of [['-100'], ['10', '-10'], ['1'], []]) {
      learner.applyActivities(createClosedTrades(...pnlValues));
      learner.advanceTime(31 * DAY_MS);
    }
    expect(
      learner.getOverview().achievements.find(({ code }) => code === 'profitable_months_3')?.progress,
    ).toBe(1);
  });
});

describe('celebrations', () => {
  it('are queued once for a task, an achievement and a level', () => {
    const learner = createLearner();
    learner.applyActivities([BUY, ...Array.from({ length: 16 }, () => createClosedTrade())]);
    expect(learner.getOverview().celebrations).toEqual([
      { id: 1, kind: 'achievement', code: 'first_trade' },
      { id: 2, kind: 'task', taskType: 'make_trade', target: 3, xp: 25 },
      { id: 3, kind: 'level', level: 2 },
    ]);
  });
});
