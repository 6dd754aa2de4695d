import { and, desc, eq, lt, lte, not } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createNextCursor, decodeCursor } from '../../http/cursor.js';
import type { DeviceLocale } from '../accounts/deviceLocales.js';
import { parseNotification } from './notificationKind.js';
import { notificationIdSchema, type NotificationPage } from './schemas.js';
import { notifications } from './tables.js';

const matchUnread = (userId: string) => and(eq(notifications.userId, userId), not(notifications.isRead));

export async function listNotifications(
  { database, notificationKinds }: Dependencies,
  userId: string,
  locale: DeviceLocale,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<NotificationPage> {
  const cursorCondition = cursor
    ? lt(notifications.id, decodeCursor(notificationIdSchema, cursor))
    : undefined;
  const rows = await database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), cursorCondition))
    .orderBy(desc(notifications.id))
    .limit(limit + 1);
  const items = rows.slice(0, limit).map((row) => ({
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    isRead: row.isRead,
    ...parseNotification(notificationKinds, row).render(locale),
  }));
  return {
    items,
    nextCursor: createNextCursor(rows, limit, ({ id }) => id),
    unreadCount: await database.$count(notifications, matchUnread(userId)),
  };
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  throughId: number,
): Promise<void> {
  await database
    .update(notifications)
    .set({ isRead: true })
    .where(and(matchUnread(userId), lte(notifications.id, throughId)));
}
