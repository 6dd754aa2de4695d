import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The pool or an open SQL transaction: repositories accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Date arithmetic in SQL must not depend on the time zone of the PostgreSQL host.
    options: '-c TimeZone=UTC',
  });
  // Without both listeners, a connection that PostgreSQL drops would end the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}
