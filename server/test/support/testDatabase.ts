import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/applyMigrations.js';
import { createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';

/** A migrated database with a unique name: cloned from `templateName` if given, else migrated from empty. */
export async function createTestDatabase(templateName?: string) {
  const name = `paperwick_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(name, templateName);
  if (!templateName) {
    const pool = createPool(url, createLogger('silent'));
    await applyMigrations(pool);
    await pool.end();
  }
  return { name, url, drop: () => dropDatabase(name) };
}
