import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithNetworkError, FakeResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { endSession, startSession } from '../session/sessionThunks';

const REFRESH_ROUTE = 'POST /v1/auth/refresh';

async function setUpSession() {
  const device = createFakeDevice();
  const user = createUser();
  const store = await device.openStore({ user });
  const sendRequest = (url = '/v1/me') =>
    store.dispatch((_dispatch, _getState, extra) => extra.sendRequest({ url }));
  return { device, user, store, sendRequest };
}

it('refreshes once and retries each of five requests that get 401 together', async () => {
  const { device, user, sendRequest } = await setUpSession();
  device.accounts.expireAccessTokens();

  const results = await Promise.all(Array.from({ length: 5 }, () => sendRequest()));

  expect(results).toEqual(Array(5).fill({ data: user }));
  expect(device.api.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(device.api.getRequests('GET /v1/me')).toHaveLength(10);
});

it('does not refresh again for a 401 that arrives after the refresh finished', async () => {
  const { device, sendRequest } = await setUpSession();
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  const answer = device.accounts.requireUser(() => 'ok');
  device.api.on('GET /v1/slow', (request) => release.then(() => answer(request)));
  device.accounts.expireAccessTokens();

  const slowResult = sendRequest('/v1/slow');
  await sendRequest();
  releaseResponse();

  expect(await slowResult).toEqual({ data: 'ok' });
  expect(device.api.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('uses the rotated tokens after a restart', async () => {
  const { device, store, sendRequest } = await setUpSession();
  const oldTokens = store.getState().session.tokens;
  device.accounts.expireAccessTokens();
  await sendRequest();

  await device.restart();

  const { tokens } = (await device.openStore()).getState().session;
  expect(tokens).toEqual(store.getState().session.tokens);
  expect(tokens).not.toEqual(oldTokens);
});

it.each([
  ['a network failure', failWithNetworkError],
  ['a 503', createErrorResponse(503, 'service_unavailable')],
  ['a 429', createErrorResponse(429, 'rate_limited')],
  ["a proxy's 401 page", new FakeResponse(401, '<html>')],
  ["a captive portal's 200 page", '<html>'],
])('stays signed in after %s during the refresh', async (_name, handler) => {
  const { device, user, store, sendRequest } = await setUpSession();
  device.accounts.expireAccessTokens();
  device.api.on(REFRESH_ROUTE, handler);

  expect((await sendRequest()).error).toBeDefined();
  expect(store.getState().session.user).toEqual(user);
});

it('ends the session when the refresh token is refused', async () => {
  const { device, store, sendRequest } = await setUpSession();
  device.accounts.revokeSessions();

  await sendRequest();

  expect(store.getState().session).toMatchObject({ user: null, expiredEmail: expect.any(String) });
  expect(device.secret).toBeNull();
});

it('ends the session when the refreshed access token is refused too', async () => {
  const { device, store, sendRequest } = await setUpSession();
  device.api.on('GET /v1/me', createErrorResponse(401, 'unauthorized'));

  await sendRequest();

  expect(store.getState().session.user).toBeNull();
  expect(device.api.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('does not refresh for a 401 that refuses a password', async () => {
  const { device, sendRequest } = await setUpSession();
  device.api.on('GET /v1/me', createErrorResponse(401, 'invalid_credentials'));

  expect((await sendRequest()).error.code).toBe('invalid_credentials');
  expect(device.api.getRequests(REFRESH_ROUTE)).toHaveLength(0);
});

it.each([
  ['data', { cashUsdt: '1' }],
  ['a 401', createErrorResponse(401, 'unauthorized')],
])('drops %s that arrives after another user signed in', async (_name, response) => {
  const { device, store, sendRequest } = await setUpSession();
  let respond;
  device.api.on('GET /v1/slow', () => new Promise((resolve) => (respond = resolve)));
  const result = sendRequest('/v1/slow');
  await flushPromises();

  await store.dispatch(endSession('signedOut'));
  await store.dispatch(startSession(device.accounts.createSession(createUser())));
  respond(response);

  expect((await result).error.code).toBe('canceled');
  expect(device.api.getRequests('GET /v1/slow')).toHaveLength(1);
});
