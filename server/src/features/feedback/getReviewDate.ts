import type pg from 'pg';
import { refreshProgress } from '../progress/progressService.js';

/** The date whose limit a review counts toward. It is that of the daily tasks, which a change of time zone never restarts. */
export async function getReviewDate(pool: pg.Pool, userId: string, now: Date): Promise<string> {
  return (await refreshProgress(pool, userId, now)).state.day.date;
}
