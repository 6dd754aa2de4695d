import { addCalendarDays, getLocalDate } from '../../localDate.js';
import type { Progress } from './progressState.js';
import { getDayEndMs, roundUpToMidnightMs, type TaskDay } from './taskDay.js';

/** When a streak that was extended on `day` is lost: at the end of the next whole local day. */
export function getStreakExpiryMs(day: TaskDay, timeZone: string): number {
  const nextWholeDayStartMs = roundUpToMidnightMs(getDayEndMs(day, timeZone), timeZone);
  return roundUpToMidnightMs(nextWholeDayStartMs + 1, timeZone);
}

/** A change of zone can only postpone the expiry: to a midnight of the new zone, after the date that follows `lastTaskDate`. */
export function hasStreakExpired({ user, state }: Progress, now: Date): boolean {
  const { lastTaskDate, timeZone } = user;
  return (
    lastTaskDate !== null &&
    now.getTime() >= state.streakExpiresAtMs &&
    now.getTime() >= roundUpToMidnightMs(state.streakExpiresAtMs, timeZone) &&
    getLocalDate(now, timeZone) > addCalendarDays(lastTaskDate, 1)
  );
}
