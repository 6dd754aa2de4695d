import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { newsFeedStates } from '../tables.js';

export type FeedState = typeof newsFeedStates.$inferSelect;

/** Longer than a request can take. If the instance dies, another polls the feed after this time. */
const CLAIM_DURATION_MINUTES = 2;
const MAX_BACKOFF_SECONDS = 3600;

/** Returns the feeds among `urls` that are due. Each goes to exactly one caller. */
export async function claimDueFeeds(database: Database, urls: string[], now: Date): Promise<FeedState[]> {
  if (urls.length === 0) return [];
  await database
    .insert(newsFeedStates)
    .values(urls.map((url) => ({ url, nextPollAt: now })))
    .onConflictDoNothing();
  const dueUrls = database
    .select({ url: newsFeedStates.url })
    .from(newsFeedStates)
    .where(and(inArray(newsFeedStates.url, urls), lte(newsFeedStates.nextPollAt, now)))
    .for('update', { skipLocked: true });
  return database
    .update(newsFeedStates)
    .set({ nextPollAt: addMinutes(now, CLAIM_DURATION_MINUTES) })
    .where(inArray(newsFeedStates.url, dueUrls))
    .returning();
}

export async function updateFeedState(
  database: Database,
  url: string,
  changes: Partial<FeedState>,
): Promise<void> {
  await database.update(newsFeedStates).set(changes).where(eq(newsFeedStates.url, url));
}

/** Doubles with each consecutive failure, up to an hour, and is never below the interval. */
export function calculateBackoffSeconds(intervalSeconds: number, failureCount: number): number {
  return Math.max(intervalSeconds, Math.min(intervalSeconds * 2 ** failureCount, MAX_BACKOFF_SECONDS));
}
