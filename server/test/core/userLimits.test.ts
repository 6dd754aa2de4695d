import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { MAX_CONNECTION_COUNT } from '../../src/db/database.js';
import { users } from '../../src/features/accounts/tables.js';
import { ignoreDeletedUser, runInUserTransaction } from '../../src/features/accounts/userTransaction.js';
import { REQUEST_CLASSES } from '../../src/http/userRequestQueue.js';
import { useTestServer } from '../support/useTestServer.js';

const WAIT_OPTIONS = { timeout: 20_000 };
const VISIT_PATH = '/v1/watchlist/visits';

const server = useTestServer(() => ({
  rateLimits: { expensiveRead: { requestCount: 1, windowSeconds: 60, isShared: false } },
}));

/** Sends `count` writes and resolves once the server has queued them. Call it while the user's lock is held. */
async function queueWrites(user, count: number) {
  const runRequest = vi.spyOn(server.dependencies.userRequestQueue, 'runRequest');
  const responses = Promise.all(Array.from({ length: count }, () => user.post(VISIT_PATH)));
  await vi.waitUntil(
    () => runRequest.mock.calls.filter(([, requestClass]) => requestClass === 'write').length === count,
    WAIT_OPTIONS,
  );
  return { responses };
}

describe("writes that wait for their user's lock", () => {
  it("leave the connection pool to another user's request", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const { responses, otherResponse } = await runInUserTransaction(
      server.dependencies,
      user.id,
      async () => ({
        ...(await queueWrites(user, 2 * MAX_CONNECTION_COUNT)),
        otherResponse: await otherUser.post(VISIT_PATH),
      }),
    );
    await responses;
    expect(otherResponse.status).toBe(204);
  });

  it('get a 429 beyond maxRequestCount', async () => {
    const { maxRequestCount } = REQUEST_CLASSES.write;
    const user = await server.createUser();
    const { responses } = await runInUserTransaction(server.dependencies, user.id, () =>
      queueWrites(user, maxRequestCount + 1),
    );
    expect((await responses).filter(({ ok }) => !ok)).toMatchObject([
      { status: 429, headers: { 'retry-after': '1' } },
    ]);
  });

  it('get a 401 when the account is deleted in the meantime', async () => {
    const user = await server.createUser();
    const { responses } = await runInUserTransaction(server.dependencies, user.id, async (transaction) => {
      const queuedWrites = await queueWrites(user, 1);
      await transaction.delete(users).where(eq(users.id, user.id));
      return queuedWrites;
    });
    expect(await responses).toMatchObject([{ status: 401, body: { code: 'unauthorized' } }]);
  });
});

describe('ignoreDeletedUser', () => {
  it("skips a job's work for a deleted user", async () => {
    const run = vi.fn();
    await runInUserTransaction(server.dependencies, randomUUID(), run).catch(ignoreDeletedUser);
    expect(run).not.toHaveBeenCalled();
  });

  it('rethrows any other error', () => {
    expect(() => ignoreDeletedUser(new Error('Query failed'))).toThrow('Query failed');
  });
});

describe('an expensive read', () => {
  it("gets a 429 beyond the user's rate limit", async () => {
    const user = await server.createUser();
    await user.get('/v1/transactions');
    expect((await user.get('/v1/portfolio/history?range=1M')).status).toBe(429);
  });

  it("does not count toward another user's limit", async () => {
    await (await server.createUser()).get('/v1/transactions');
    expect((await (await server.createUser()).get('/v1/transactions')).status).toBe(200);
  });
});
