import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { KEEPALIVE_OPTIONS, type Database } from './database.js';
import { startHeartbeat } from './startHeartbeat.js';

const CHANNEL = 'paperwick_events';
const LISTEN_QUERY = `LISTEN ${CHANNEL}`;
const RECONNECT_EVENT = Symbol('reconnect');
const RECONNECT_DELAY_MS = 1000;

type Unsubscribe = () => void;

/** Delivers events to every instance through LISTEN/NOTIFY. An event carries only its topic. */
export interface EventBus {
  /** The listener also runs after a reconnect, since events sent in the meantime are lost. */
  subscribe(topic: string, listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

/** Inside a SQL transaction, the events are delivered when it commits. */
export async function publishEvents(database: Database, topics: string[]): Promise<void> {
  await database.execute(
    sql`SELECT pg_notify(${CHANNEL}, topic) FROM unnest(${sql.param(topics)}::text[]) AS topic`,
  );
}

/** `onTimeout` runs when PostgreSQL stops answering this connection without closing it. */
export async function connectEventBus(
  databaseUrl: string,
  logger: Logger,
  onTimeout: () => void,
): Promise<EventBus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function openConnection() {
    client = new pg.Client({ connectionString: databaseUrl, ...KEEPALIVE_OPTIONS });
    client.on('notification', ({ payload = '' }) => emitter.emit(payload));
    client.on('error', (error) => logger.warn({ error }, 'LISTEN connection lost'));
    client.once('end', scheduleReconnect);
    // Repeating LISTEN has no effect.
    startHeartbeat(client, LISTEN_QUERY, handleTimeout);
    await client.connect();
    await client.query(LISTEN_QUERY);
    emitter.emit(RECONNECT_EVENT);
  }

  function handleTimeout() {
    logger.warn('PostgreSQL heartbeat timed out');
    client.connection.stream.destroy();
    onTimeout();
  }

  function scheduleReconnect() {
    if (isClosed) return;
    // A failed attempt emits 'end' too, which schedules the next one.
    reconnectTimer = setTimeout(() => {
      openConnection().catch((error: unknown) => logger.warn({ error }, 'LISTEN reconnect failed'));
    }, RECONNECT_DELAY_MS);
  }

  await openConnection();
  return {
    subscribe(topic, listener) {
      emitter.on(topic, listener).on(RECONNECT_EVENT, listener);
      return () => emitter.off(topic, listener).off(RECONNECT_EVENT, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
