import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { applyMigrations } from '../../src/db/applyMigrations.js';
import { createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import releasedUsers from '../fixtures/release1/users.json' with { type: 'json' };
import { createUniqueDatabase, createTestDatabase } from '../support/testDatabase.js';
import { startTestInstance, type TestInstance } from '../support/testInstance.js';
import { createSessionClient } from '../support/testUser.js';

const DUMP_URL = new URL('../fixtures/release1/database.sql', import.meta.url);

/** The password of `ada@example.com`, `deniz@example.com` and `noor@example.com`. */
export const RELEASED_PASSWORD = 'correct horse battery';

export type ReleasedUserName = keyof typeof releasedUsers;

type PrepareDatabase = (pool: pg.Pool) => Promise<void>;

async function restoreAndMigrate(databaseUrl: string, beforeMigration?: PrepareDatabase): Promise<void> {
  // The dump changes its session's settings, so it runs on a connection of its own.
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(DUMP_URL, 'utf8')).finally(() => client.end());
  const pool = createPool(databaseUrl, createLogger('silent'));
  await beforeMigration?.(pool);
  await applyMigrations(pool).finally(() => pool.end());
}

/**
 * Gives each test an instance on a migrated copy of a database that release 1 wrote. The clock starts at the time of
 * the dump. `ada` has rows in every table, `deniz` has two trades, and `noor` has only signed up.
 */
export function useUpgradedServer(beforeMigration?: PrepareDatabase) {
  const server = {} as TestInstance;
  let template: Awaited<ReturnType<typeof createUniqueDatabase>>;
  let copy: typeof template;

  beforeAll(async () => {
    template = await createUniqueDatabase();
    await restoreAndMigrate(template.url, beforeMigration);
  });
  beforeEach(async () => {
    copy = await createTestDatabase(template.name);
    Object.assign(server, await startTestInstance(copy.url));
  });
  afterEach(async () => {
    await server.stop();
    await copy.drop();
  });
  afterAll(() => template.drop());

  /** A client on the user's stored session. `responses` holds what release 1 answered, by path. */
  const getUser = (name: ReleasedUserName) => ({
    ...releasedUsers[name],
    ...createSessionClient(server.dependencies, server.url, releasedUsers[name].sessionId),
  });
  return { server, getUser };
}
