import { describe, expect, it, onTestFinished } from 'vitest';
import { sessionTokensSchema } from '../../src/features/accounts/schemas.js';
import { REFRESH_RETRY_GRACE_PERIOD_MS } from '../../src/features/accounts/sessionService.js';
import { DEFAULT_RATE_LIMITS, type RateLimitName } from '../../src/http/rateLimits.js';
import { startTestInstance } from '../support/testInstance.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient } from './accountHelpers.js';

const server = useTestServer();

async function startLimitedClient(name: RateLimitName) {
  const rateLimits = { [name]: { ...DEFAULT_RATE_LIMITS[name], requestCount: 1 } };
  const instance = await startTestInstance(server.dependencies.config.DATABASE_URL, { rateLimits });
  onTestFinished(() => instance.stop());
  return createAccountClient(instance);
}

it.each([
  ['signUpPerAddress', 'signUp', 'other@example.com'],
  ['signInPerAddress', 'signIn', 'other@example.com'],
  ['signInPerEmailAndAddress', 'signIn', 'ADA@example.com'],
  ['signInPerEmail', 'signIn', 'ADA@example.com'],
  ['linkPerEmailAndAddress', 'requestLink', 'ADA@example.com'],
  ['linkPerAddress', 'requestLink', 'other@example.com'],
  ['linkPerEmail', 'requestLink', 'ADA@example.com'],
] as const)('counts %s across instances', async (name, action, secondEmail) => {
  const [firstClient, secondClient] = [await startLimitedClient(name), await startLimitedClient(name)];
  expect((await firstClient[action]()).status).not.toBe(429);
  expect((await secondClient[action]({ email: secondEmail })).status).toBe(429);
});

it("says when to try again, in the request's language", async () => {
  const client = await startLimitedClient('linkPerEmail');
  await client.requestLink();
  const response = await client.requestLink().set('Accept-Language', 'de');
  expect(response.text).toMatch(/in \d+ Minuten/);
  expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
});

it("does not count one email's links against another", async () => {
  const client = await startLimitedClient('linkPerEmail');
  await client.requestLink();
  expect((await client.requestLink({ email: 'other@example.com' })).status).toBe(204);
});

describe('a refresh past the limit of its session', () => {
  async function exceedRefreshLimit() {
    const client = await startLimitedClient('refreshPerSession');
    const firstResponse = await client.refreshSession((await client.createSession()).refreshToken);
    const { refreshToken } = sessionTokensSchema.parse(firstResponse.body);
    return { refreshToken, response: await client.refreshSession(refreshToken) };
  }

  it('is refused', async () => {
    expect((await exceedRefreshLimit()).response.status).toBe(429);
  });

  it('leaves the token unused', async () => {
    const { refreshToken } = await exceedRefreshLimit();
    server.clock.advance(REFRESH_RETRY_GRACE_PERIOD_MS + 1);
    expect((await createAccountClient(server).refreshSession(refreshToken)).status).toBe(200);
  });
});

describe('with the default limits', () => {
  const OTHER_NETWORK_HEADERS = { 'X-Forwarded-For': '192.0.2.1' };
  const OWNER_HEADERS = { 'X-Forwarded-For': '198.51.100.1' };

  async function startProxiedClient() {
    const config = { ...server.dependencies.config, TRUST_PROXY: 1 };
    const instance = await startTestInstance(config.DATABASE_URL, { config });
    onTestFinished(() => instance.stop());
    const client = createAccountClient(instance);
    await client.signUp();
    return client;
  }

  it('wrong passwords block only the network that sent them', async () => {
    const client = await startProxiedClient();
    for (let index = 0; index < 10; index++)
      await client.signIn({ password: 'wrong' }).set(OTHER_NETWORK_HEADERS);
    expect((await client.signIn().set(OTHER_NETWORK_HEADERS)).status).toBe(429);
    expect((await client.signIn().set(OWNER_HEADERS)).status).toBe(200);
  });

  it('link requests block only the network that sent them', async () => {
    const client = await startProxiedClient();
    for (let index = 0; index < 5; index++) await client.requestLink().set(OTHER_NETWORK_HEADERS);
    expect((await client.requestLink().set(OTHER_NETWORK_HEADERS)).status).toBe(429);
    expect((await client.requestLink().set(OWNER_HEADERS)).status).toBe(204);
  });
});

it.each(['signInPerAddress', 'signInPerEmailAndAddress', 'signInPerEmail'] as const)(
  'does not count a successful sign-in against %s',
  async (name) => {
    const client = await startLimitedClient(name);
    await client.signUp();
    await client.signIn();
    expect((await client.signIn()).status).toBe(200);
  },
);
