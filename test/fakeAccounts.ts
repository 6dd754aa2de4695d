import type { User } from '../src/api/generated';
import { createUser } from './factories';
import { createErrorResponse, FakeResponse } from './fakeApi';

/** Adds the account routes to the fake `api`, over an in-memory user map. */
export function createFakeAccounts(api) {
  const accountsByEmail = new Map();
  const usersByAccessToken = new Map();
  const usersByRefreshToken = new Map();
  let tokenCount = 0;

  function issueTokens(user: User) {
    tokenCount += 1;
    const tokens = { accessToken: `access-${tokenCount}`, refreshToken: `refresh-${tokenCount}` };
    usersByAccessToken.set(tokens.accessToken, user);
    usersByRefreshToken.set(tokens.refreshToken, user);
    return tokens;
  }

  const createSession = (user: User) => ({ user, ...issueTokens(user) });
  const addUser = (user: User, password: string) => accountsByEmail.set(user.email, { user, password });

  /** Wraps a handler so that it answers 401 without a valid access token. */
  const requireUser = (handler) => (request) => {
    const user = usersByAccessToken.get(request.headers.Authorization?.replace('Bearer ', ''));
    return user ? handler({ ...request, user }) : createErrorResponse(401, 'unauthorized');
  };

  api.on('POST /v1/auth/sign-up', ({ body: { password, ...profile } }) => {
    if (accountsByEmail.has(profile.email)) return createErrorResponse(409, 'email_taken');
    const user = createUser({ ...profile, isEmailConfirmed: false });
    addUser(user, password);
    return createSession(user);
  });
  api.on('POST /v1/auth/sign-in', ({ body }) => {
    const account = accountsByEmail.get(body.email);
    return account?.password === body.password
      ? createSession(account.user)
      : createErrorResponse(401, 'invalid_credentials');
  });
  api.on('POST /v1/auth/refresh', ({ body }) => {
    const user = usersByRefreshToken.get(body.refreshToken);
    usersByRefreshToken.delete(body.refreshToken);
    return user ? issueTokens(user) : createErrorResponse(401, 'session_expired');
  });
  api.on('POST /v1/auth/sign-out', ({ body }) => {
    usersByRefreshToken.delete(body.refreshToken);
    return new FakeResponse(204);
  });
  api.on(
    'GET /v1/me',
    requireUser(({ user }) => user),
  );
  api.on(
    'PATCH /v1/me',
    requireUser(({ user, body }) => ({ ...user, ...body })),
  );
  api.on(
    'POST /v1/me/deletion-settlement',
    requireUser(() => new FakeResponse(204)),
  );

  return {
    addUser,
    createSession,
    requireUser,
    expireAccessTokens: () => usersByAccessToken.clear(),
    deleteUsers() {
      usersByAccessToken.clear();
      api.on('POST /v1/auth/refresh', createErrorResponse(401, 'account_deleted'));
    },
    revokeSessions() {
      usersByAccessToken.clear();
      usersByRefreshToken.clear();
    },
  };
}
