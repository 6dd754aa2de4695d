import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { runInUserTransaction } from '../../src/features/accounts/userTransaction.js';
import { rollOverLeaguesJob } from '../../src/features/progress/leagues/jobs.js';
import { leagueGroups, leagueWeeks } from '../../src/features/progress/leagues/tables.js';
import { recordActivity } from '../../src/features/progress/recordActivity.js';
import { userProgress } from '../../src/features/progress/tables.js';
import type { League } from '../../src/progressSummary.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitForBlockedQuery } from '../support/waitForBlockedQuery.js';
import { createClosedTrade, createPerfectDayActivities, submitActivity } from './activities.js';

const NEXT_MONDAY = '2027-01-11T00:00:00.000Z';
const SIX_SILVER_RESULT = ['gold', 'gold', 'gold', 'gold', 'gold', 'bronze'];

const server = useTestServer();
const runRollover = () => rollOverLeaguesJob.run(server.dependencies, {});
const getLeaderboard = async (user: TestUser) => (await user.get('/v1/leaderboard')).body;

async function createLeagueUser(league: League): Promise<TestUser> {
  const user = await server.createUser();
  await server.database.insert(userProgress).values({ userId: user.id, league });
  return user;
}

/** In rank order. */
async function createGroup(league: League, memberCount: number): Promise<TestUser[]> {
  const members = [];
  for (let index = 0; index < memberCount; index++) {
    const user = await createLeagueUser(league);
    await submitActivity(server, user, createClosedTrade());
    await server.database
      .update(leagueWeeks)
      .set({ weekXp: 1000 - index })
      .where(eq(leagueWeeks.userId, user.id));
    members.push(user);
  }
  return members;
}

/** Read from the table, since a request would calculate a missing result itself. */
async function readStoredLeagues(members: TestUser[]) {
  const weeks = await server.database
    .select()
    .from(leagueWeeks)
    .where(eq(leagueWeeks.weekStart, '2027-01-04'));
  return members.map(({ id }) => weeks.find(({ userId }) => userId === id)?.nextLeague);
}

describe('joining a group', () => {
  it('leaves a user without XP unranked', async () => {
    await createGroup('iron', 1);
    expect(await getLeaderboard(await server.createUser())).toEqual({
      rows: [],
      standing: {
        league: 'iron',
        rank: null,
        weekXp: 0,
        rankedCount: 0,
        movement: 'none',
        weekEndsAt: NEXT_MONDAY,
      },
    });
  });

  it('fills groups of 30 under concurrent joins', async () => {
    const learners = await Promise.all(Array.from({ length: 64 }, () => server.createUser()));
    await Promise.all(learners.map((user) => submitActivity(server, user, createClosedTrade())));
    const memberships = await server.database.select().from(leagueWeeks);
    const groups = await server.database.select().from(leagueGroups);
    const groupSizes = groups.map(({ id }) => memberships.filter(({ groupId }) => groupId === id).length);
    expect(groupSizes.toSorted((first, second) => first - second)).toEqual([4, 30, 30]);
  });

  it('joins a user while the join of another has not committed', async () => {
    const [member] = await createGroup('iron', 1);
    const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
    await runInUserTransaction(server.dependencies, firstUser.id, async (transaction) => {
      await recordActivity(transaction, firstUser.id, createClosedTrade(), server.clock.now());
      await submitActivity(server, secondUser, createClosedTrade());
    });
    expect((await getLeaderboard(member)).rows).toHaveLength(3);
  });

  it('gives the slot of a join that rolled back to the next user', async () => {
    const [member] = await createGroup('iron', 29);
    const user = await server.createUser();
    const attempt = runInUserTransaction(server.dependencies, user.id, async (transaction) => {
      await recordActivity(transaction, user.id, createClosedTrade(), server.clock.now());
      throw new Error('Rolled back');
    });
    await expect(attempt).rejects.toThrow('Rolled back');
    await createGroup('iron', 1);
    expect((await getLeaderboard(member)).rows).toHaveLength(30);
  });

  it('ranks a user whose join commits during the rollover', async () => {
    const [member] = await createGroup('silver', 1);
    const user = await createLeagueUser('silver');
    const { rollover } = await runInUserTransaction(server.dependencies, user.id, async (transaction) => {
      await recordActivity(transaction, user.id, createClosedTrade(), server.clock.now());
      server.clock.set(NEXT_MONDAY);
      const rollover = runRollover();
      await waitForBlockedQuery(server.database);
      return { rollover };
    });
    await rollover;
    expect(await readStoredLeagues([member, user])).toEqual(['gold', 'gold']);
  });

  it("gives a deleted account's slot to the next user", async () => {
    const [deletedUser, member] = await createGroup('iron', 30);
    await deletedUser.delete('/v1/me');
    await createGroup('iron', 1);
    expect((await getLeaderboard(member)).rows).toHaveLength(30);
  });

  it("counts seven days' tasks of a week that overlaps eight local days", async () => {
    const user = await server.createUser({ timeZone: 'Asia/Tokyo' });
    for (const day of ['04', '05', '06', '07', '08', '09', '10', '11']) {
      server.clock.set(day === '11' ? '2027-01-11T08:00:00+09:00' : `2027-01-${day}T12:00:00+09:00`);
      for (const activity of createPerfectDayActivities()) await submitActivity(server, user, activity);
    }
    const tradeXp = 8 * 5;
    expect((await user.get('/v1/progress')).body).toMatchObject({
      xp: 400 + tradeXp,
      standing: { weekXp: 350 + tradeXp },
    });
  });

  it('settles the previous group first when the rollover has not run', async () => {
    const members = await createGroup('silver', 6);
    server.clock.set(NEXT_MONDAY);
    await Promise.all(members.map((user) => submitActivity(server, user, createClosedTrade())));
    await runRollover();
    expect(await readStoredLeagues(members)).toEqual(SIX_SILVER_RESULT);
    expect((await getLeaderboard(members[0])).standing).toMatchObject({ league: 'gold', rankedCount: 5 });
  });

  it('puts XP dated just before an already settled Monday into the new week', async () => {
    const [user] = await createGroup('silver', 1);
    server.clock.set(NEXT_MONDAY);
    await runRollover();
    server.clock.advance(-1);
    await submitActivity(server, user, createClosedTrade());
    server.clock.set(NEXT_MONDAY);
    expect((await getLeaderboard(user)).standing).toMatchObject({ league: 'gold', weekXp: 5 });
  });
});

