import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sendNotificationsJob } from './jobs.js';
import type { NotificationContent } from './tables.js';

/** Call it inside the SQL transaction of the notifications' cause: they are sent if and only if that commits. */
export async function insertNotifications(
  transaction: Database,
  rows: { userId: string; content: NotificationContent }[],
  now: Date,
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.execute(sql`
    INSERT INTO notifications (user_id, content, created_at)
    SELECT "userId", content, ${now} FROM json_to_recordset(${JSON.stringify(rows)}) AS row ("userId" uuid, content jsonb)`);
  await sendNotificationsJob.enqueue(transaction, {});
}
