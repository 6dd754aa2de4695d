import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import type { Dependencies } from '../../../dependencies.js';
import { runInUserTransaction } from '../../accounts/userTransaction.js';
import { recordActivity } from '../../progress/recordActivity.js';
import type { LessonCompletion, LessonId } from './schemas.js';
import { lessonCompletions } from './tables.js';

export async function findFinishedLessonIds(database: Database, userId: string): Promise<LessonId[]> {
  const rows = await database
    .selectDistinct({ lessonId: lessonCompletions.lessonId })
    .from(lessonCompletions)
    .where(eq(lessonCompletions.userId, userId))
    .orderBy(lessonCompletions.lessonId);
  return rows.map(({ lessonId }) => lessonId);
}

/** A repeated `id` returns the stored completion and has no second effect. */
export function saveLessonCompletion(
  dependencies: Dependencies,
  userId: string,
  { id, lessonId }: { id: string; lessonId: LessonId },
): Promise<LessonCompletion> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const [storedCompletion] = await transaction
      .select({ lessonId: lessonCompletions.lessonId, xpLines: lessonCompletions.xpLines })
      .from(lessonCompletions)
      .where(and(eq(lessonCompletions.userId, userId), eq(lessonCompletions.id, id)));
    if (storedCompletion) return storedCompletion;

    const now = dependencies.clock.now();
    const isFirstCompletion = !(await findFinishedLessonIds(transaction, userId)).includes(lessonId);
    const xpLines = await recordActivity(
      transaction,
      userId,
      { type: 'lesson_finished', isFirstCompletion },
      now,
    );
    await transaction.insert(lessonCompletions).values({ userId, id, lessonId, xpLines, createdAt: now });
    return { lessonId, xpLines };
  });
}
