import { z } from 'zod';
import type { Database } from './db/database.js';

export const LEAGUES = [
  'iron',
  'bronze',
  'silver',
  'gold',
  'platinum',
  'diamond',
  'master',
  'grandmaster',
  'challenger',
] as const;

export type League = (typeof LEAGUES)[number];

/** The fields of the API's `User` that the progress feature owns. */
export const progressSummarySchema = z.object({
  xp: z.int(),
  level: z.int(),
  league: z.enum(LEAGUES),
  leagueGroupId: z.uuid().nullable(),
  streakDays: z.int(),
  lastTaskDate: z.iso.date().nullable(),
});

export type ProgressSummary = z.infer<typeof progressSummarySchema>;

/** What the accounts feature needs from the progress feature, which it may not import. */
export interface UserProgress {
  /** Takes no lock and writes nothing. */
  getSummary(database: Database, userId: string, now: Date): Promise<ProgressSummary>;
  /** Call it in the user transaction that deletes the account. */
  releaseLeagueSlot(transaction: Database, userId: string): Promise<void>;
}
