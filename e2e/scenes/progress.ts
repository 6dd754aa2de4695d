import type { Celebration, LeagueResult, ProgressOverview } from '../../src/api/generated';
import type { AppDriver } from '../support/AppDriver';
import { signUpInSilverGroup } from '../support/leagues';
import type { Scenes } from '../support/scenes';

// At 2.8 s each, they last longer than a scene.
const REPEATED_CELEBRATION_COUNT = 100;

async function openRoute(app: AppDriver, route: 'Progress' | 'Leaderboard', expectedText: string) {
  await app.start();
  await app.navigate(route);
  await app.page.getByText(expectedText).last().waitFor();
}

/**
 * The demo learner's progress, with the fields that `getChanges` returns. A run that crosses Monday 00:00 UTC gives
 * the learner a new league and an unseen result, so no scene names the league or shows that result.
 */
async function openDemoProgress(
  app: AppDriver,
  getChanges?: (progress: ProgressOverview) => Partial<ProgressOverview>,
) {
  await app.signInAsDemo();
  const progress = await app.sendRequest('GET', '/v1/progress');
  await app.stubRequests('/v1/progress', {
    ...progress,
    leagueResult: null,
    celebrations: [],
    ...getChanges?.(progress),
  });
  await openRoute(app, 'Progress', 'Today’s tasks');
}

async function openDemoLeaderboard(app: AppDriver) {
  await app.signInAsDemo();
  await openRoute(app, 'Leaderboard', 'Top 5 move up');
}

async function openDemoAchievements(app: AppDriver) {
  await openDemoProgress(app);
  await app.page.getByRole('button', { name: 'See all' }).click();
  await app.page.getByText('Still to unlock').waitFor();
}

async function openAchievement(app: AppDriver, code: string) {
  await openDemoAchievements(app);
  await app.page.getByTestId(`achievement-${code}`).click();
  await app.page.getByRole('dialog').waitFor();
}

async function goOffline(app: AppDriver) {
  await app.setOnline(false);
  await app.page.getByTestId('stale-data-banner').last().waitFor();
}

export const scenes: Scenes = {
  overview: (app) => openDemoProgress(app),
  achievements: openDemoAchievements,
  async lockedAchievements(app) {
    await openDemoAchievements(app);
    await app.page.getByTestId('achievement-first_replay').scrollIntoViewIfNeeded();
  },
  async statistics(app) {
    await openDemoProgress(app);
    await app.page.getByTestId('progress-statistics').scrollIntoViewIfNeeded();
  },
  unlockedAchievement: (app) => openAchievement(app, 'streak_7'),
  lockedAchievement: (app) => openAchievement(app, 'streak_30'),
  longestLeagueName: (app) =>
    openDemoProgress(app, ({ standing }) => ({
      xp: 123_456,
      level: 36,
      levelStartXp: 122_500,
      nextLevelXp: 129_600,
      standing: { ...standing, league: 'grandmaster' },
    })),
  async firstDay(app) {
    await app.signUp();
    await openRoute(app, 'Progress', 'Start a streak');
  },
  async celebration(app) {
    const celebrations = Array.from({ length: REPEATED_CELEBRATION_COUNT }, (_, index): Celebration => ({
      id: index + 1,
      kind: 'task',
      taskType: 'close_profit',
      target: 1,
      xp: 15,
    }));
    await app.stubRequests('/v1/progress/acknowledgements', undefined, 204);
    await openDemoProgress(app, () => ({ celebrations }));
    await app.page.getByTestId('celebration').first().waitFor();
  },
  async leagueResult(app) {
    const endWeek = await signUpInSilverGroup(app);
    await endWeek();
    await openRoute(app, 'Progress', 'You moved up');
  },
  async leagueDemotion(app) {
    const leagueResult: LeagueResult = {
      groupId: '00000000-0000-4000-8000-000000000000',
      league: 'challenger',
      nextLeague: 'grandmaster',
      movement: 'down',
      rank: 28,
      weekXp: 15,
    };
    await openDemoProgress(app, () => ({ leagueResult }));
    await app.page.getByRole('dialog').waitFor();
  },
  guest: (app) => openRoute(app, 'Progress', 'Learn a little every day'),
  async loading(app) {
    await app.signUp();
    await app.hangRequests('/v1/progress');
    await app.start();
    await app.navigate('Progress');
    await app.page.getByTestId('progress-screen').getByLabel('Loading').waitFor();
  },
  async error(app) {
    await app.signUp();
    await app.failRequests('/v1/progress');
    await openRoute(app, 'Progress', 'Retry');
  },
  async offline(app) {
    await openDemoProgress(app);
    await goOffline(app);
  },
  leaderboard: openDemoLeaderboard,
  async leaderboardRules(app) {
    await openDemoLeaderboard(app);
    await app.page.getByRole('button', { name: 'How leagues work' }).click();
    await app.page.getByRole('dialog').waitFor();
  },
  async leaderboardPinned(app) {
    await openDemoLeaderboard(app);
    await app.page.getByText('Demotion zone').scrollIntoViewIfNeeded();
    await app.page.getByTestId('pinned-row').waitFor();
  },
  async leaderboardAlone(app) {
    await app.signInAsDemo();
    const { standing } = await app.sendRequest('GET', '/v1/leaderboard');
    const row = { rank: 1, displayName: 'demo', weekXp: 10, movement: 'up' };
    await app.stubRequests('/v1/leaderboard', {
      standing: { ...standing, ...row, rankedCount: 1 },
      rows: [row],
    });
    await openRoute(app, 'Leaderboard', 'Others in your league will join');
  },
  async leaderboardUnranked(app) {
    await app.signUp();
    await openRoute(app, 'Leaderboard', 'Not ranked yet');
  },
  async leaderboardGrandmaster(app) {
    await app.signInAsDemo();
    const { standing, rows } = await app.sendRequest('GET', '/v1/leaderboard');
    const longRow = { rank: 6, displayName: 'W'.repeat(20), weekXp: 5, movement: 'down' };
    await app.stubRequests('/v1/leaderboard', {
      standing: { ...standing, league: 'grandmaster' },
      rows: [...rows.slice(0, 5), longRow],
    });
    await openRoute(app, 'Leaderboard', 'Demotion zone');
  },
  async leaderboardLoading(app) {
    await app.signInAsDemo();
    await app.hangRequests('/v1/leaderboard');
    await openRoute(app, 'Leaderboard', 'Leaderboard');
  },
  async leaderboardError(app) {
    await app.signInAsDemo();
    await app.failRequests('/v1/leaderboard');
    await openRoute(app, 'Leaderboard', 'Retry');
  },
  async leaderboardOffline(app) {
    await openDemoLeaderboard(app);
    await goOffline(app);
  },
};
