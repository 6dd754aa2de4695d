import { addCalendarDays, getLocalDate } from '../../localDate.js';
import type { Progress } from './progress.js';
import { getDayEndMs, roundUpToMidnightMs, type TaskDay } from './taskDay.js';

type Streak = Pick<Progress, 'timeZone' | 'streakDays' | 'lastTaskDate' | 'streakExpiresAt'>;

/** When a streak that was extended on `day` expires: at the end of the next whole local day. */
export function getStreakExpiry(day: TaskDay, timeZone: string): Date {
  const nextWholeDayStartMs = roundUpToMidnightMs(getDayEndMs(day, timeZone), timeZone);
  return new Date(roundUpToMidnightMs(nextWholeDayStartMs + 1, timeZone));
}

/** A change of zone can only postpone the expiry: to a midnight of the new zone, after the date that follows `lastTaskDate`. */
function hasStreakExpired({ timeZone, lastTaskDate, streakExpiresAt }: Streak, now: Date): boolean {
  return (
    lastTaskDate !== null &&
    streakExpiresAt !== null &&
    now >= streakExpiresAt &&
    now.getTime() >= roundUpToMidnightMs(streakExpiresAt.getTime(), timeZone) &&
    getLocalDate(now, timeZone) > addCalendarDays(lastTaskDate, 1)
  );
}

export function getCurrentStreakDays(streak: Streak, now: Date): number {
  return hasStreakExpired(streak, now) ? 0 : streak.streakDays;
}
