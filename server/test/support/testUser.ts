import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { getSingleRow } from '../../src/db/rows.js';
import type { Dependencies } from '../../src/dependencies.js';
import { sessions, users } from '../../src/features/accounts/tables.js';

export type TestUserFields = Partial<typeof users.$inferInsert>;

/** Its requests carry a token signed at send time, so a test can move the clock freely. */
export function createSessionClient({ accessTokens }: Dependencies, url: string, sessionId: string) {
  const getAccessToken = () => accessTokens.sign(sessionId);
  const client = supertest(url);
  const createSender =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') =>
    async (path: string, body?: object, headers: Record<string, string> = {}) =>
      client[method](path)
        .auth(await getAccessToken(), { type: 'bearer' })
        .set(headers)
        .send(body);

  return {
    sessionId,
    getAccessToken,
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

/** A signed-in user. */
export async function createTestUser(dependencies: Dependencies, url: string, fields: TestUserFields = {}) {
  const { database, clock } = dependencies;
  const name = `user_${randomBytes(5).toString('hex')}`;
  const defaults = {
    email: `${name}@example.com`,
    displayName: name,
    language: 'en',
    timeZone: 'UTC',
    createdAt: clock.now(),
  } as const;
  const user = getSingleRow(
    await database
      .insert(users)
      .values({ ...defaults, ...fields })
      .returning(),
  );
  const session = getSingleRow(
    await database
      .insert(sessions)
      .values({ userId: user.id, language: user.language, timeZone: user.timeZone, createdAt: clock.now() })
      .returning(),
  );
  return { ...user, ...createSessionClient(dependencies, url, session.id) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
