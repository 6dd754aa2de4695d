import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { users } from '../accounts/tables.js';
import type { XpAward } from './progressRules.js';
import { createInitialState, type Progress } from './progressState.js';
import { countedActivities, progressStates, xpAwards } from './tables.js';

export async function loadProgress(transaction: Database, userId: string, now: Date): Promise<Progress> {
  const { id, timeZone, xp, league, leagueGroupId, streakDays, lastTaskDate } = users;
  const { user, state } = getSingleRow(
    await transaction
      .select({
        user: { id, timeZone, xp, league, leagueGroupId, streakDays, lastTaskDate },
        state: progressStates.state,
      })
      .from(users)
      .leftJoin(progressStates, eq(progressStates.userId, users.id))
      .where(eq(users.id, userId)),
  );
  if (state) return { user, state };
  const initialState = createInitialState(user, now);
  await transaction.insert(progressStates).values({ userId, state: initialState });
  return { user, state: initialState };
}

export async function saveProgress(
  transaction: Database,
  { user, state }: Progress,
  awards: XpAward[],
  now: Date,
): Promise<void> {
  const { id: userId, xp, streakDays, lastTaskDate } = user;
  await transaction.update(users).set({ xp, streakDays, lastTaskDate }).where(eq(users.id, userId));
  await transaction.update(progressStates).set({ state }).where(eq(progressStates.userId, userId));
  if (awards.length > 0)
    await transaction.insert(xpAwards).values(awards.map((award) => ({ ...award, userId, awardedAt: now })));
}

/** False if the user already has the key. */
export async function insertDeduplicationKey(
  transaction: Database,
  userId: string,
  deduplicationKey: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(countedActivities)
    .values({ userId, deduplicationKey })
    .onConflictDoNothing();
  return rowCount === 1;
}
