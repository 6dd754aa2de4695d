import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { practiceGoals, tradeFeedback, type PracticeGoalRow } from '../tables.js';

export async function findGoal(database: Database, userId: string) {
  const [goal] = await database
    .select({ ...getTableColumns(practiceGoals), feedbackCreatedAt: tradeFeedback.createdAt })
    .from(practiceGoals)
    .innerJoin(tradeFeedback, eq(tradeFeedback.id, practiceGoals.feedbackId))
    .where(eq(practiceGoals.userId, userId));
  return goal;
}

export async function upsertGoal(database: Database, goal: PracticeGoalRow): Promise<void> {
  await database
    .insert(practiceGoals)
    .values(goal)
    .onConflictDoUpdate({ target: practiceGoals.userId, set: goal });
}

export async function deleteGoal(database: Database, userId: string): Promise<void> {
  await database.delete(practiceGoals).where(eq(practiceGoals.userId, userId));
}
