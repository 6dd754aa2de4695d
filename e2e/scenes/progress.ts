import type { AppDriver } from '../support/AppDriver';
import { signUpInSilverGroup } from '../support/leagues';
import type { Scenes } from '../support/scenes';

async function openRoute(app: AppDriver, route: 'Progress' | 'Leaderboard', expectedText: string) {
  await app.start();
  await app.navigate(route);
  await app.page.getByText(expectedText).last().waitFor();
}

async function openAsDemo(app: AppDriver, route: 'Progress' | 'Leaderboard') {
  await app.signInAsDemo();
  await openRoute(app, route, 'Silver league');
}

async function openAchievement(app: AppDriver, code: string) {
  await openAsDemo(app, 'Progress');
  await app.page.getByRole('button', { name: 'See all' }).click();
  await app.page.getByTestId(`achievement-${code}`).click();
  await app.page.getByRole('dialog').waitFor();
}

export const scenes: Scenes = {
  overview: (app) => openAsDemo(app, 'Progress'),
  async allAchievements(app) {
    await openAsDemo(app, 'Progress');
    await app.page.getByRole('button', { name: 'See all' }).click();
    await app.page.getByTestId('progress-statistics').scrollIntoViewIfNeeded();
  },
  unlockedAchievement: (app) => openAchievement(app, 'streak_7'),
  lockedAchievement: (app) => openAchievement(app, 'streak_30'),
  async longestLeagueName(app) {
    await app.signInAsDemo();
    const progress = await app.request('GET', '/v1/progress');
    await app.stubRequests('/v1/progress', {
      ...progress,
      xp: 123_456,
      level: 36,
      levelStartXp: 122_500,
      nextLevelXp: 129_600,
      standing: { ...progress.standing, league: 'grandmaster' },
    });
    await openRoute(app, 'Progress', 'Grandmaster league');
  },
  async firstDay(app) {
    await app.signUp();
    await openRoute(app, 'Progress', 'Start a streak');
  },
  async celebration(app) {
    await app.signUp();
    await app.request('POST', '/v1/watchlist/visits');
    await app.start();
    await app.page.getByTestId('celebration').waitFor();
  },
  async leagueResult(app) {
    const endWeek = await signUpInSilverGroup(app);
    await endWeek();
    await openRoute(app, 'Progress', 'You moved up');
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
    await openAsDemo(app, 'Progress');
    await app.setOnline(false);
    await app.page.getByText('This may be out of date').waitFor();
  },
  leaderboard: (app) => openAsDemo(app, 'Leaderboard'),
  async leaderboardRules(app) {
    await openAsDemo(app, 'Leaderboard');
    await app.page.getByRole('button', { name: 'How leagues work' }).click();
    await app.page.getByRole('dialog').waitFor();
  },
  async leaderboardUnranked(app) {
    await app.signUp();
    await openRoute(app, 'Leaderboard', 'Not ranked yet');
  },
  async leaderboardGrandmaster(app) {
    await app.signInAsDemo();
    const { standing, rows } = await app.request('GET', '/v1/leaderboard');
    const longRow = { rank: 6, displayName: 'W'.repeat(20), weekXp: 5, movement: 'down' };
    await app.stubRequests('/v1/leaderboard', {
      standing: { ...standing, league: 'grandmaster' },
      rows: [...rows.slice(0, 5), longRow],
    });
    await openRoute(app, 'Leaderboard', 'Demotion zone');
  },
};
