import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import type { NotificationPreferences } from './schemas.js';
import { notificationPreferences } from './tables.js';

const DEFAULT_PREFERENCES: NotificationPreferences = { priceAlerts: true, orderFills: true };

/** Resolves to a function that gives the preferences of any of `userIds`. */
export async function loadPreferences(database: Database, userIds: string[]) {
  const rows = await database
    .select()
    .from(notificationPreferences)
    .where(inArray(notificationPreferences.userId, userIds));
  const rowsByUserId = new Map(rows.map((row) => [row.userId, row]));
  return (userId: string): NotificationPreferences => rowsByUserId.get(userId) ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(
  transaction: Database,
  userId: string,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const values = { ...changes, userId };
  return getSingleRow(
    await transaction
      .insert(notificationPreferences)
      .values(values)
      .onConflictDoUpdate({ target: notificationPreferences.userId, set: values })
      .returning(),
  );
}
