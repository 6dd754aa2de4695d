import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { runInUserTransaction } from '../../src/features/accounts/userTransaction.js';
import { generateDailyTasksJob } from '../../src/features/progress/jobs.js';
import { leagueWeeks } from '../../src/features/progress/leagues/tables.js';
import { recordActivity } from '../../src/features/progress/recordActivity.js';
import { userProgress, xpAwards } from '../../src/features/progress/tables.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  BUY,
  createArticleOpening,
  createClosedTrade,
  createTaskActivities,
  submitActivity,
  WATCHLIST_VISIT,
} from './activities.js';

const server = useTestServer();
const getProgress = async (user: TestUser) => (await user.get('/v1/progress')).body;

describe('GET /v1/progress', () => {
  it('refuses a guest', async () => {
    expect((await server.guest.get('/v1/progress')).status).toBe(401);
  });

  it('gives a new user the first-day tasks', async () => {
    expect(await getProgress(await server.createUser({ timeZone: 'Europe/Istanbul' }))).toMatchObject({
      xp: 0,
      level: 1,
      nextLevelXp: 100,
      tasksEndAt: '2027-01-06T21:00:00.000Z',
      tasks: [{ type: 'check_watchlist' }, { type: 'read_news' }, { type: 'make_trade', target: 3 }],
      standing: { league: 'iron', rank: null, weekXp: 0 },
    });
  });

  it.each([
    ['/v1/progress', 1, 1],
    ['/v1/progress', 2, 0],
    ['/v1/me', 1, 1],
    ['/v1/me', 2, 0],
  ])(
    'shows on %s, %i days after the last task, a streak of %i',
    async (path, dayCount, expectedStreakDays) => {
      const user = await server.createUser();
      await submitActivity(server, user, WATCHLIST_VISIT);
      server.clock.advance(dayCount * DAY_MS);
      expect((await user.get(path)).body.streakDays).toBe(expectedStreakDays);
    },
  );

  it("marks the week's days with a completed task", async () => {
    const user = await server.createUser();
    for (const date of ['2027-01-03', '2027-01-04', '2027-01-06']) {
      server.clock.set(date);
      for (const activity of createTaskActivities()) await submitActivity(server, user, activity);
    }
    expect((await getProgress(user)).streakWeek).toEqual([
      { date: '2027-01-04', done: true },
      { date: '2027-01-05', done: false },
      { date: '2027-01-06', done: true },
      { date: '2027-01-07', done: false },
      { date: '2027-01-08', done: false },
      { date: '2027-01-09', done: false },
      { date: '2027-01-10', done: false },
    ]);
  });

  it('keeps the newest 8 celebrations', async () => {
    const user = await server.createUser();
    for (let day = 0; day < 10; day++) {
      server.clock.advance(DAY_MS);
      for (const activity of createTaskActivities()) await submitActivity(server, user, activity);
    }
    expect((await getProgress(user)).celebrations).toHaveLength(8);
  });

  it('keeps the tasks and the streak when the profile moves to a zone where it is already tomorrow', async () => {
    const user = await server.createUser({ timeZone: 'America/Los_Angeles' });
    await submitActivity(server, user, WATCHLIST_VISIT);
    const { tasks } = await getProgress(user);
    await user.patch('/v1/me', { timeZone: 'Pacific/Kiritimati' });
    expect(await getProgress(user)).toMatchObject({ tasks, streakDays: 1 });
  });

  it('drops acknowledged celebrations and keeps later ones', async () => {
    const user = await server.createUser();
    await submitActivity(server, user, BUY);
    const [shown] = (await getProgress(user)).celebrations;
    await submitActivity(server, user, WATCHLIST_VISIT);
    await user.post('/v1/progress/acknowledgements', { throughId: shown.id });
    expect((await getProgress(user)).celebrations).toMatchObject([
      { kind: 'task', taskType: 'check_watchlist' },
    ]);
  });
});

describe('GET /v1/me', () => {
  it("answers while the user's lock is held", async () => {
    const user = await server.createUser();
    const response = await runInUserTransaction(server.dependencies, user.id, () => user.get('/v1/me'));
    expect(response.status).toBe(200);
  });

  it('gives the result of a finished week without storing it', async () => {
    const user = await server.createUser();
    await submitActivity(server, user, WATCHLIST_VISIT);
    const selectRows = () =>
      Promise.all([server.database.select().from(userProgress), server.database.select().from(leagueWeeks)]);
    const originalRows = await selectRows();
    server.clock.advance(7 * DAY_MS);
    expect((await user.get('/v1/me')).body).toMatchObject({
      league: 'bronze',
      leagueGroupId: null,
      streakDays: 0,
    });
    expect(await selectRows()).toEqual(originalRows);
  });
});

describe('recordActivity', () => {
  it('counts an article once, also on a later day', async () => {
    const user = await server.createUser();
    await submitActivity(server, user, createArticleOpening('same'));
    await submitActivity(server, user, createArticleOpening('same'));
    server.clock.advance(DAY_MS);
    await submitActivity(server, user, createArticleOpening('same'));
    expect((await getProgress(user)).achievements).toContainEqual({
      code: 'articles_25',
      metric: 'articleCount',
      progress: 1,
      target: 25,
      unlockedAt: null,
    });
  });

  it("keeps xp equal to the ledger's sum under concurrent first activities", async () => {
    const user = await server.createUser();
    await Promise.all(Array.from({ length: 12 }, () => submitActivity(server, user, createClosedTrade())));
    const ledger = await server.database.select().from(xpAwards);
    const expectedXp = 12 * 5 + 25;
    expect(ledger.reduce((sum, { xp }) => sum + xp, 0)).toBe(expectedXp);
    expect(await getProgress(user)).toMatchObject({ xp: expectedXp, standing: { weekXp: 5 * 5 + 25 } });
  });

  it('never awards one trade twice', async () => {
    const user = await server.createUser();
    const trade = createClosedTrade();
    await submitActivity(server, user, trade);
    await expect(submitActivity(server, user, trade)).rejects.toThrow();
    expect((await getProgress(user)).xp).toBe(5);
  });

  it('awards nothing when the SQL transaction of the cause rolls back', async () => {
    const user = await server.createUser();
    const attempt = runInUserTransaction(server.dependencies, user.id, async (transaction) => {
      await recordActivity(transaction, user.id, createClosedTrade(), server.clock.now());
      transaction.rollback();
    });
    await expect(attempt).rejects.toThrow('Rollback');
    expect(await getProgress(user)).toMatchObject({ xp: 0, standing: { rank: null } });
  });
});

describe('generate_daily_tasks', () => {
  it("stores the new day's tasks at each user's local midnight", async () => {
    const learners = [
      await server.createUser({ timeZone: 'Asia/Tokyo' }),
      await server.createUser({ timeZone: 'UTC' }),
    ];
    for (const user of learners) await submitActivity(server, user, WATCHLIST_VISIT);
    server.clock.set('2027-01-07T00:00:00+09:00');
    await generateDailyTasksJob.run(server.dependencies, {});
    const rows = await Promise.all(
      learners.map(({ id }) =>
        server.database.select().from(userProgress).where(eq(userProgress.userId, id)),
      ),
    );
    expect(rows.flat().map(({ taskDate }) => taskDate)).toEqual(['2027-01-07', '2027-01-06']);
  });
});
