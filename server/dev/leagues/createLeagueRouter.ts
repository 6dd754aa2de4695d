import { eq, sql } from 'drizzle-orm';
import express, { Router } from 'express';
import { z } from 'zod';
import type { Database } from '../../src/db/database.js';
import { getSingleRow } from '../../src/db/rows.js';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { rollOverLeaguesJob } from '../../src/features/progress/leagues/jobs.js';
import { getLeagueWeekStart } from '../../src/features/progress/leagues/leagueRules.js';
import { leagueFreeSlots, leagueGroups, leagueWeeks } from '../../src/features/progress/leagues/tables.js';
import { userProgress } from '../../src/features/progress/tables.js';
import { parseInput } from '../../src/http/parseInput.js';
import { fillGroup } from './fillGroup.js';

const SILVER_GROUP_WEEK_XP = 410;

/** Earlier weeks move too, oldest first, since a user has at most one row per week. */
async function moveWeeksBack(transaction: Database, groupId?: string): Promise<void> {
  const weekFilter = groupId ? eq(leagueWeeks.groupId, groupId) : sql`true`;
  const weeks = await transaction
    .selectDistinct({ weekStart: leagueWeeks.weekStart })
    .from(leagueWeeks)
    .where(weekFilter)
    .orderBy(leagueWeeks.weekStart);
  for (const { weekStart } of weeks) {
    await transaction
      .update(leagueWeeks)
      .set({ weekStart: sql`${leagueWeeks.weekStart} - 7` })
      .where(sql`${weekFilter} AND ${eq(leagueWeeks.weekStart, weekStart)}`);
  }
  await transaction.delete(leagueFreeSlots).where(groupId ? eq(leagueFreeSlots.groupId, groupId) : undefined);
  await transaction
    .update(leagueGroups)
    .set({ weekStart: sql`${leagueGroups.weekStart} - 7` })
    .where(groupId ? eq(leagueGroups.id, groupId) : undefined);
}

async function createSilverGroup(transaction: Database, userId: string, now: Date): Promise<string> {
  const week = { league: 'silver', weekStart: getLeagueWeekStart(now) } as const;
  const { id: groupId } = getSingleRow(await transaction.insert(leagueGroups).values(week).returning());
  await transaction
    .insert(leagueWeeks)
    .values({ ...week, userId, groupId, weekXp: SILVER_GROUP_WEEK_XP, reachedAt: now });
  const progress = { userId, xp: SILVER_GROUP_WEEK_XP, league: week.league, leagueGroupId: groupId };
  await transaction
    .insert(userProgress)
    .values(progress)
    .onConflictDoUpdate({ target: userProgress.userId, set: progress });
  await fillGroup(transaction, groupId, groupId.slice(0, 6));
  return groupId;
}

export function createLeagueRouter(dependencies: Dependencies): Router {
  const { pool, clock } = dependencies;
  const router = Router();

  // Ends the week for everyone, or only for `groupId`, so that a test does not affect other tests' users.
  router.post('/dev/leagues/end-week', express.json(), async (request, response) => {
    const { groupId } = parseInput(z.object({ groupId: z.uuid().optional() }), request.body ?? {}, 'body');
    await runInTransaction(pool, (transaction) => moveWeeksBack(transaction, groupId));
    await rollOverLeaguesJob.run(dependencies, {});
    response.status(204).end();
  });

  // Ranks a user who has no XP yet 3rd in a full Silver group of their own.
  router.post('/dev/leagues/silver-group', express.json(), async (request, response) => {
    const { userId } = parseInput(z.object({ userId: z.uuid() }), request.body, 'body');
    response.json({
      groupId: await runInTransaction(pool, (transaction) =>
        createSilverGroup(transaction, userId, clock.now()),
      ),
    });
  });

  return router;
}
