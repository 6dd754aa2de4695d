import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { users } from '../../accounts/tables.js';
import type { LeagueUser } from './leagueMembership.js';
import { getLeagueWeekStart, getNextWeekStart, rankMembers } from './leagueRules.js';
import type { Leaderboard, LeagueResult } from './schemas.js';
import { leagueWeeks } from './tables.js';

function findMembers(database: Database, groupId: string) {
  const { userId, weekXp, reachedAt } = leagueWeeks;
  return database
    .select({ userId, weekXp, reachedAt, displayName: users.displayName })
    .from(leagueWeeks)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(leagueWeeks.groupId, groupId));
}

/** The user's whole group, which is never larger than the leaderboard's limit of 100 rows. */
export async function getLeaderboard(database: Database, user: LeagueUser, now: Date): Promise<Leaderboard> {
  const members = user.leagueGroupId ? await findMembers(database, user.leagueGroupId) : [];
  const rows = rankMembers(user.league, members);
  const ownRow = rows.find(({ userId }) => userId === user.userId);
  return {
    rows,
    standing: {
      league: user.league,
      weekEndsAt: new Date(getNextWeekStart(getLeagueWeekStart(now))).toISOString(),
      weekXp: ownRow?.weekXp ?? 0,
      rank: ownRow?.rank ?? null,
      rankedCount: rows.length,
      movement: ownRow?.movement ?? 'none',
    },
  };
}

const matchSettledWeeks = (userId: string) =>
  and(eq(leagueWeeks.userId, userId), isNotNull(leagueWeeks.rank));

export async function findUnacknowledgedResult(
  database: Database,
  userId: string,
): Promise<LeagueResult | null> {
  const [week] = await database
    .select()
    .from(leagueWeeks)
    .where(matchSettledWeeks(userId))
    .orderBy(desc(leagueWeeks.weekStart))
    .limit(1);
  if (!week?.rank || !week.movement || !week.nextLeague || week.isResultAcknowledged) return null;
  return { ...week, rank: week.rank, movement: week.movement, nextLeague: week.nextLeague };
}

export async function acknowledgeResult(database: Database, userId: string, groupId: string): Promise<void> {
  await database
    .update(leagueWeeks)
    .set({ isResultAcknowledged: true })
    .where(and(matchSettledWeeks(userId), eq(leagueWeeks.groupId, groupId)));
}
