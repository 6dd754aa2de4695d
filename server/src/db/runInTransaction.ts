import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { createDatabase, type Database } from './database.js';

// A Drizzle instance caches the SQL names of columns, so each connection keeps one.
const databasesByClient = new WeakMap<pg.PoolClient, ReturnType<typeof createDatabase>>();

function getClientDatabase(client: pg.PoolClient) {
  const database = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, database);
  return database;
}

/**
 * Commits when `run` resolves and rolls back when it rejects. For a user's records, use `runInUserTransaction`.
 * The connection is acquired here because Drizzle never releases one whose BEGIN fails.
 */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Database) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await getClientDatabase(client).transaction(run, config);
  } finally {
    client.release();
  }
}
