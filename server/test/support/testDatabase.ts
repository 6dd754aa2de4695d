import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/applyMigrations.js';
import { createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';

/** A database with a unique name, cloned from `templateName` if given. */
export async function createUniqueDatabase(templateName?: string) {
  const name = `paperwick_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** A migrated database with a unique name: cloned from `templateName` if given, else migrated from empty. */
export async function createTestDatabase(templateName?: string) {
  const database = await createUniqueDatabase(templateName);
  if (!templateName) {
    const pool = createPool(database.url, createLogger('silent'));
    await applyMigrations(pool);
    await pool.end();
  }
  return database;
}
