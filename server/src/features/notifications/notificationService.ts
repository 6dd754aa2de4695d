import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sendNotificationBatchJob } from './jobs.js';
import type { NotificationKind } from './notificationKind.js';

const BATCH_SIZE = 200;

/** Call it inside the SQL transaction of the notifications' cause: they are sent if and only if that commits. */
export async function insertNotifications<Parameters>(
  transaction: Database,
  kind: NotificationKind<Parameters>,
  recipients: { userId: string; parameters: NoInfer<Parameters> }[],
  createdAt: Date,
): Promise<void> {
  if (recipients.length === 0) return;
  const { rows: batches } = await transaction.execute<{ ids: number[] }>(sql`
    WITH inserted AS (
      INSERT INTO notifications (user_id, content, created_at)
      SELECT "userId", jsonb_build_object('code', ${kind.code}::text, 'parameters', parameters), ${createdAt}
      FROM json_to_recordset(${JSON.stringify(recipients)}) AS recipient ("userId" uuid, parameters jsonb)
      RETURNING id
    )
    SELECT json_agg(id) AS ids
    FROM (SELECT id, (row_number() OVER (ORDER BY id) - 1) / ${BATCH_SIZE} AS batch_index FROM inserted) AS numbered
    GROUP BY batch_index ORDER BY batch_index`);
  for (const { ids } of batches) await sendNotificationBatchJob.enqueue(transaction, { ids });
}
