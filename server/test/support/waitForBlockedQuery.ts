import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { Database } from '../../src/db/database.js';

/** Resolves once a query in the test's database waits for a lock. */
export async function waitForBlockedQuery(database: Database): Promise<void> {
  const query = sql`SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await database.execute(query)).rows.length > 0, { timeout: 20_000 });
}
