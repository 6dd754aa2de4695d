import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

// The system's default keepalive detects an unreachable host only after two hours.
// Until then the other end would miss every event, or hold the unreachable instance's locks.
export const KEEPALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

// Set by a query, because PgBouncer refuses the `options` start-up parameter.
const SESSION_SETTINGS_QUERY = `
  -- Date arithmetic in SQL must not depend on the time zone of the PostgreSQL host.
  SET TimeZone = 'UTC';
  -- JIT compilation takes far longer than these short queries, and a high cost estimate alone triggers it.
  SET jit = off;
  SET tcp_keepalives_idle = 10;
  SET tcp_keepalives_interval = 5;
  SET tcp_keepalives_count = 4;
  -- Frees the row locks of an instance that hangs, which keepalive does not detect.
  SET idle_in_transaction_session_timeout = '30s'`;

export interface DatabasePool extends pg.Pool {
  /** Fails every running query. Later queries open new connections. */
  destroyConnections(): void;
}

/** The pool or an open SQL transaction: repositories accept either. Only `runInTransaction` opens one. */
export type Database = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;

export function createPool(databaseUrl: string, logger: Logger): DatabasePool {
  const clients = new Set<pg.Client>();
  // Without a listener on both the pool and each client, a connection that PostgreSQL drops would end the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'PostgreSQL connection lost');

  async function initializeConnection(client: pg.ClientBase): Promise<void> {
    if (!(client instanceof pg.Client)) throw new Error('client must be a pg.Client');
    // Registered before the first query, so that `destroyConnections` also ends that one.
    clients.add(client);
    client.once('end', () => clients.delete(client));
    await client.query(SESSION_SETTINGS_QUERY);
  }

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...KEEPALIVE_OPTIONS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits the result, which @types/pg omits.
    onConnect: initializeConnection,
  });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return Object.assign(pool, {
    destroyConnections() {
      for (const client of clients) client.connection.stream.destroy();
    },
  });
}

export const createDatabase = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: 'snake_case' });
