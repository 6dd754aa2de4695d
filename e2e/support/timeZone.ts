const NOON_HOUR = 12;

function findZoneAtNoon(): string {
  // The sign of an Etc zone is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - NOON_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * Tasks and daily limits change at the user's midnight, so a run uses a time zone in which it is about noon.
 * The variable passes the zone to Playwright's workers.
 */
export const TIME_ZONE = (process.env.E2E_TIME_ZONE ??= findZoneAtNoon());
