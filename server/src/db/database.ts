import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

// When a host vanishes without closing its connections, the system's default keepalive notices after two hours.
// Until then the other end would miss every event, or hold the vanished instance's locks.
export const KEEPALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };
const KEEPALIVE_SETTINGS = '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=4';

/** The pool or an open SQL transaction: repositories accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...KEEPALIVE_OPTIONS,
    // Date arithmetic in SQL must not depend on the time zone of the PostgreSQL host.
    // JIT compilation takes far longer than these short queries, and a high cost estimate alone triggers it.
    options: `-c TimeZone=UTC -c jit=off ${KEEPALIVE_SETTINGS}`,
  });
  // Without both listeners, a connection that PostgreSQL drops would end the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

const wrapClient = (client: pg.Pool | pg.PoolClient): Database => drizzle({ client, casing: 'snake_case' });

const databasesByConnection = new WeakMap<pg.PoolClient, Database>();

/** Lends one connection of the pool. `connection` is the same object for that connection's whole life. */
export async function runOnConnection<Result>(
  pool: pg.Pool,
  run: (connection: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const connection = databasesByConnection.get(client) ?? wrapClient(client);
    databasesByConnection.set(client, connection);
    return await run(connection);
  } finally {
    client.release();
  }
}

export function createDatabase(pool: pg.Pool): Database {
  const database = wrapClient(pool);
  // Drizzle's own method never releases a connection whose BEGIN fails, so each outage would shrink the pool.
  database.transaction = (run, config) =>
    runOnConnection(pool, (connection) => connection.transaction(run, config));
  return database;
}
