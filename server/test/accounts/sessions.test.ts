import { describe, expect, it } from 'vitest';
import { deleteExpiredCredentialsJob } from '../../src/features/accounts/jobs.js';
import { sessionTokensSchema } from '../../src/features/accounts/schemas.js';
import {
  MAX_SESSION_COUNT,
  REFRESH_RETRY_GRACE_PERIOD_MS,
  REFRESH_TOKEN_LIFETIME_MS,
  startSession,
} from '../../src/features/accounts/sessionService.js';
import { refreshTokens, sessions } from '../../src/features/accounts/tables.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient } from './accountHelpers.js';

const server = useTestServer();
const client = createAccountClient(server);

const startUserSession = (userId: string) =>
  startSession(server.dependencies, server.database, { id: userId, language: 'en', timeZone: 'UTC' });
const createTokens = async () => startUserSession((await server.createUser()).id);
const refreshTokenPair = async (refreshToken: string) =>
  sessionTokensSchema.parse((await client.refreshSession(refreshToken)).body);

describe('refresh', () => {
  it('is needed once the access token is 15 minutes old', async () => {
    const { accessToken } = await createTokens();
    server.clock.advance(15 * 60_000);
    expect((await client.getProfile(accessToken)).status).toBe(401);
  });

  it('replaces an expired access token', async () => {
    const first = await createTokens();
    server.clock.advance(15 * 60_000);
    const second = await refreshTokenPair(first.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await client.getProfile(second.accessToken)).status).toBe(200);
  });

  it('stores no refresh token in plain text', async () => {
    const first = await createTokens();
    const second = await refreshTokenPair(first.refreshToken);
    const storedRows = JSON.stringify(await server.database.select().from(refreshTokens));
    expect(storedRows).not.toContain(first.refreshToken);
    expect(storedRows).not.toContain(second.refreshToken);
  });

  it('answers a retry within the grace period with the same successor', async () => {
    const { refreshToken } = await createTokens();
    const lostResponse = await refreshTokenPair(refreshToken);
    server.clock.advance(REFRESH_RETRY_GRACE_PERIOD_MS);
    expect((await refreshTokenPair(refreshToken)).refreshToken).toBe(lostResponse.refreshToken);
  });

  it('answers concurrent requests with one successor', async () => {
    const { refreshToken } = await createTokens();
    const pairs = await Promise.all(Array.from({ length: 5 }, () => refreshTokenPair(refreshToken)));
    expect(new Set(pairs.map((pair) => pair.refreshToken)).size).toBe(1);
  });

  it('ends the session when a token is reused after the grace period', async () => {
    const first = await createTokens();
    const second = await refreshTokenPair(first.refreshToken);
    server.clock.advance(REFRESH_RETRY_GRACE_PERIOD_MS + 1);
    expect((await client.refreshSession(first.refreshToken)).status).toBe(401);
    expect((await client.refreshSession(second.refreshToken)).status).toBe(401);
    expect((await client.getProfile(second.accessToken)).status).toBe(401);
  });

  it('ends the session when a token is reused after its successor was rotated', async () => {
    const first = await createTokens();
    const third = await refreshTokenPair((await refreshTokenPair(first.refreshToken)).refreshToken);
    expect((await client.refreshSession(first.refreshToken)).status).toBe(401);
    expect((await client.getProfile(third.accessToken)).status).toBe(401);
  });

  it('rejects a token that has not been used for its whole lifetime', async () => {
    const { refreshToken } = await createTokens();
    server.clock.advance(REFRESH_TOKEN_LIFETIME_MS);
    expect((await client.refreshSession(refreshToken)).body).toMatchObject({ code: 'session_expired' });
  });
});

describe('sessions', () => {
  it('sign-out revokes both tokens of that session and no other', async () => {
    const user = await server.createUser();
    const { accessToken, refreshToken } = await startUserSession(user.id);
    expect((await client.signOut(refreshToken)).status).toBe(204);
    expect((await client.getProfile(accessToken)).status).toBe(401);
    expect((await client.refreshSession(refreshToken)).status).toBe(401);
    expect((await user.get('/v1/me')).status).toBe(200);
  });

  it('evicts the least recently refreshed session beyond MAX_SESSION_COUNT', async () => {
    const idleUser = await server.createUser();
    const { refreshToken } = await startUserSession(idleUser.id);
    server.clock.advance(1000);
    const fillerSession = {
      userId: idleUser.id,
      language: idleUser.language,
      timeZone: 'UTC',
      createdAt: server.clock.now(),
    };
    await server.database
      .insert(sessions)
      .values(Array.from({ length: MAX_SESSION_COUNT - 2 }, () => fillerSession));
    const refreshed = await refreshTokenPair(refreshToken);
    await startUserSession(idleUser.id);
    expect((await idleUser.get('/v1/me')).status).toBe(401);
    expect((await client.getProfile(refreshed.accessToken)).status).toBe(200);
  });

  it('the cleanup job deletes idle sessions and keeps refreshed ones', async () => {
    const { refreshToken } = await createTokens();
    server.clock.advance(REFRESH_TOKEN_LIFETIME_MS - 1);
    const refreshed = await refreshTokenPair(refreshToken);
    server.clock.advance(1);
    await deleteExpiredCredentialsJob.run(server.dependencies, {});
    expect(await server.database.$count(sessions)).toBe(1);
    expect((await client.getProfile(refreshed.accessToken)).status).toBe(200);
  });
});
