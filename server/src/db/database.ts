import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

// When a host vanishes without closing its connections, the system's default keepalive notices after two hours.
// Until then the other end would miss every event, or hold the vanished instance's locks.
export const KEEPALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

const SESSION_SETTINGS = [
  // Date arithmetic in SQL must not depend on the time zone of the PostgreSQL host.
  'TimeZone=UTC',
  // JIT compilation takes far longer than these short queries, and a high cost estimate alone triggers it.
  'jit=off',
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=4',
  // Frees the row locks of an instance that hangs, which keepalive does not notice.
  'idle_in_transaction_session_timeout=30s',
];

export interface DatabasePool extends pg.Pool {
  /** Fails every running query. Later queries open new connections. */
  destroyConnections(): void;
}

/** The pool or an open SQL transaction: repositories accept either. Only `runInTransaction` opens one. */
export type Database = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;

export function createPool(databaseUrl: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...KEEPALIVE_OPTIONS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // Without both listeners, a connection that PostgreSQL drops would end the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const clients = new Set<pg.PoolClient>();
  pool.on('connect', (client) => clients.add(client));
  pool.on('remove', (client) => clients.delete(client));
  return Object.assign(pool, {
    destroyConnections() {
      for (const client of clients) client.connection.stream.destroy();
    },
  });
}

export const createDatabase = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: 'snake_case' });
