import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createClosedTrade, submitActivity } from '../../test/progress/activities.js';
import { useTestServer } from '../../test/support/useTestServer.js';
import { createLeagueRouter } from './createLeagueRouter.js';

const server = useTestServer();

it('ends the week repeatedly without moving the clock', async () => {
  const devApi = supertest(express().use(createLeagueRouter(server.dependencies)));
  const user = await server.createUser();
  for (let week = 0; week < 3; week++) {
    await submitActivity(server, user, createClosedTrade());
    await devApi.post('/dev/leagues/end-week').expect(204);
  }
  expect((await user.get('/v1/progress')).body).toMatchObject({
    standing: { league: 'gold', rank: null },
    leagueResult: { league: 'silver' },
  });
});
