import { createClosedTrade, createTaskActivities } from './activities.js';
import type { Activity } from '../../src/features/progress/activity.js';
import { calculateProgress } from '../../src/features/progress/progressRules.js';
import { createInitialState, type Progress } from '../../src/features/progress/progressState.js';
import { serializeProgress } from '../../src/features/progress/serializeProgress.js';

export const START_TIME = '2027-01-06T12:00:00Z';

/** A user's progress on a clock that the test moves. */
export function createLearner(timeZone = 'UTC', startTime: string | number = START_TIME) {
  let now = new Date(startTime);
  const user = {
    id: 'user',
    timeZone,
    xp: 0,
    league: 'iron',
    leagueGroupId: null,
    streakDays: 0,
    lastTaskDate: null,
  } as const;
  let progress: Progress = { user, state: createInitialState(user, now) };

  function applyActivity(activity?: Activity) {
    const result = calculateProgress(progress, now, activity);
    progress = result.progress;
    return result.awards;
  }
  function getOverview() {
    applyActivity();
    return serializeProgress(progress);
  }
  return {
    getOverview,
    applyActivities: (activities: Activity[]) => activities.flatMap(applyActivity),
    completeTask: () => createTaskActivities().flatMap(applyActivity),
    listUnlockedCodes: () =>
      getOverview().achievements.flatMap(({ code, unlockedAt }) => (unlockedAt ? code : [])),
    setTime: (time: string | number) => void (now = new Date(time)),
    advanceTime: (durationMs: number) => void (now = new Date(now.getTime() + durationMs)),
    setTimeZone: (zone: string) =>
      void (progress = { ...progress, user: { ...progress.user, timeZone: zone } }),
  };
}

export const createClosedTrades = (...pnlValues: string[]) =>
  pnlValues.map((pnlUsdt) => createClosedTrade(pnlUsdt));
