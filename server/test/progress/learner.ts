import type { Activity } from '../../src/features/progress/activity.js';
import { createEmptyProgress, type Celebration } from '../../src/features/progress/progress.js';
import { calculateProgress } from '../../src/features/progress/progressRules.js';
import { serializeProgress } from '../../src/features/progress/serializeProgress.js';
import { createClosedTrade, createTaskActivities } from './activities.js';

export const START_TIME = '2027-01-06T12:00:00Z';

/** A user's progress on a clock that the test moves. */
export function createLearner(timeZone = 'UTC', startTime: string | number = START_TIME) {
  let now = new Date(startTime);
  let { progress } = calculateProgress(createEmptyProgress('user', timeZone), now);
  const celebrations: Celebration[] = [];

  function applyActivity(activity?: Activity) {
    const update = calculateProgress(progress, now, activity);
    progress = update.progress;
    celebrations.push(...update.celebrations);
    return update.awards;
  }
  function getOverview() {
    applyActivity();
    return { ...serializeProgress(progress), celebrations };
  }
  return {
    getOverview,
    applyActivities: (activities: Activity[]) => activities.flatMap(applyActivity),
    completeTask: () => createTaskActivities().flatMap(applyActivity),
    listUnlockedCodes: () =>
      getOverview().achievements.flatMap(({ code, unlockedAt }) => (unlockedAt ? code : [])),
    setTime: (time: string | number) => void (now = new Date(time)),
    advanceTime: (durationMs: number) => void (now = new Date(now.getTime() + durationMs)),
    setTimeZone: (zone: string) => void (progress = { ...progress, timeZone: zone }),
  };
}

export const createClosedTrades = (...pnlValues: string[]) =>
  pnlValues.map((pnlUsdt) => createClosedTrade(pnlUsdt));
