import { describe, expect, it } from 'vitest';
import { leagueFreeSlots } from '../../src/features/progress/leagues/tables.js';
import { RELEASED_PASSWORD, useUpgradedServer, type ReleasedUserName } from './useUpgradedServer.js';

const USER_NAMES: ReleasedUserName[] = ['ada', 'deniz', 'noor'];

const { server, getUser } = useUpgradedServer();

describe('a database of release 1', () => {
  it.each([
    '/v1/me',
    '/v1/leaderboard',
    '/v1/mock/account',
    '/v1/mock/trades',
    '/v1/mock/trades?archived=true',
    '/v1/feedback/quota',
    '/v1/watchlist',
    '/v1/transactions',
    '/v1/alerts',
    '/v1/notifications',
    '/v1/push/messages',
    '/v1/saved-news',
    '/v1/news/preferences',
  ])('answers GET %s with every value that release 1 gave', async (path) => {
    const ada = getUser('ada');
    expect((await ada.get(path)).body).toMatchObject(ada.responses[path]);
  });

  it('lists the same feedback', async () => {
    const ada = getUser('ada');
    expect((await ada.get('/v1/feedback')).body.items).toMatchObject(
      ada.responses['/v1/feedback'].items.map(({ id, createdAt }) => ({ id, createdAt })),
    );
  });

  it('accepts a stored password', async () => {
    const credentials = { email: 'ada@example.com', password: RELEASED_PASSWORD };
    expect((await server.guest.post('/v1/auth/sign-in').send(credentials)).status).toBe(200);
  });

  it('accepts a stored refresh token', async () => {
    const { refreshToken } = getUser('ada');
    expect((await server.guest.post('/v1/auth/refresh').send({ refreshToken })).status).toBe(200);
  });

  it.each(USER_NAMES)('keeps the tasks, streak, statistics, league and celebrations of %s', async (name) => {
    const user = getUser(name);
    const { achievements, ...expectedProgress } = user.responses['/v1/progress'];
    expect((await user.get('/v1/progress')).body).toMatchObject(expectedProgress);
  });

  it.each(USER_NAMES)('keeps the unlock time and the progress of every achievement of %s', async (name) => {
    const user = getUser(name);
    expect((await user.get('/v1/progress')).body.achievements).toEqual(
      expect.arrayContaining(user.responses['/v1/progress'].achievements),
    );
  });

  it("keeps the free slots of the current week's group of 2", async () => {
    const { leagueGroupId } = getUser('ada').responses['/v1/me'];
    const slots = await server.database.select().from(leagueFreeSlots);
    expect(slots).toMatchObject(
      Array(28).fill({ groupId: leagueGroupId, league: 'bronze', weekStart: '2027-01-04' }),
    );
  });

  it('continues the streak on the next day', async () => {
    const ada = getUser('ada');
    server.clock.set('2027-01-07T12:00:00Z');
    expect((await ada.get('/v1/me')).body.streakDays).toBe(3);
  });

  it('numbers a new celebration after the stored ones', async () => {
    const deniz = getUser('deniz');
    await deniz.post('/v1/watchlist/visits');
    expect((await deniz.get('/v1/progress')).body.celebrations).toContainEqual(
      expect.objectContaining({ id: 6, taskType: 'check_watchlist' }),
    );
  });
});