describe('GET /v1/leaderboard', () => {
  it("lists only the user's group, with display names and no ids", async () => {
    await createGroup('gold', 1);
    const [first, second] = await createGroup('silver', 2);
    expect((await getLeaderboard(second)).rows).toEqual([
      { rank: 1, displayName: first.displayName, weekXp: 1000, movement: 'up' },
      { rank: 2, displayName: second.displayName, weekXp: 999, movement: 'up' },
    ]);
  });

  it('gives a tie to whoever reached the score first', async () => {
    const [firstToJoin, firstToReach] = [await server.createUser(), await server.createUser()];
    for (const user of [firstToJoin, firstToReach, firstToReach, firstToJoin]) {
      server.clock.advance(1);
      await submitActivity(server, user, createClosedTrade());
    }
    expect((await getLeaderboard(firstToReach)).standing).toMatchObject({ rank: 1, weekXp: 10 });
  });

  it('drops a deleted account at once', async () => {
    const [first, second] = await createGroup('silver', 2);
    await first.delete('/v1/me');
    expect((await getLeaderboard(second)).rows).toMatchObject([{ rank: 1, displayName: second.displayName }]);
  });
});

describe('roll_over_leagues', () => {
  it('acceptance check 10: moves the user ranked 3rd in Silver to Gold', async () => {
    const members = await createGroup('silver', 30);
    server.clock.set(NEXT_MONDAY);
    await runRollover();
    expect(await readStoredLeagues(members)).toEqual([
      ...Array(5).fill('gold'),
      ...Array(20).fill('silver'),
      ...Array(5).fill('bronze'),
    ]);
    expect((await members[2].get('/v1/me')).body.league).toBe('gold');
  });

  it("moves six Silver users exactly as the leaderboard's zones showed", async () => {
    const members = await createGroup('silver', 6);
    const { rows } = await getLeaderboard(members[0]);
    server.clock.set(NEXT_MONDAY);
    await runRollover();
    expect(rows.map(({ movement }) => movement)).toEqual(['up', 'up', 'up', 'up', 'up', 'down']);
    expect(await readStoredLeagues(members)).toEqual(SIX_SILVER_RESULT);
  });

  it('does nothing before Monday 00:00 UTC', async () => {
    const members = await createGroup('silver', 1);
    server.clock.set('2027-01-10T23:59:59.999Z');
    await runRollover();
    expect(await readStoredLeagues(members)).toEqual([null]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['twice', () => runRollover().then(runRollover)],
    ['twice at once', () => Promise.all([runRollover(), runRollover()])],
    ['two days late', () => (server.clock.advance(2 * DAY_MS), runRollover())],
    ['three weeks late', () => (server.clock.advance(21 * DAY_MS), runRollover())],
  ])('gives the on-time result when it runs %s', async (_description, runSchedule) => {
    const members = await createGroup('silver', 6);
    server.clock.set(NEXT_MONDAY);
    await runSchedule();
    expect(await readStoredLeagues(members)).toEqual(SIX_SILVER_RESULT);
  });

  it('keeps an unranked user in their league', async () => {
    const user = await createLeagueUser('gold');
    server.clock.set(NEXT_MONDAY);
    await runRollover();
    expect((await user.get('/v1/progress')).body).toMatchObject({
      standing: { league: 'gold' },
      leagueResult: null,
    });
  });
});

describe("last week's result", () => {
  it('is returned with its achievement', async () => {
    const [, user] = await createGroup('silver', 2);
    server.clock.set(NEXT_MONDAY);
    const { leagueResult, celebrations } = (await user.get('/v1/progress')).body;
    expect(leagueResult).toEqual({
      groupId: expect.any(String),
      league: 'silver',
      nextLeague: 'gold',
      movement: 'up',
      rank: 2,
      weekXp: 999,
    });
    expect(celebrations.at(-1)).toMatchObject({ code: 'league_gold' });
  });

  it('is not returned once it is acknowledged', async () => {
    const [user] = await createGroup('silver', 1);
    server.clock.set(NEXT_MONDAY);
    const { leagueResult } = (await user.get('/v1/progress')).body;
    await user.post('/v1/leaderboard/acknowledgements', { groupId: leagueResult.groupId });
    expect((await user.get('/v1/progress')).body.leagueResult).toBeNull();
  });
});
