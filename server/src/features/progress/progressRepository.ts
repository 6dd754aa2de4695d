import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepareOnce.js';
import { getSingleRow } from '../../db/rows.js';
import { ApiError } from '../../http/ApiError.js';
import { users } from '../accounts/tables.js';
import type { XpAward } from './progressRules.js';
import { createInitialState, type Progress } from './progressState.js';
import { countedActivities, progressStates, xpAwards } from './tables.js';

const { placeholder } = sql;

const getLockQuery = prepareOnce((database) =>
  database
    .select({
      user: {
        id: users.id,
        timeZone: users.timeZone,
        xp: users.xp,
        league: users.league,
        leagueGroupId: users.leagueGroupId,
        streakDays: users.streakDays,
        lastTaskDate: users.lastTaskDate,
      },
      state: progressStates.state,
    })
    .from(users)
    .innerJoin(progressStates, eq(progressStates.userId, users.id))
    .where(eq(users.id, placeholder('userId')))
    // FOR UPDATE would also block the foreign key checks of the user's other writes.
    .for('no key update')
    .prepare('lock_progress'),
);

/** Locks the user's progress until the SQL transaction ends, and creates it on first use. */
export async function lockProgress(transaction: Database, userId: string, now: Date): Promise<Progress> {
  const [progress] = await getLockQuery(transaction).execute({ userId });
  if (progress) return progress;

  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new ApiError(401, 'unauthorized');
  await transaction
    .insert(progressStates)
    .values({ userId, state: createInitialState(user, now) })
    .onConflictDoNothing();
  return getSingleRow(await getLockQuery(transaction).execute({ userId }));
}

const getSaveQuery = prepareOnce((database) => {
  const userId = placeholder('userId');
  const xp = sql`${placeholder('xp')}::int`;
  const streakDays = sql`${placeholder('streakDays')}::int`;
  const userUpdate = database
    .update(users)
    .set({ xp, streakDays, lastTaskDate: sql`${placeholder('lastTaskDate')}` })
    .where(and(eq(users.id, userId), sql`(${users.xp}, ${users.streakDays}) <> (${xp}, ${streakDays})`));
  const ledgerInsert = database.insert(xpAwards).select(
    sql`SELECT ${userId}::uuid, source, xp, ${placeholder('now')}::timestamptz
        FROM json_to_recordset(${placeholder('awards')}) AS award (source text, xp int)`,
  );
  return database
    .with(database.$with('user_update').as(userUpdate), database.$with('ledger_insert').as(ledgerInsert))
    .update(progressStates)
    .set({ state: sql`${placeholder('state')}` })
    .where(eq(progressStates.userId, userId))
    .prepare('save_progress');
});

/** Writes the user's columns, the state and the ledger rows in one statement. A repeated `source` fails it. */
export async function saveProgress(
  transaction: Database,
  { user, state }: Progress,
  awards: XpAward[],
  now: Date,
): Promise<void> {
  await getSaveQuery(transaction).execute({
    ...user,
    userId: user.id,
    state: JSON.stringify(state),
    awards: JSON.stringify(awards),
    now,
  });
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
