import { getDayEndMs, roundUpToMidnightMs, type TaskDay } from './taskDay.js';

/** When a streak that was extended on `day` is lost: at the end of the next whole local day. */
export function getStreakExpiryMs(day: TaskDay, timeZone: string): number {
  const nextWholeDayStartMs = roundUpToMidnightMs(getDayEndMs(day, timeZone), timeZone);
  return roundUpToMidnightMs(nextWholeDayStartMs + 1, timeZone);
}

/** After a change of zone the expiry moves to the new zone's next midnight, so it can only come later. */
export function hasStreakExpired(expiresAtMs: number, timeZone: string, now: Date): boolean {
  return now.getTime() >= expiresAtMs && now.getTime() >= roundUpToMidnightMs(expiresAtMs, timeZone);
}
