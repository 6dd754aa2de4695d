import { and, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { getSingleRow } from '../../../db/rows.js';
import type { League } from '../../../progressSummary.js';
import { MAX_GROUP_SIZE } from './leagueRules.js';
import { leagueFreeSlots, leagueGroups, leagueWeeks } from './tables.js';

interface LeagueWeek {
  league: League;
  weekStart: string;
}

/** Returns the id of the slot's group. It skips the slots that concurrent joins are taking, and so never waits. */
async function takeFreeSlot(transaction: Database, { league, weekStart }: LeagueWeek) {
  const { rows } = await transaction.execute<{ groupId: string }>(sql`
    DELETE FROM league_free_slots WHERE id = (
      SELECT id FROM league_free_slots WHERE week_start = ${weekStart} AND league = ${league}
      ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED
    ) RETURNING group_id AS "groupId"`);
  return rows[0]?.groupId;
}

/** Creates a group with one slot taken, and returns its id. */
async function createGroup(transaction: Database, week: LeagueWeek): Promise<string> {
  const { id: groupId } = getSingleRow(await transaction.insert(leagueGroups).values(week).returning());
  const slots = Array.from({ length: MAX_GROUP_SIZE - 1 }, () => ({ ...week, groupId }));
  await transaction.insert(leagueFreeSlots).values(slots);
  return groupId;
}

/** Returns the id of the slot's group. A group is created only when no other has a free slot. */
export async function reserveGroupSlot(transaction: Database, week: LeagueWeek): Promise<string> {
  const groupId = await takeFreeSlot(transaction, week);
  if (groupId) return groupId;

  // Serializes the creation of groups. The previous holder of the lock may have created one.
  const lockName = `league:${week.league}:${week.weekStart}`;
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${lockName}))`);
  return (await takeFreeSlot(transaction, week)) ?? createGroup(transaction, week);
}

export async function releaseLeagueSlot(transaction: Database, userId: string): Promise<void> {
  // The lock keeps the group from being settled before the new slot has committed.
  const slots = await transaction
    .select({ groupId: leagueGroups.id, league: leagueGroups.league, weekStart: leagueGroups.weekStart })
    .from(leagueGroups)
    .innerJoin(leagueWeeks, eq(leagueWeeks.groupId, leagueGroups.id))
    .where(and(eq(leagueWeeks.userId, userId), not(leagueGroups.isSettled)))
    .for('no key update', { of: leagueGroups });
  if (slots.length > 0) await transaction.insert(leagueFreeSlots).values(slots);
}
