/** A Wednesday at noon, far from any day or week boundary. */
const DEFAULT_START_TIME = '2027-01-06T12:00:00Z';

export function createFakeClock(startTime = DEFAULT_START_TIME) {
  let timeMs = Date.parse(startTime);
  return {
    now: () => new Date(timeMs),
    set(time: string | Date) {
      timeMs = new Date(time).getTime();
    },
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
