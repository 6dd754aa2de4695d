import { and, desc, eq, gte, inArray, isNull, lt, not, sql } from 'drizzle-orm';
import { sum } from 'simple-statistics';
import type { Database } from '../../../db/database.js';
import { getSingleRow } from '../../../db/rows.js';
import type { League } from '../../../progressSummary.js';
import type { XpAward } from '../progressRules.js';
import {
  addWeekScore,
  EMPTY_WEEK_SCORE,
  getLeagueAfter,
  getLeagueWeekStart,
  getNextWeekStart,
  MAX_GROUP_SIZE,
  rankMembers,
} from './leagueRules.js';
import { settleGroups } from './settlement.js';
import { leagueGroups, leagueWeeks } from './tables.js';

// A function of this file that takes a `transaction` must run in the user's `runInUserTransaction`.

export interface Membership {
  league: League;
  leagueGroupId: string | null;
}

export type LeagueUser = Membership & { userId: string };

/** The membership at `now`: the result of a finished week applies whether or not its group has been settled. */
export async function getCurrentMembership(
  database: Database,
  { userId, league, leagueGroupId }: LeagueUser,
  now: Date,
): Promise<Membership> {
  if (!leagueGroupId) return { league, leagueGroupId };
  const members = await database.select().from(leagueWeeks).where(eq(leagueWeeks.groupId, leagueGroupId));
  const week = members.find((member) => member.userId === userId);
  if (week?.nextLeague) return { league: week.nextLeague, leagueGroupId: null };
  if (!week || week.weekStart >= getLeagueWeekStart(now)) return { league, leagueGroupId };

  const movement = rankMembers(league, members).find((member) => member.userId === userId)?.movement;
  return { league: getLeagueAfter(league, movement ?? 'none'), leagueGroupId: null };
}

/** Settles the user's group if its week has ended, without waiting for the rollover job. */
export async function settleFinishedWeek(
  transaction: Database,
  user: LeagueUser,
  now: Date,
): Promise<Membership> {
  if (user.leagueGroupId) await settleGroups(transaction, now, eq(leagueGroups.id, user.leagueGroupId));
  return getCurrentMembership(transaction, user, now);
}

async function reserveGroupSlot(transaction: Database, league: League, weekStart: string): Promise<string> {
  // Serializes the joins of one league, so that a group is created only when all others are full.
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${`league:${league}:${weekStart}`}))`);
  const [openGroup] = await transaction
    .select({ id: leagueGroups.id })
    .from(leagueGroups)
    .where(
      and(
        eq(leagueGroups.weekStart, weekStart),
        eq(leagueGroups.league, league),
        lt(leagueGroups.memberCount, MAX_GROUP_SIZE),
        not(leagueGroups.isSettled),
      ),
    )
    .orderBy(desc(leagueGroups.memberCount))
    .limit(1)
    .for('no key update');
  if (!openGroup) {
    return getSingleRow(
      await transaction.insert(leagueGroups).values({ league, weekStart, memberCount: 1 }).returning(),
    ).id;
  }
  await transaction
    .update(leagueGroups)
    .set({ memberCount: sql`${leagueGroups.memberCount} + 1` })
    .where(eq(leagueGroups.id, openGroup.id));
  return openGroup.id;
}

export async function releaseLeagueSlot(transaction: Database, userId: string): Promise<void> {
  const groupIds = transaction
    .select({ id: leagueWeeks.groupId })
    .from(leagueWeeks)
    .where(eq(leagueWeeks.userId, userId));
  await transaction
    .update(leagueGroups)
    .set({ memberCount: sql`${leagueGroups.memberCount} - 1` })
    .where(and(inArray(leagueGroups.id, groupIds), not(leagueGroups.isSettled)));
}

async function joinGroup(
  transaction: Database,
  user: LeagueUser,
  awards: XpAward[],
  now: Date,
): Promise<Membership> {
  const { userId } = user;
  const { league } = await settleFinishedWeek(transaction, user, now);
  const currentWeekStart = getLeagueWeekStart(now);
  // A request that began just before Monday 00:00 can find its week already settled; its XP counts toward the next one.
  const settledCount = await transaction.$count(
    leagueWeeks,
    and(eq(leagueWeeks.userId, userId), eq(leagueWeeks.weekStart, currentWeekStart)),
  );
  const weekStart = settledCount > 0 ? getNextWeekStart(currentWeekStart) : currentWeekStart;

  const groupId = await reserveGroupSlot(transaction, league, weekStart);
  await transaction.insert(leagueWeeks).values({
    userId,
    weekStart,
    groupId,
    league,
    ...addWeekScore(EMPTY_WEEK_SCORE, awards),
    reachedAt: now,
  });
  return { league, leagueGroupId: groupId };
}

/** The first XP of a week joins the user to a group of their league. Resolves to the membership afterwards. */
export async function addWeekXp(
  transaction: Database,
  user: LeagueUser,
  awards: XpAward[],
  now: Date,
): Promise<Membership> {
  const membership = { league: user.league, leagueGroupId: user.leagueGroupId };
  if (sum(awards.map(({ weekXp }) => weekXp)) === 0) return membership;

  const matchOpenWeek = and(
    eq(leagueWeeks.userId, user.userId),
    gte(leagueWeeks.weekStart, getLeagueWeekStart(now)),
    isNull(leagueWeeks.rank),
  );
  // The row lock keeps the group from being settled between this read and the update.
  const [week] = await transaction.select().from(leagueWeeks).where(matchOpenWeek).for('no key update');
  if (!week) return joinGroup(transaction, user, awards, now);

  const score = addWeekScore(week, awards);
  if (score.weekXp > week.weekXp)
    await transaction
      .update(leagueWeeks)
      .set({ ...score, reachedAt: now })
      .where(matchOpenWeek);
  return membership;
}
