import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.js';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { type UserRow } from '../../src/features/accounts/tables.js';
import { getUser } from '../../src/features/accounts/userRepository.js';
import { runInUserTransaction } from '../../src/features/accounts/userTransaction.js';
import { requestFeedback } from '../../src/features/feedback/requestFeedback.js';
import { saveLessonCompletion } from '../../src/features/learning/lessons/completionService.js';
import type { LessonId } from '../../src/features/learning/lessons/schemas.js';
import { deleteCelebrations } from '../../src/features/progress/celebrationRepository.js';
import { getLeagueWeekStart } from '../../src/features/progress/leagues/leagueRules.js';
import { leagueWeeks } from '../../src/features/progress/leagues/tables.js';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import type { Activity } from '../../src/features/progress/activity.js';
import { refreshProgress } from '../../src/features/progress/progressService.js';
import { recordActivity } from '../../src/features/progress/recordActivity.js';
import { userProgress } from '../../src/features/progress/tables.js';
import { addCalendarDays, getLocalDate, getStartOfDate } from '../../src/localDate.js';
import { readDevConfig } from '../devConfig.js';
import { fillGroup } from '../leagues/fillGroup.js';
import { simulatedCoins } from '../prices/catalog.js';
import { createSimulatedHistory } from '../prices/simulatedPriceSource.js';
import { createAlertEvents } from './learner/alertEvents.js';
import { replayEvents, type PastEvent } from './learner/replay.js';
import { createTradeEvents, TRADED_COIN_IDS } from './learner/tradeEvents.js';
import { DEMO_USER_ID } from './seedAccounts.js';

const WEEK_MS = 7 * DAY_MS;
const HISTORY_DAY_COUNT = 28;
const STREAK_DAY_COUNT = 12;
const FINISHED_LESSON_IDS: LessonId[] = [
  'market_cap',
  'candles',
  'volatility',
  'scams',
  'loss_asymmetry',
  'stop_loss',
];

function createVisitEvent(timeMs: number, articleCount: number, otherActivities: Activity[] = []): PastEvent {
  const articles = Array.from({ length: articleCount }, (): Activity => ({
    type: 'article_opened',
    newsItemId: randomUUID(),
  }));
  const activities: Activity[] = [{ type: 'watchlist_visited' }, ...articles, ...otherActivities];
  return {
    timeMs,
    run: (dependencies) =>
      runInUserTransaction(dependencies, DEMO_USER_ID, async (transaction) => {
        for (const activity of activities)
          await recordActivity(transaction, DEMO_USER_ID, activity, dependencies.clock.now());
      }),
  };
}

/** A watchlist visit and four articles complete at least one task of any day. Today is left unfinished. */
function createStreakEvents({ timeZone }: UserRow, now: Date): PastEvent[] {
  const earlierVisits = Array.from({ length: STREAK_DAY_COUNT - 1 }, (_value, index) => {
    const dayStart = getStartOfDate(addCalendarDays(getLocalDate(now, timeZone), -1 - index), timeZone);
    return createVisitEvent(dayStart.getTime() + 19 * HOUR_MS, 4);
  });
  return [...earlierVisits, createVisitEvent(now.getTime(), 0, [{ type: 'transaction_recorded' }])];
}

function createLessonEvents(startMs: number): PastEvent[] {
  return FINISHED_LESSON_IDS.map((lessonId, index) => ({
    timeMs: startMs + index * DAY_MS,
    run: (dependencies) => saveLessonCompletion(dependencies, DEMO_USER_ID, { id: randomUUID(), lessonId }),
  }));
}

/** The learner is alone in each past group and so wins it; only the last two weeks count, to end in Silver. */
function createLeagueResetEvents(now: Date): PastEvent[] {
  return [2, 3].map((weekCount) => ({
    timeMs: Date.parse(getLeagueWeekStart(now)) - weekCount * WEEK_MS - 1,
    async run({ database }) {
      await database.delete(leagueWeeks).where(eq(leagueWeeks.userId, DEMO_USER_ID));
      await database
        .update(userProgress)
        .set({ leagueGroupId: null })
        .where(eq(userProgress.userId, DEMO_USER_ID));
    },
  }));
}

/** Replays four weeks of the demo learner's trades, tasks and alerts through the real services. */
export async function seedLearner(dependencies: Dependencies): Promise<void> {
  // Trades at simulated prices would contradict a real feed's history.
  if (readDevConfig().PRICE_FEED_URL) return;
  const { database, clock } = dependencies;
  const now = clock.now();
  const nowMs = now.getTime();
  const learner = await getUser(database, DEMO_USER_ID);

  const pricePoints = simulatedCoins
    .filter(({ id }) => TRADED_COIN_IDS.includes(id))
    .flatMap((coin) =>
      createSimulatedHistory(coin, now, HISTORY_DAY_COUNT, HOUR_MS).map((sample) => ({
        coinId: coin.id,
        ...sample,
      })),
    );
  await insertPricePoints(database, pricePoints);

  await replayEvents(dependencies, [
    ...createTradeEvents(nowMs - HISTORY_DAY_COUNT * DAY_MS, nowMs),
    ...createStreakEvents(learner, now),
    ...createLessonEvents(nowMs - HISTORY_DAY_COUNT * DAY_MS),
    ...createLeagueResetEvents(now),
    ...createAlertEvents(nowMs),
    {
      timeMs: nowMs - 2 * WEEK_MS,
      run: (pastDependencies) => requestFeedback(pastDependencies, learner.id, {}, 'en'),
    },
  ]);

  const { lastCelebrationId, leagueGroupId } = await refreshProgress(dependencies, DEMO_USER_ID, now);
  await deleteCelebrations(database, DEMO_USER_ID, lastCelebrationId);
  await database
    .update(leagueWeeks)
    .set({ isResultAcknowledged: true })
    .where(and(eq(leagueWeeks.userId, DEMO_USER_ID), isNotNull(leagueWeeks.rank)));
  if (leagueGroupId) await fillGroup(database, leagueGroupId);
}
