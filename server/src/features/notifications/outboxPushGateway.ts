import DataLoader from 'dataloader';
import { and, eq, ne, sql } from 'drizzle-orm';
import type pg from 'pg';
import { publishEvents } from '../../db/eventBus.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { PushGateway, PushOptions } from '../../gateways/pushGateway.js';
import { lockSession } from '../accounts/sessionService.js';
import { deviceTokens } from './tables.js';

export const getPushTopic = (userId: string) => `push:${userId}`;

type Message = PushOptions & { title: string; body: string };

async function storeMessages(pool: pg.Pool, messages: readonly Message[]): Promise<undefined[]> {
  await runInTransaction(pool, async (transaction) => {
    const { rows } = await transaction.execute<{ user_id: string }>(sql`
      WITH addressed AS (
        SELECT message.*, device.session_id, device.user_id
        FROM json_to_recordset(${JSON.stringify(messages)})
          AS message ("sessionIds" uuid[], "notificationId" bigint, title text, body text, target jsonb)
        JOIN device_tokens AS device ON device.session_id = ANY (message."sessionIds")
        -- The lock keeps a concurrent sign-out from failing the whole batch on the foreign key.
        FOR KEY SHARE OF device
      ), inserted AS (
        INSERT INTO push_messages (session_id, notification_id, title, body, target)
        SELECT session_id, "notificationId", title, body, target FROM addressed
        ON CONFLICT DO NOTHING
      )
      SELECT DISTINCT user_id FROM addressed`);
    await publishEvents(
      transaction,
      rows.map((row) => getPushTopic(row.user_id)),
    );
  });
  return messages.map(() => undefined);
}

/** Stores each message for the addressed devices, which collect it through GET /v1/push/messages. */
export function createOutboxPushGateway(pool: pg.Pool): PushGateway {
  // Concurrent sends share one statement and one commit.
  const messageBatcher = new DataLoader((messages: readonly Message[]) => storeMessages(pool, messages), {
    cache: false,
  });
  return {
    registerDevice: (token, owner) =>
      runInTransaction(pool, async (transaction) => {
        await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`device:${token}`}))`);
        await lockSession(transaction, owner.sessionId);
        // An offline sign-out does not delete the previous session's registration.
        await transaction
          .delete(deviceTokens)
          .where(and(eq(deviceTokens.token, token), ne(deviceTokens.sessionId, owner.sessionId)));
        await transaction
          .insert(deviceTokens)
          .values({ ...owner, token })
          .onConflictDoUpdate({ target: deviceTokens.sessionId, set: { token, platform: owner.platform } });
      }),

    send: (_userId, title, body, options) => messageBatcher.load({ title, body, ...options }),
  };
}
