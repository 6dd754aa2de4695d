import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../src/db/database.js';
import { getSingleRow } from '../../src/db/rows.js';
import { users } from '../../src/features/accounts/tables.js';
import { leagueFreeSlots, leagueWeeks } from '../../src/features/progress/leagues/tables.js';
import { userProgress } from '../../src/features/progress/tables.js';

const PLAYER_NAMES =
  `moonlit_owl deniz_k slowcandle lotte.v satstacker giulia88 hodl_hugo camille_r tidewatcher joao.pm
  kerem34 paperhands noor_b quietbull elif.y matteo_g wicksandtea sanne92 lucia.m rangefinder
  felix_w ines_pt dca_dave zeynep_a thijs.k mirabel longview_leo anouk bearly_awake`.split(/\s+/);

const LEADER_COUNT = 2;
const XP_STEP = 5;

/** Leaders are ahead of `ownWeekXp` and the rest spread out below it. A tie ranks below the user, who was first. */
function calculatePlayerXp(index: number, ownWeekXp: number): number {
  if (index < LEADER_COUNT) return ownWeekXp + (LEADER_COUNT - index) * 11 * XP_STEP;
  const share = 0.93 ** (index - LEADER_COUNT + 1);
  return Math.max(XP_STEP, Math.floor((ownWeekXp * share) / XP_STEP) * XP_STEP);
}

/** Fills a group that has one member with demo players, so that this member is 3rd. */
export async function fillGroup(database: Database, groupId: string, nameSuffix = ''): Promise<void> {
  const ownWeek = getSingleRow(
    await database.select().from(leagueWeeks).where(eq(leagueWeeks.groupId, groupId)),
  );
  const reachedAt = new Date(ownWeek.reachedAt.getTime() + 1);
  const players = PLAYER_NAMES.map((name) => ({
    id: randomUUID(),
    displayName: name + nameSuffix,
    email: `${name}${nameSuffix}@players.paperwick.test`,
    language: 'en' as const,
    timeZone: 'UTC',
    createdAt: reachedAt,
  }));
  const scores = players.map(({ id }, index) => ({
    userId: id,
    xp: calculatePlayerXp(index, ownWeek.weekXp),
  }));
  await database.insert(users).values(players);
  await database
    .insert(userProgress)
    .values(scores.map((score) => ({ ...score, league: ownWeek.league, leagueGroupId: groupId })));
  await database
    .insert(leagueWeeks)
    .values(scores.map(({ userId, xp }) => ({ ...ownWeek, userId, weekXp: xp, taskXp: 0, reachedAt })));
  await database.delete(leagueFreeSlots).where(eq(leagueFreeSlots.groupId, groupId));
}
