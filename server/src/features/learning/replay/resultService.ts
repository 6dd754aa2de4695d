import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../../db/database.js';
import type { Dependencies } from '../../../dependencies.js';
import { createNextCursor, cursorTimeSchema, decodeCursor } from '../../../http/cursor.js';
import { runInUserTransaction } from '../../accounts/userTransaction.js';
import { recordActivity } from '../../progress/recordActivity.js';
import type { ReplayResultInput } from './schemas.js';
import { replayResults } from './tables.js';

const sortKeySchema = z.tuple([cursorTimeSchema, z.uuid()]);

/** A repeated `id` keeps the first result. */
export function saveReplayResult(
  dependencies: Dependencies,
  userId: string,
  result: ReplayResultInput & { id: string },
): Promise<void> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const now = dependencies.clock.now();
    await transaction
      .insert(replayResults)
      .values({ ...result, userId, createdAt: now })
      .onConflictDoNothing();
    await recordActivity(transaction, userId, { type: 'replay_finished', replayId: result.id }, now);
  });
}

export async function listReplayResults(
  database: Database,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const sortKey = cursor ? decodeCursor(sortKeySchema, cursor) : undefined;
  const rows = await database
    .select()
    .from(replayResults)
    .where(
      and(
        eq(replayResults.userId, userId),
        sortKey && sql`(${replayResults.createdAt}, ${replayResults.id}) < (${sortKey[0]}, ${sortKey[1]})`,
      ),
    )
    .orderBy(desc(replayResults.createdAt), desc(replayResults.id))
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit).map(({ userId: _userId, createdAt, ...result }) => ({
      ...result,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor: createNextCursor(rows, limit, (row) => [row.createdAt, row.id]),
  };
}
