import type { AppDriver } from '../support/AppDriver';
import { buyCoin, closeTrade, openMockTrading, selectTab } from '../support/mockTrading';
import { goOffline, openDemoRoute, openRoute, UNKNOWN_ID, waitForText } from '../support/sceneSteps';
import type { Scenes } from '../support/scenes';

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

async function openDemoPosition(app: AppDriver, coinId = 'bitcoin') {
  await openDemoAccount(app);
  await selectTab(app, /^Open/);
  await app.page.getByTestId(`open-trade-${coinId}`).click();
  await app.page.getByTestId('position-chart').waitFor();
}

async function openDemoPlan(app: AppDriver, coinId = 'solana') {
  await openDemoAccount(app, { coinId });
  await app.pressButton(/^25%$/);
  await app.page.getByTestId('plan-row').click();
  await app.page.getByTestId('plan-chart').waitFor();
}

async function openDemoWaitingOrder(app: AppDriver) {
  await openDemoAccount(app);
  await selectTab(app, /^Waiting/);
  await app.page.getByTestId('waiting-order-solana').click();
  await waitForText(app, 'Reserved');
}

async function openDemoExitPlan(app: AppDriver) {
  await openDemoPosition(app);
  await app.pressButton('Edit exit plan');
  await app.page.getByTestId('plan-chart').waitFor();
}

async function submitBuy(app: AppDriver) {
  await openNewAccount(app);
  await app.pressButton(/^10%$/);
  await app.pressButton('Buy BTC');
}

