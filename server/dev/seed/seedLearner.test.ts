import { expect, it } from 'vitest';
import { getLeaderboard } from '../../src/features/progress/leagues/leaderboard.js';
import { refreshProgress } from '../../src/features/progress/progressService.js';
import { publishPrices } from '../../test/support/prices.js';
import { useTestServer } from '../../test/support/useTestServer.js';
import { TRADED_COIN_IDS } from './learner/tradeEvents.js';
import { DEMO_USER_ID } from './seedAccounts.js';
import { seedLearner } from './seedLearner.js';

const server = useTestServer();

it.each([
  ['2027-03-01T00:00:01Z', 'America/Los_Angeles'],
  ['2027-10-31T23:59:00Z', 'Europe/Berlin'],
])('ranks the demo learner 3rd of 30 in Silver, with a streak, at %s in %s', async (time, timeZone) => {
  server.clock.set(time);
  await publishPrices(server, Object.fromEntries(TRADED_COIN_IDS.map((coinId) => [coinId, '1'])));
  await server.createUser({ id: DEMO_USER_ID, timeZone });
  await seedLearner(server.dependencies);

  const progress = await refreshProgress(server.dependencies, DEMO_USER_ID, server.clock.now());
  const { standing } = await getLeaderboard(server.database, progress, server.clock.now());
  expect(standing).toMatchObject({ league: 'silver', rank: 3, rankedCount: 30 });
  expect(progress.streakDays).toBeGreaterThanOrEqual(11);
  expect(progress.statistics.closedTradeCount).toBe(36);
});
