import type { TransactionInput } from '../../src/api/generated';
import type { AppDriver } from '../support/AppDriver';
import { putTransaction, selectCurrency, submitTransactionForm } from '../support/portfolio';
import type { Scenes } from '../support/scenes';

async function openPortfolio(app: AppDriver) {
  await app.start();
  await app.navigate('Portfolio');
}

async function openDemoPortfolio(app: AppDriver) {
  await app.signInAsDemo();
  await openPortfolio(app);
  await app.page.getByTestId('allocation-section').waitFor();
  await app.page.getByTestId('portfolio-chart').waitFor();
}

async function openDemoTransaction(app: AppDriver) {
  await openDemoPortfolio(app);
  await app.navigate('Holding', { coinId: 'solana' });
  await app.page.getByRole('button', { name: /Rebalancing/ }).click();
  await app.page.getByTestId('quantity-field').waitFor();
}

/** Acknowledges the first transaction's achievement, whose celebration would cover the scene. */
async function signUpWithHolding(app: AppDriver, fields?: Partial<TransactionInput>) {
  await app.signUp();
  await putTransaction(app, fields);
  await app.acknowledgeCelebrations();
}

async function openNewPortfolio(app: AppDriver) {
  await signUpWithHolding(app);
  await openPortfolio(app);
  await app.page.getByTestId('allocation-section').waitFor();
}

