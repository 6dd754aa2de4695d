import type pg from 'pg';
import { createDatabase, type Database } from './database.js';

const databasesByConnection = new WeakMap<pg.PoolClient, Database>();

/**
 * Like `database.transaction()`, but `transaction` is one object for the connection's whole life,
 * so `prepareOnce` builds a query once per connection instead of once per SQL transaction.
 */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    const database = databasesByConnection.get(connection) ?? createDatabase(connection);
    databasesByConnection.set(connection, database);
    return await database.transaction(() => run(database));
  } finally {
    connection.release();
  }
}
