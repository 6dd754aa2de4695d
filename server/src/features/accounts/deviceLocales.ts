import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Language } from '../../i18n/languages.js';
import { sessions } from './tables.js';

export interface DeviceLocale {
  language: Language;
  timeZone: string;
}

/** The sessions of one user that share a language and a time zone. */
export interface DeviceGroup extends DeviceLocale {
  userId: string;
  sessionIds: string[];
}

export function listDeviceGroups(database: Database, userIds: string[]): Promise<DeviceGroup[]> {
  const { id, userId, language, timeZone } = sessions;
  return database
    .select({ userId, language, timeZone, sessionIds: sql<string[]>`array_agg(${id}::text)` })
    .from(sessions)
    .where(sql`${userId} = ANY(${sql.param(userIds)})`)
    .groupBy(userId, language, timeZone);
}

export async function updateDeviceLocale(
  database: Database,
  sessionId: string,
  { language, timeZone }: Partial<DeviceLocale>,
): Promise<void> {
  if (!language && !timeZone) return;
  await database.update(sessions).set({ language, timeZone }).where(eq(sessions.id, sessionId));
}
