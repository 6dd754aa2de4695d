import { and, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../../../arrays.js';
import type { Database } from '../../../db/database.js';
import { getLeagueAfter, getLeagueWeekStart, rankMembers } from './leagueRules.js';
import { leagueFreeSlots, leagueGroups, leagueWeeks } from './tables.js';

const GROUP_BATCH_SIZE = 100;

/** Stores the final ranks of up to one batch of groups whose week has ended, and returns the number of groups. */
export async function settleGroups(transaction: Database, now: Date, groupFilter?: SQL): Promise<number> {
  const groups = await transaction
    .select()
    .from(leagueGroups)
    .where(and(not(leagueGroups.isSettled), lt(leagueGroups.weekStart, getLeagueWeekStart(now)), groupFilter))
    .orderBy(leagueGroups.id)
    .limit(GROUP_BATCH_SIZE)
    .for('no key update');
  if (groups.length === 0) return 0;

  const groupIds = groups.map(({ id }) => id);
  // Waits for the joins that have taken a slot, so the next statement reads every member.
  await transaction.delete(leagueFreeSlots).where(inArray(leagueFreeSlots.groupId, groupIds));
  const { userId, groupId, weekXp, reachedAt } = leagueWeeks;
  const members = await transaction
    .select({ userId, groupId, weekXp, reachedAt })
    .from(leagueWeeks)
    .where(inArray(groupId, groupIds))
    .for('no key update');
  const membersByGroupId = groupBy(members, (member) => member.groupId);
  const results = groups.flatMap(({ id, league, weekStart }) =>
    rankMembers(league, membersByGroupId.get(id) ?? []).map(({ userId, rank, movement }) => ({
      userId,
      weekStart,
      rank,
      movement,
      nextLeague: getLeagueAfter(league, movement),
    })),
  );

  await transaction.execute(sql`
    UPDATE league_weeks SET rank = result.rank, movement = result.movement, next_league = result."nextLeague"
    FROM json_to_recordset(${JSON.stringify(results)})
      AS result ("userId" uuid, "weekStart" date, rank int, movement text, "nextLeague" text)
    WHERE user_id = result."userId" AND week_start = result."weekStart"`);
  await transaction.update(leagueGroups).set({ isSettled: true }).where(inArray(leagueGroups.id, groupIds));
  return groups.length;
}
