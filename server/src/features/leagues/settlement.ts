import { and, inArray, isNotNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../../arrays.js';
import type { Database } from '../../db/database.js';
import { users } from '../accounts/tables.js';
import { getLeagueAfter, getLeagueWeekStart, rankMembers, type League } from './leagueRules.js';
import { leagueGroups, leagueWeeks } from './tables.js';

// A request settles a group while it holds its user's row lock. To rule out deadlocks, `settleGroups`
// therefore never writes `users`; `applyResults` does, and the rollover runs it outside that transaction.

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

/**
 * The next league of a user whose group is settled, else null. It is a subquery because a join is planned badly right
 * after a settlement, when the table statistics still say that no row is settled.
 */
export const pendingLeague = sql<League | null>`(
  SELECT next_league FROM league_weeks WHERE user_id = users.id AND group_id = users.league_group_id)`;

/** Moves users of settled groups to their next league. Clearing `leagueGroupId` makes a second run a no-op. */
export function applyResults(database: Database, userFilter: SQL): Promise<{ league: League }[]> {
  return database
    .update(users)
    .set({ league: pendingLeague, leagueGroupId: null })
    .where(and(userFilter, isNotNull(pendingLeague)))
    .returning({ league: users.league });
}
