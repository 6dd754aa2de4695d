import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Celebration } from './progress.js';
import { celebrations } from './tables.js';

const MAX_PENDING_CELEBRATION_COUNT = 8;

/** Oldest first. */
export async function findCelebrations(database: Database, userId: string): Promise<Celebration[]> {
  const rows = await database
    .select()
    .from(celebrations)
    .where(eq(celebrations.userId, userId))
    .orderBy(celebrations.id);
  return rows.map(({ id, content }) => ({ ...content, id }));
}

export async function deleteCelebrations(
  transaction: Database,
  userId: string,
  throughId: number,
): Promise<void> {
  await transaction
    .delete(celebrations)
    .where(and(eq(celebrations.userId, userId), lte(celebrations.id, throughId)));
}

/** Deletes all but the newest `MAX_PENDING_CELEBRATION_COUNT`. */
export async function insertCelebrations(
  transaction: Database,
  userId: string,
  added: Celebration[],
): Promise<void> {
  const newest = added.at(-1);
  if (!newest) return;
  await transaction.insert(celebrations).values(added.map(({ id, ...content }) => ({ userId, id, content })));
  if (newest.id > MAX_PENDING_CELEBRATION_COUNT)
    await deleteCelebrations(transaction, userId, newest.id - MAX_PENDING_CELEBRATION_COUNT);
}
