import type { AppDriver } from '../support/AppDriver';
import { buyCoin, closeTrade, openMockTrading } from '../support/mockTrading';
import type { Scenes } from '../support/scenes';

const pressButton = (app: AppDriver, name: string | RegExp) => app.page.getByRole('button', { name }).click();

async function openDemoAccount(app: AppDriver, params?: object) {
  await app.signInAsDemo();
  await openMockTrading(app, params);
}

async function openNewAccount(app: AppDriver, params?: object) {
  await app.signUp();
  await openMockTrading(app, params);
}

async function openDemoClosedTrades(app: AppDriver) {
  await openDemoAccount(app);
  await app.page.getByRole('tab', { name: 'Closed' }).click();
  await app.page
    .getByTestId(/^closed-trade-/)
    .first()
    .waitFor();
}

async function openSignedInTab(app: AppDriver) {
  await app.signInAsDemo();
  await app.start();
  await app.navigate('Trade');
}

async function openRefusedReview(app: AppDriver, status: number, code: string, expectedText: string) {
  await app.stubRequests('/v1/feedback', { code, message: 'The reason that the server gives.' }, status);
  await openDemoAccount(app);
  await pressButton(app, 'Review my last 20 trades');
  await app.page.getByText(expectedText).waitFor();
}

export const scenes: Scenes = {
  async guest(app) {
    await app.start();
    await app.navigate('Trade');
    await app.page.getByText('Feedback on your trades').waitFor();
  },
  newAccount: (app) => openNewAccount(app),
  async buy(app) {
    await openDemoAccount(app, { coinId: 'solana' });
    await pressButton(app, '25%');
  },
  async tinyPrice(app) {
    await app.signUp();
    await buyCoin(app, 'pha', { amountUsdt: '20000' });
    await openMockTrading(app, { coinId: 'pha' });
    await pressButton(app, 'Max');
    await app.page.getByText('of your balance in one coin').waitFor();
  },
  async sell(app) {
    await openDemoAccount(app, { coinId: 'pha' });
    await app.page.getByRole('tab', { name: 'Sell' }).click();
    await app.page.getByTestId('sell-pnl').waitFor();
  },
  nothingToSell: (app) => openNewAccount(app, { side: 'sell' }),
  async staleQuote(app) {
    await openSignedInTab(app);
    await app.navigate('Trade', { coinId: 'ox-fun' });
    await app.page.getByRole('button', { name: 'Refresh price' }).waitFor();
  },
  async receipt(app) {
    await app.signUp();
    await buyCoin(app, 'ethereum', { amountUsdt: '500' });
    await buyCoin(app, 'ethereum', { amountUsdt: '500' });
    await openMockTrading(app, { coinId: 'ethereum', side: 'sell' });
    await pressButton(app, 'Sell all ETH');
    await app.page.getByText('Daily task').first().waitFor();
  },
  async performance(app) {
    await openDemoAccount(app);
    await pressButton(app, /^Show performance/);
    await app.page.getByText('Holding Bitcoin').waitFor();
  },
  async reset(app) {
    await openDemoAccount(app);
    await pressButton(app, 'Reset account');
    await app.page.getByRole('button', { name: 'Reset now' }).waitFor();
  },
  closedTrades: openDemoClosedTrades,
  async position(app) {
    await openDemoAccount(app);
    await app.page
      .getByTestId(/^open-trade-/)
      .first()
      .click();
    await app.page.getByTestId('coin-chart').waitFor();
  },
  async closedTrade(app) {
    await openDemoClosedTrades(app);
    await app.page
      .getByTestId(/^closed-trade-/)
      .first()
      .click();
    await app.page.getByTestId('trade-pnl').waitFor();
  },
  async archive(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin');
    await buyCoin(app, 'ethereum', { amountUsdt: '1000' });
    await app.request('POST', '/v1/mock/reset');
    await app.start();
    await app.navigate('ArchivedTrades');
    await app.page.getByText('Closed by reset').waitFor();
  },
  async feedback(app) {
    await app.signInAsDemo();
    const { items } = await app.request('GET', '/v1/feedback');
    await app.start();
    await app.navigate('TradeFeedback', { feedbackId: items[0].id });
    await app.page.getByTestId('feedback-summary').waitFor();
  },
  async secondFeedback(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin', '30000');
    await app.request('POST', '/v1/feedback', {});
    const { id } = await closeTrade(app, 'ethereum');
    await app.start();
    await app.navigate('TradeFeedback', { tradeIds: [id] });
    await app.page.getByRole('button', { name: 'See the trade' }).first().click();
  },
  feedbackLimit: (app) => openRefusedReview(app, 429, 'feedback_limit_reached', 'No reviews left today'),
  feedbackFailure: (app) => openRefusedReview(app, 503, 'feedback_failed', 'The review failed'),
  async pastReviews(app) {
    await openDemoClosedTrades(app);
    await pressButton(app, 'Past reviews');
    await app.page.getByText('left today').waitFor();
  },
  async loading(app) {
    await app.hangRequests('/v1/mock/account');
    await openSignedInTab(app);
    await app.page.getByRole('heading', { name: 'Mock Trading' }).waitFor();
  },
  async error(app) {
    await app.failRequests('/v1/mock/account');
    await openSignedInTab(app);
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async offline(app) {
    await openDemoAccount(app);
    await app.setOnline(false);
    await app.page.getByText('You’re offline').last().waitFor();
  },
};