export const scenes: Scenes = {
  async guest(app) {
    await app.start();
    await app.navigate('Trade');
    await app.page.getByText('Feedback on your trades').waitFor();
  },
  newAccount: (app) => openNewAccount(app),
  overview: (app) => openDemoAccount(app),
  async buy(app) {
    await openDemoAccount(app, { coinId: 'solana' });
    await app.pressButton(/^25%$/);
  },
  async insufficientBalance(app) {
    await openNewAccount(app);
    await app.page.getByRole('textbox', { name: 'Amount' }).fill('60000');
    await app.pressButton('Buy BTC');
    await waitForText(app, 'Insufficient virtual balance');
  },
  async tinyPrice(app) {
    await app.signUp();
    await buyCoin(app, 'pha', { amountUsdt: '20000' });
    await openRoute(app, 'Trade', { coinId: 'pha' });
    await app.pressButton('Max');
    await app.page.getByText('of your balance in one coin').waitFor();
  },
  async sell(app) {
    await openDemoAccount(app, { coinId: 'pha' });
    await app.page.getByRole('tab', { name: 'Sell' }).click();
    await app.page.getByTestId('sell-pnl').waitFor();
  },
  nothingToSell: (app) => openNewAccount(app, { side: 'sell' }),
  async staleQuote(app) {
    await openDemoRoute(app, 'Trade', { coinId: 'ox-fun' });
    await app.page.getByRole('button', { name: 'Refresh price' }).waitFor();
  },
  async receipt(app) {
    await app.signUp();
    await buyCoin(app, 'ethereum', { amountUsdt: '500' });
    await buyCoin(app, 'ethereum', { amountUsdt: '500' });
    await openRoute(app, 'Trade', { coinId: 'ethereum', side: 'sell' });
    await app.pressButton('Sell all ETH');
    await app.page.getByText('Daily task').first().waitFor();
  },
  async lossReceipt(app) {
    await app.signUp();
    const { order, trade } = await buyCoin(app, 'ethereum', { amountUsdt: '5000' });
    const sellOrder = { ...order, side: 'sell', amountUsdt: '4750' };
    await app.stubRequests('/v1/mock/orders', {
      order: sellOrder,
      trade: { ...trade, pnlUsdt: '-250' },
      cashUsdt: '49750',
      xpLines: [],
    });
    await openRoute(app, 'Trade', { coinId: 'ethereum', side: 'sell' });
    await app.pressButton('Sell all ETH');
    await waitForText(app, 'Order filled');
  },
  async reset(app) {
    await openDemoAccount(app);
    await app.pressButton('Reset account');
    await app.page.getByRole('button', { name: 'Reset now' }).waitFor();
  },
  async resetUnavailable(app) {
    await app.signUp();
    await app.sendRequest('POST', '/v1/mock/reset');
    await openMockTrading(app);
    await app.pressButton('Reset account');
    await waitForText(app, 'once every 7 days');
  },
  closedTrades: openDemoClosedTrades,
  async noClosedTrades(app) {
    await openNewAccount(app);
    await app.page.getByRole('tab', { name: 'Closed' }).click();
    await waitForText(app, 'No closed trades');
  },
  async openPositions(app) {
    await openDemoAccount(app);
    await selectTab(app, /^Open/);
  },
  async waitingOrders(app) {
    await openDemoAccount(app);
    await selectTab(app, /^Waiting/);
  },
  async noWaitingOrders(app) {
    await openNewAccount(app);
    await selectTab(app, /^Waiting/);
  },
  waitingOrder: openDemoWaitingOrder,
  async limitOrderEdit(app) {
    await openDemoWaitingOrder(app);
    await app.pressButton('Edit');
    await waitForText(app, 'below the current price');
  },
  async orderType(app) {
    await openDemoAccount(app);
    await app.pressButton(/^Order type/);
    await waitForText(app, 'Waits up to 30 days');
  },
  async orderChecking(app) {
    await app.failRequests('/v1/mock/orders');
    await app.page.route('**/settlement', (route) => route.abort());
    await submitBuy(app);
    await waitForText(app, 'Checking your order');
  },
  async orderNotFilled(app) {
    await app.failRequests('/v1/mock/orders');
    await submitBuy(app);
    await waitForText(app, 'Order not filled');
  },
  async priceMoved(app) {
    await app.stubRequests('/v1/mock/orders', { code: 'price_moved', message: '' }, 409);
    await submitBuy(app);
    await waitForText(app, 'The price is now');
  },
  async plan(app) {
    await openDemoPlan(app);
    await app.pressButton('Risk 1%');
    await app.pressButton('Breakout');
  },
  planTinyPrice: (app) => openDemoPlan(app, 'pha'),
  async planHelp(app) {
    await openDemoPlan(app);
    await app.pressButton('How a plan works');
    await waitForText(app, 'Prices can jump');
  },
  async plannedBuy(app) {
    await openDemoPlan(app);
    await app.pressButton('Use this plan');
    await waitForText(app, 'of your balance');
  },
  exitPlan: openDemoExitPlan,
  position: (app) => openDemoPosition(app),
  positionWithoutPlan: (app) => openDemoPosition(app, 'ethereum'),
  async positionOffline(app) {
    await openDemoPosition(app);
    await goOffline(app);
  },
  async positionLoading(app) {
    await app.hangRequests(`/v1/mock/trades/${UNKNOWN_ID}`);
    await openDemoRoute(app, 'Position', { tradeId: UNKNOWN_ID });
    await app.page.getByRole('button', { name: 'Back' }).waitFor();
  },
  async positionError(app) {
    await app.failRequests(`/v1/mock/trades/${UNKNOWN_ID}`);
    await openDemoRoute(app, 'Position', { tradeId: UNKNOWN_ID });
    await waitForText(app, 'Retry');
  },
  async archive(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin');
    await buyCoin(app, 'ethereum', { amountUsdt: '1000' });
    await app.sendRequest('POST', '/v1/mock/reset');
    await openRoute(app, 'ArchivedTrades');
    await waitForText(app, 'Closed by reset');
  },
  async archiveEmpty(app) {
    await openDemoRoute(app, 'ArchivedTrades');
    await waitForText(app, 'Nothing archived');
  },
  async loading(app) {
    await app.hangRequests('/v1/mock/account');
    await openDemoRoute(app, 'Trade');
    await app.page.getByRole('heading', { name: 'Mock Trading' }).waitFor();
  },
  async error(app) {
    await app.failRequests('/v1/mock/account');
    await openDemoRoute(app, 'Trade');
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async offline(app) {
    await openDemoAccount(app);
    await goOffline(app);
  },
};
