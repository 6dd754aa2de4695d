import { and, desc, eq, gte, isNull, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { users, type UserRow } from '../accounts/tables.js';
import { getLeagueWeekStart, getNextWeekStart, MAX_GROUP_SIZE, type League } from './leagueRules.js';
import { applyResults, settleGroups } from './settlement.js';
import { leagueGroups, leagueWeeks } from './tables.js';

// The functions of this file require the caller to hold the user's row lock.

export type LeagueUser = Pick<UserRow, 'id' | 'league' | 'leagueGroupId'>;

/** Applies the result of the user's group if its week has ended, without waiting for the rollover job. */
export async function settleFinishedWeek<User extends LeagueUser>(
  transaction: Database,
  user: User,
  now: Date,
): Promise<User> {
  if (!user.leagueGroupId) return user;
  await settleGroups(transaction, now, eq(leagueGroups.id, user.leagueGroupId));
  const [result] = await applyResults(transaction, eq(users.id, user.id));
  return result ? { ...user, league: result.league, leagueGroupId: null } : user;
}

async function reserveGroupSlot(transaction: Database, league: League, weekStart: string): Promise<string> {
  // Joins of one league take turns, so that at most one of its groups is ever partly filled.
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`league:${league}:${weekStart}`}))`);
  const [openGroup] = await transaction
    .update(leagueGroups)
    .set({ memberCount: sql`${leagueGroups.memberCount} + 1` })
    .where(
      and(
        eq(leagueGroups.weekStart, weekStart),
        eq(leagueGroups.league, league),
        lt(leagueGroups.memberCount, MAX_GROUP_SIZE),
        not(leagueGroups.isSettled),
      ),
    )
    .returning();
  if (openGroup) return openGroup.id;
  return getSingleRow(
    await transaction.insert(leagueGroups).values({ league, weekStart, memberCount: 1 }).returning(),
  ).id;
}

async function joinGroup(transaction: Database, user: LeagueUser, weekXp: number, now: Date): Promise<void> {
  const { league } = await settleFinishedWeek(transaction, user, now);
  const [lastWeek] = await transaction
    .select()
    .from(leagueWeeks)
    .where(eq(leagueWeeks.userId, user.id))
    .orderBy(desc(leagueWeeks.weekStart))
    .limit(1);
  // A request that began just before Monday 00:00 can find its week already settled; its XP opens the next one.
  const currentWeekStart = getLeagueWeekStart(now);
  const weekStart =
    lastWeek?.weekStart === currentWeekStart ? getNextWeekStart(currentWeekStart) : currentWeekStart;

  const groupId = await reserveGroupSlot(transaction, league, weekStart);
  await transaction
    .insert(leagueWeeks)
    .values({ userId: user.id, weekStart, groupId, league, weekXp, reachedAt: now });
  await transaction.update(users).set({ leagueGroupId: groupId }).where(eq(users.id, user.id));
}

/** The first XP of a week joins the user to a group of their league. */
export async function addWeekXp(
  transaction: Database,
  user: LeagueUser,
  weekXp: number,
  now: Date,
): Promise<void> {
  const { rowCount } = await transaction
    .update(leagueWeeks)
    .set({ weekXp: sql`${leagueWeeks.weekXp} + ${weekXp}`, reachedAt: now })
    .where(
      and(
        eq(leagueWeeks.userId, user.id),
        gte(leagueWeeks.weekStart, getLeagueWeekStart(now)),
        isNull(leagueWeeks.rank),
      ),
    );
  if (rowCount === 0) await joinGroup(transaction, user, weekXp, now);
}
