import { z } from 'zod';
import { timestampSchema } from '../../../http/schemas.js';
import { LEAGUES } from '../../../progressSummary.js';
import { MOVEMENTS } from './leagueRules.js';

const leagueSchema = z.enum(LEAGUES).meta({ id: 'League' });

const movementSchema = z.enum(MOVEMENTS).meta({ id: 'LeagueMovement' });

export const leagueStandingSchema = z
  .object({
    league: leagueSchema,
    weekEndsAt: timestampSchema,
    weekXp: z.int(),
    rank: z.int().nullable().describe('Null until the first XP of the week'),
    rankedCount: z.int(),
    movement: movementSchema.describe('What the rollover would do now'),
  })
  .meta({ id: 'LeagueStanding' });

const leaderboardRowSchema = z
  .object({ rank: z.int(), displayName: z.string(), weekXp: z.int(), movement: movementSchema })
  .meta({ id: 'LeaderboardRow' });

export const leaderboardSchema = z
  .object({ standing: leagueStandingSchema, rows: z.array(leaderboardRowSchema) })
  .meta({ id: 'Leaderboard' });

export const leagueResultSchema = z
  .object({
    groupId: z.uuid(),
    league: leagueSchema,
    nextLeague: leagueSchema,
    movement: movementSchema,
    rank: z.int(),
    weekXp: z.int(),
  })
  .meta({ id: 'LeagueResult' });

export type Leaderboard = z.infer<typeof leaderboardSchema>;
export type LeagueResult = z.infer<typeof leagueResultSchema>;
