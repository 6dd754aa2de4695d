import { and, eq, gte } from 'drizzle-orm';
import { sum } from 'simple-statistics';
import type { Database } from '../../../db/database.js';
import type { League } from '../../../progressSummary.js';
import type { XpAward } from '../progressRules.js';
import { reserveGroupSlot } from './freeSlots.js';
import {
  addWeekScore,
  EMPTY_WEEK_SCORE,
  getLeagueAfter,
  getLeagueWeekStart,
  getNextWeekStart,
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

async function joinGroup(
  transaction: Database,
  user: LeagueUser,
  weekStart: string,
  awards: XpAward[],
  now: Date,
): Promise<Membership> {
  const { league } = await settleFinishedWeek(transaction, user, now);
  const groupId = await reserveGroupSlot(transaction, { league, weekStart });
  await transaction.insert(leagueWeeks).values({
    userId: user.userId,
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

  const { userId, weekStart, weekXp, taskXp, rank } = leagueWeeks;
  const currentWeekStart = getLeagueWeekStart(now);
  const weeks = await transaction
    .select({ weekStart, weekXp, taskXp, rank })
    .from(leagueWeeks)
    .where(and(eq(userId, user.userId), gte(weekStart, currentWeekStart)))
    // The row lock keeps the group from being settled between this read and the update.
    .for('no key update');
  const openWeek = weeks.find((week) => week.rank === null);
  if (!openWeek) {
    // A request that began just before Monday 00:00 can find its week already settled; its XP counts toward the next one.
    const openWeekStart = weeks.length > 0 ? getNextWeekStart(currentWeekStart) : currentWeekStart;
    return joinGroup(transaction, user, openWeekStart, awards, now);
  }

  const score = addWeekScore(openWeek, awards);
  if (score.weekXp > openWeek.weekXp)
    await transaction
      .update(leagueWeeks)
      .set({ ...score, reachedAt: now })
      .where(and(eq(userId, user.userId), eq(weekStart, openWeek.weekStart)));
  return membership;
}
