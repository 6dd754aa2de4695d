import { eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { newsFeedStates } from '../tables.js';

type FeedState = typeof newsFeedStates.$inferSelect;

export async function getFeedState(database: Database, url: string): Promise<FeedState> {
  const [state] = await database.select().from(newsFeedStates).where(eq(newsFeedStates.url, url));
  return state ?? { url, etag: null, lastModified: null, failureCount: 0, isImported: false };
}

export async function updateFeedState(
  database: Database,
  url: string,
  changes: Partial<FeedState>,
): Promise<void> {
  await database
    .insert(newsFeedStates)
    .values({ ...changes, url })
    .onConflictDoUpdate({ target: newsFeedStates.url, set: changes });
}
