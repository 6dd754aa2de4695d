import { and, eq, ne, sql } from 'drizzle-orm';
import type pg from 'pg';
import { createDatabase } from '../../db/database.js';
import { publishEvents } from '../../db/eventBus.js';
import type { PushGateway } from '../../gateways/pushGateway.js';
import { deviceTokens } from './tables.js';

export const getPushTopic = (userId: string) => `push:${userId}`;

/** Stores each message for the user's registered devices, which collect it through GET /v1/push/messages. */
export function createOutboxPushGateway(pool: pg.Pool): PushGateway {
  const database = createDatabase(pool);
  return {
    registerDevice: (token, owner) =>
      database.transaction(async (transaction) => {
        await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`device:${token}`}))`);
        // A sign-out without a connection leaves the previous session's registration behind.
        await transaction
          .delete(deviceTokens)
          .where(and(eq(deviceTokens.token, token), ne(deviceTokens.sessionId, owner.sessionId)));
        await transaction
          .insert(deviceTokens)
          .values({ ...owner, token })
          .onConflictDoUpdate({ target: deviceTokens.sessionId, set: { token, platform: owner.platform } });
      }),

    async send(userId, title, body, { notificationId, target }) {
      const { rowCount } = await database.execute(sql`
        INSERT INTO push_messages (session_id, notification_id, title, body, target)
        SELECT session_id, ${notificationId}, ${title}, ${body}, ${JSON.stringify(target)}
        FROM device_tokens WHERE user_id = ${userId}
        ON CONFLICT DO NOTHING`);
      if (rowCount) await publishEvents(database, [getPushTopic(userId)]);
    },
  };
}
