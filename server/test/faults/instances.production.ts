import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { leagueGroups, leagueWeeks } from '../../src/features/progress/leagues/tables.js';
import { userProgress } from '../../src/features/progress/tables.js';
import { useDeployment, waitUntil } from './useDeployment.js';

const deployment = useDeployment();

async function startTwoServers() {
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  await waitUntil(async () =>
    expect((await Promise.all(servers.map((server) => server.isLeader()))).sort()).toEqual([false, true]),
  );
  const [first, second] = servers;
  return (await first.isLeader()) ? { leader: first, follower: second } : { leader: second, follower: first };
}

const waitForPrice = (server: Awaited<ReturnType<typeof deployment.startServer>>, priceUsd: string) =>
  waitUntil(async () => expect((await server.getQuotes()).quotes[0]?.[1]).toBe(priceUsd));

it('polls from one instance', async () => {
  await startTwoServers();
  const countPolls = () =>
    deployment.feed.state.requests.filter(({ url }) => url.searchParams.get('page') === '1').length;
  deployment.feed.state.requests = [];
  const startTimeMs = Date.now();
  await waitUntil(() => expect(countPolls()).toBeGreaterThanOrEqual(8));
  // One instance polls at most once a second.
  expect(countPolls()).toBeLessThanOrEqual((Date.now() - startTimeMs) / 1000 + 2);
});

it('serves the same prices from both instances', async () => {
  const { leader, follower } = await startTwoServers();
  deployment.setBitcoinPrice(61_000);
  await waitForPrice(follower, '61000');
  await waitUntil(async () => expect(await follower.getQuotes()).toEqual(await leader.getQuotes()));
});

it('continues to poll from the other instance when the polling one is killed', async () => {
  const { leader, follower } = await startTwoServers();
  await leader.stop('SIGKILL');
  deployment.setBitcoinPrice(62_000);
  await waitForPrice(follower, '62000');
});

it('sends one push for one crossing', async () => {
  const { follower } = await startTwoServers();
  await waitForPrice(follower, '60000');
  const user = await deployment.createUserWithDevice();
  await user.put(`/v1/alerts/${randomUUID()}`, {
    coinId: 'bitcoin',
    direction: 'above',
    target: '70000',
    active: true,
  });
  for (const priceUsd of [70_100, 69_900, 70_200]) {
    deployment.setBitcoinPrice(priceUsd);
    await waitForPrice(follower, String(priceUsd));
  }
  await waitUntil(async () =>
    expect((await user.get('/v1/push/messages?waitSeconds=0')).body.items).toHaveLength(1),
  );
  expect((await user.get('/v1/notifications')).body.items).toHaveLength(1);
});

it('promotes a user by one league when both instances run the rollover', async () => {
  const { database, createUser } = deployment.observer;
  const group = { id: randomUUID(), league: 'silver', weekStart: '2024-01-01' } as const;
  await database.insert(leagueGroups).values(group);
  const user = await createUser();
  await database.insert(userProgress).values({ userId: user.id, league: 'silver', leagueGroupId: group.id });
  await database.insert(leagueWeeks).values({
    userId: user.id,
    groupId: group.id,
    league: 'silver',
    weekStart: group.weekStart,
    weekXp: 50,
    reachedAt: new Date(group.weekStart),
  });

  await startTwoServers();
  const selectRolloverJobs = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'roll_over_leagues'";
  await waitUntil(async () => expect((await deployment.pool.query(selectRolloverJobs)).rowCount).toBe(0));
  expect(await database.select().from(leagueWeeks)).toMatchObject([{ rank: 1, nextLeague: 'gold' }]);
});
