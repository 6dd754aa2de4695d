import { and, not, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { listDeviceGroups, type DeviceGroup } from '../accounts/deviceLocales.js';
import { parseNotification } from './notificationKind.js';
import { loadPreferences } from './preferences.js';
import type { NotificationPreferences } from './schemas.js';
import { notifications, type NotificationRow } from './tables.js';

// One array parameter, since building a parameter per id takes longer than the statement.
const matchIds = (ids: number[]) => sql`${notifications.id} = ANY(${sql.param(ids)})`;

async function sendNotification(
  { notificationKinds, pushGateway }: Dependencies,
  row: NotificationRow,
  deviceGroups: DeviceGroup[],
  preferences: NotificationPreferences,
): Promise<number> {
  const notification = parseNotification(notificationKinds, row);
  if (notification.category && !preferences[notification.category]) return row.id;
  for (const group of deviceGroups.filter(notification.isForDevice)) {
    const { title, body, target } = notification.render(group);
    const { sessionIds } = group;
    await pushGateway.send(row.userId, title, body, { notificationId: row.id, target, sessionIds });
  }
  return row.id;
}

/** Rejects if any send fails, so that the job queue retries. A retry skips the rows that were sent. */
export async function sendNotifications(dependencies: Dependencies, ids: number[]): Promise<void> {
  const { database } = dependencies;
  const rows = await database
    .select()
    .from(notifications)
    .where(and(matchIds(ids), not(notifications.isSent)))
    .orderBy(notifications.id);
  const userIds = rows.map(({ userId }) => userId);
  const deviceGroups = await listDeviceGroups(database, userIds);
  const getPreferences = await loadPreferences(database, userIds);
  const results = await Promise.allSettled(
    rows.map((row) =>
      sendNotification(
        dependencies,
        row,
        deviceGroups.filter(({ userId }) => userId === row.userId),
        getPreferences(row.userId),
      ),
    ),
  );
  const sentIds = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  await database.update(notifications).set({ isSent: true }).where(matchIds(sentIds));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
