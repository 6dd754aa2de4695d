import { and, eq, isNull, lte, not, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { users } from '../accounts/tables.js';
import { renderNotification } from './renderNotification.js';
import { notifications } from './tables.js';

const BATCH_SIZE = 200;
// While PostgreSQL stores one batch, the next ones are rendered.
const CONCURRENT_BATCH_COUNT = 4;
const LEASE_DURATION_MS = 30_000;

/** A lease, unlike a row lock, keeps no SQL transaction open while the gateway is called. */
function leaseUnsentNotifications(database: Database, now: Date) {
  const { id, userId, content, createdAt, isSent, leaseExpiresAt } = notifications;
  const batch = database.$with('batch').as(
    database
      .select({ id, userId })
      .from(notifications)
      .where(and(not(isSent), or(isNull(leaseExpiresAt), lte(leaseExpiresAt, now))))
      .orderBy(id)
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true }),
  );
  return database
    .with(batch)
    .update(notifications)
    .set({ leaseExpiresAt: new Date(now.getTime() + LEASE_DURATION_MS) })
    .from(batch)
    .innerJoin(users, eq(users.id, batch.userId))
    .where(eq(id, batch.id))
    .returning({ id, userId, content, createdAt, language: users.language, timeZone: users.timeZone });
}

type LeasedNotification = Awaited<ReturnType<typeof leaseUnsentNotifications>>[number];

/** False if the gateway failed; the row is then sent again once its lease has expired. */
async function sendNotification(
  { pushGateway, logger }: Dependencies,
  row: LeasedNotification,
): Promise<boolean> {
  try {
    const { title, body, target } = renderNotification(row, row);
    await pushGateway.send(row.userId, title, body, { notificationId: row.id, target });
    return true;
  } catch (error) {
    logger.error({ error, notificationId: row.id }, 'Notification not sent');
    return false;
  }
}

/** Returns true when the batch was full, so that more rows may be waiting. */
async function sendNextBatch(dependencies: Dependencies): Promise<boolean> {
  const { database, clock } = dependencies;
  const batch = await leaseUnsentNotifications(database, clock.now());
  const outcomes = await Promise.all(batch.map((row) => sendNotification(dependencies, row)));
  const sentIds = batch.filter((_row, index) => outcomes[index]).map(({ id }) => id);
  // One array parameter, since building a parameter per id takes longer than the statement.
  await database
    .update(notifications)
    .set({ isSent: true })
    .where(sql`${notifications.id} = ANY(${sql.param(sentIds)})`);
  return batch.length === BATCH_SIZE;
}

async function sendRemainingBatches(dependencies: Dependencies): Promise<void> {
  while (await sendNextBatch(dependencies));
}

export async function sendNotifications(dependencies: Dependencies): Promise<void> {
  if (!(await sendNextBatch(dependencies))) return;
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, () => sendRemainingBatches(dependencies)));
}
