import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import type { NewsPreferences } from './schemas.js';
import { newsPreferences } from './tables.js';

export async function getNewsPreferences(database: Database, userId: string): Promise<NewsPreferences> {
  const [preferences] = await database
    .select()
    .from(newsPreferences)
    .where(eq(newsPreferences.userId, userId));
  return preferences ?? { alertsEnabled: false, languages: null };
}

export async function updateNewsPreferences(
  database: Database,
  userId: string,
  changes: Partial<NewsPreferences>,
): Promise<NewsPreferences> {
  const values = { ...changes, userId };
  return getSingleRow(
    await database
      .insert(newsPreferences)
      .values(values)
      .onConflictDoUpdate({ target: newsPreferences.userId, set: values })
      .returning(),
  );
}
