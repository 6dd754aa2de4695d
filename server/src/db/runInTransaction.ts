import type pg from 'pg';
import { runOnConnection, type Database } from './database.js';

/**
 * Like `database.transaction()`, but `transaction` is one object for the connection's whole life,
 * so `prepareOnce` builds a query once per connection instead of once per SQL transaction.
 */
export function runInTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, (connection) => connection.transaction(() => run(connection)));
}
