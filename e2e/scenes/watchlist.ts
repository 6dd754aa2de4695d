import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function openWatchlist(app: AppDriver) {
  await app.start();
  await app.navigate('Watchlist');
}

/** Completes and acknowledges the watchlist's daily task, whose celebration would cover the scene. */
async function signUpAsVisitor(app: AppDriver) {
  await app.signUp();
  await app.sendRequest('POST', '/v1/watchlist/visits');
  await app.acknowledgeCelebrations();
}

async function openDemoWatchlist(app: AppDriver) {
  await app.signInAsDemo();
  await openWatchlist(app);
  await app.page.getByTestId('watchlist-row-bitcoin').getByText('Bitcoin').waitFor();
}

export const scenes: Scenes = {
  list: openDemoWatchlist,
  async reordering(app) {
    await openDemoWatchlist(app);
    await app.pressButton('Reorder');
  },
  async firstCoin(app) {
    await scenes.empty(app);
    await app.pressButton('Add Bitcoin to watchlist');
    await app.page.getByTestId('watchlist-row-bitcoin').waitFor();
  },
  async empty(app) {
    await signUpAsVisitor(app);
    await openWatchlist(app);
    await app.page.getByText('Well-known coins').waitFor();
  },
  async addCoins(app) {
    await openDemoWatchlist(app);
    await app.pressButton('Add coins');
    await app.page.getByTestId('coin-option-bitcoin').click({ trial: true });
  },
  async loading(app) {
    await signUpAsVisitor(app);
    await app.hangRequests('/v1/watchlist');
    await openWatchlist(app);
    await app.page.getByTestId('watchlist-screen').waitFor();
  },
  async guest(app) {
    await openWatchlist(app);
    await app.page.getByText('Well-known coins').waitFor();
  },
  async offline(app) {
    await signUpAsVisitor(app);
    for (const coinId of ['pha', 'xana', 'ox-fun'])
      await app.sendRequest('PUT', `/v1/watchlist/items/${coinId}`);
    await openWatchlist(app);
    await app.page.getByTestId('watchlist-row-pha').getByText('$').waitFor();
    await app.setOnline(false);
    await app.pressButton('Add coins');
    await app.page.getByTestId('coin-option-bitcoin').click();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
  },
  async error(app) {
    await signUpAsVisitor(app);
    await app.failRequests('/v1/watchlist');
    await openWatchlist(app);
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
};
