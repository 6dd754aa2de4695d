import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import type { InjectedDependencies } from '../../src/dependencies.js';
import { createTestDatabase } from './testDatabase.js';
import { startTestInstance, type TestInstance } from './testInstance.js';

async function deleteAllRows({ dependencies: { pool } }: TestInstance) {
  const { rows } = await pool.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  // One statement defers the foreign key checks to its end, and is much faster than TRUNCATE on small tables.
  const deletes = rows.map(({ name }, index) => `delete_${index} AS (DELETE FROM ${name})`);
  await pool.query(`WITH ${deletes.join(', ')} DELETE FROM graphile_worker._private_jobs`);
}

/** Gives the test file its own database, and each test a new instance on empty tables. */
export function useTestServer(createOverrides?: () => Partial<InjectedDependencies>): TestInstance {
  const server = {} as TestInstance;
  let testDatabase: Awaited<ReturnType<typeof createTestDatabase>>;

  beforeAll(async () => {
    testDatabase = await createTestDatabase(inject('templateDatabaseName'));
  });
  beforeEach(async () => {
    Object.assign(server, await startTestInstance(testDatabase.url, createOverrides?.()));
    await deleteAllRows(server);
  });
  afterEach(() => server.stop());
  afterAll(() => testDatabase.drop());
  return server;
}