export const scenes: Scenes = {
  overview: openDemoPortfolio,
  async euro(app) {
    await openDemoPortfolio(app);
    await selectCurrency(app, 'EUR');
    await app.navigate('Portfolio');
    await app.page.getByRole('tab', { name: 'All time' }).click();
    await app.page.getByTestId('portfolio-chart').waitFor();
  },
  async lira(app) {
    await openDemoPortfolio(app);
    await selectCurrency(app, 'TRY');
    await app.navigate('Portfolio');
    await app.page.getByTestId('portfolio-chart').waitFor();
  },
  async currencies(app) {
    await app.start();
    await app.navigate('Settings');
    await app.pressButton(/^Currency/);
    await app.page.getByTestId('currency-option-EUR').click({ trial: true });
  },
  async marketsInLira(app) {
    await app.start();
    await selectCurrency(app, 'TRY');
    await app.page.getByTestId('coin-row-bitcoin').getByText(/₺/).first().waitFor();
  },
  async watchlistInLira(app) {
    await app.signInAsDemo();
    await app.start();
    await selectCurrency(app, 'TRY');
    await app.navigate('Watchlist');
    await app.page.getByTestId('watchlist-summary').waitFor();
  },
  async alertInLira(app) {
    await scenes.marketsInLira(app);
    await app.navigate('AlertForm', { coinId: 'bitcoin' });
    await app.pressButton('+5%');
  },
  async totals(app) {
    await openDemoPortfolio(app);
    await app.page.getByTestId('portfolio-statistics').click();
    await app.page.getByTestId('cost-basis').click({ trial: true });
  },
  async conflict(app) {
    await app.signUp();
    const transactionId = await putTransaction(app);
    await app.acknowledgeCelebrations();
    await openPortfolio(app);
    await app.page.getByTestId('allocation-section').waitFor();
    await app.setOnline(false);
    await app.navigate('TransactionForm', { transactionId });
    await submitTransactionForm(app, { quantity: '3' });
    await app.sendRequest('PATCH', `/v1/transactions/${transactionId}`, { changes: { quantity: '2.5' } });
    await app.setOnline(true);
    await app.page.getByText(/^Saved version: Buy 2\.5/).waitFor();
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
  },
  async transactions(app) {
    await openDemoPortfolio(app);
    await app.page.getByTestId('allocation-donut').click();
    await app.page.getByRole('tab', { name: 'Transactions' }).click();
  },
  async sort(app) {
    await openDemoPortfolio(app);
    await app.pressButton('Hide amounts');
    await app.pressButton('Sort holdings');
    await app.page.getByText('P/L percent').click({ trial: true });
  },
  async menu(app) {
    await openDemoPortfolio(app);
    await app.pressButton('Import and export');
    await app.page.getByText('Export CSV').click({ trial: true });
  },
  async extremes(app) {
    await signUpWithHolding(app, { coinId: 'bitcoin', quantity: '123456789.12345678' });
    for (const coinId of ['pha', 'dimitra', 'ox-fun', 'solana'])
      await putTransaction(app, { coinId, quantity: '1000000', priceUsd: '0' });
    await putTransaction(app, { coinId: 'solana', side: 'sell', quantity: '1000000' });
    await openPortfolio(app);
    await app.page.getByTestId('allocation-section').waitFor();
    await app.page.getByTestId('portfolio-chart').waitFor();
  },
  async queue(app) {
    await openNewPortfolio(app);
    await app.setOnline(false);
    for (const [coinId, side] of [
      ['ethereum', 'Sell'],
      ['bitcoin', 'Buy'],
    ] as const) {
      await app.navigate('TransactionForm', { coinId });
      await submitTransactionForm(app, { side, quantity: '1.5' });
      await app.page.getByTestId('transaction-form').waitFor({ state: 'detached' });
    }
    await putTransaction(app, { side: 'sell', quantity: '1' });
    await app.page.route('**/v1/transactions/*', (route) =>
      route.request().postData()?.includes('bitcoin') ? route.abort() : route.fallback(),
    );
    await app.setOnline(true);
    await app.page.getByTestId('refused-write').waitFor();
    await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
  },
  async offline(app) {
    await app.failRequests('/v1/portfolio/history');
    await openNewPortfolio(app);
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
    await app.setOnline(false);
    await app.page.getByTestId('portfolio-screen').getByTestId('stale-prices-banner').waitFor();
  },
  async error(app) {
    await app.signUp();
    await app.failRequests('/v1/transactions');
    await openPortfolio(app);
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async empty(app) {
    await app.signUp();
    await openPortfolio(app);
    await app.page.getByText('Add first transaction').waitFor();
  },
  async guest(app) {
    await openPortfolio(app);
    await app.page.getByText('Track what you own').waitFor();
  },
  async loading(app) {
    await app.signUp();
    await app.hangRequests('/v1/transactions');
    await openPortfolio(app);
    await app.page.getByTestId('portfolio-screen').waitFor();
  },
  async holding(app) {
    await openDemoPortfolio(app);
    await app.navigate('Holding', { coinId: 'solana' });
    await app.page.getByTestId('holding-chart').waitFor();
  },
  async holdingSoldOut(app) {
    await signUpWithHolding(app);
    await putTransaction(app, { side: 'sell', priceUsd: '3400', date: '2024-06-12' });
    await app.start();
    await app.navigate('Holding', { coinId: 'ethereum' });
    await app.page.getByText('All sold').waitFor();
  },
  async holdingEmpty(app) {
    await app.signInAsDemo();
    await app.start();
    await app.navigate('Holding', { coinId: 'dogecoin' });
    await app.page.getByText('No transactions for this coin').waitFor();
  },
  async averageCost(app) {
    await scenes.holding(app);
    await app.page.getByRole('button', { name: /Average cost/ }).click();
    await app.page.getByText('Each buy moves the average').click({ trial: true });
  },
  async formErrors(app) {
    await app.signUp();
    await app.start();
    await app.navigate('TransactionForm');
    await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await app.pressButton('Save');
    await app.page.getByText('Choose a coin.').waitFor();
  },
  async form(app) {
    await app.signInAsDemo();
    await app.start();
    await app.navigate('TransactionForm', { coinId: 'ethereum' });
    await app.page.getByTestId('quantity-field').fill('0.5');
  },
  async formDetails(app) {
    await app.signUp();
    const details = {
      priceUsd: undefined,
      price: '2750',
      currency: 'EUR',
      time: '14:05',
      note: 'Savings plan',
    } as const;
    const transactionId = await putTransaction(app, { ...details, fee: '0.002', feeCoinId: 'ethereum' });
    await app.acknowledgeCelebrations();
    await openPortfolio(app);
    await app.page.getByTestId('allocation-section').waitFor();
    await app.navigate('TransactionForm', { transactionId });
    await app.page.getByTestId('fee-field').waitFor();
  },
  async formWithdrawal(app) {
    await scenes.form(app);
    await app.page.getByRole('tab', { name: 'Other' }).click();
    await app.pressButton('Withdrawal');
    await app.page.getByRole('switch').waitFor();
  },
  formEdit: openDemoTransaction,
  async formRefused(app) {
    await openNewPortfolio(app);
    await app.navigate('TransactionForm', { coinId: 'ethereum' });
    await submitTransactionForm(app, { side: 'Sell', quantity: '3', priceUsd: '3100' });
    await app.page.getByText('sell more ETH than you hold').waitFor();
  },
  async formDelete(app) {
    await openDemoTransaction(app);
    await app.pressButton('Delete transaction');
    await app.page.getByText('Delete this transaction?').waitFor();
  },
};
