import { and, eq, inArray, not } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { AuthenticatedUser } from '../accounts/authenticateRequest.js';
import type { PushMessage } from './schemas.js';
import { getPushTopic } from './outboxPushGateway.js';
import { deviceTokens, pushMessages } from './tables.js';

export const MAX_MESSAGE_COUNT = 50;

async function findPendingMessages(database: Database, sessionId: string): Promise<PushMessage[]> {
  const { notificationId, title, body, target, isAcknowledged } = pushMessages;
  const rows = await database
    .select({ message: { id: notificationId, title, body, target } })
    .from(deviceTokens)
    .leftJoin(pushMessages, and(eq(pushMessages.sessionId, deviceTokens.sessionId), not(isAcknowledged)))
    .where(eq(deviceTokens.sessionId, sessionId))
    .orderBy(notificationId)
    .limit(MAX_MESSAGE_COUNT);
  if (rows.length === 0) throw new ApiError(409, 'device_not_registered');
  return rows.flatMap(({ message }) => message ?? []);
}

/** Returns the device's unacknowledged messages, waiting up to `timeoutMs` for one if there is none. */
export async function waitForMessages(
  { database, eventBus }: Dependencies,
  user: AuthenticatedUser,
  timeoutMs: number,
): Promise<PushMessage[]> {
  let unsubscribe: (() => void) | undefined;
  // Subscribing before the first query leaves no gap in which a message could be missed.
  const event = new Promise<true>((resolve) => {
    unsubscribe = eventBus.subscribe(getPushTopic(user.id), () => resolve(true));
  });
  try {
    const messages = await findPendingMessages(database, user.sessionId);
    if (messages.length > 0 || timeoutMs === 0) return messages;
    if (!(await pTimeout(event, { milliseconds: timeoutMs, message: false }))) return messages;
    return await findPendingMessages(database, user.sessionId);
  } finally {
    unsubscribe?.();
  }
}

export async function acknowledgeMessages(
  database: Database,
  sessionId: string,
  ids: number[],
): Promise<void> {
  await database
    .update(pushMessages)
    .set({ isAcknowledged: true })
    .where(and(eq(pushMessages.sessionId, sessionId), inArray(pushMessages.notificationId, ids)));
}
