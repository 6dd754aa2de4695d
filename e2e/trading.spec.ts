import { expect, test } from './support/fixtures';
import { buyCoin, openMockTrading, selectTab } from './support/mockTrading';

test.beforeEach(({ app }) => app.signUp());

test('acceptance check 3: a new mock account shows 50,000.00 USDT', async ({ app, page }) => {
  await app.start();
  await page.getByRole('tab', { name: 'Mock trading' }).click();
  await expect(page.getByTestId('mock-balance')).toHaveText('50,000.00 USDT');
});

test('acceptance check 4: buying 0.5 BTC at 60,000 leaves 20,000 and lists the position', async ({
  app,
  page,
}) => {
  await app.pinPrice('bitcoin', 60_000);
  await openMockTrading(app);
  await page.getByRole('button', { name: 'Enter the amount in BTC' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('0.5');
  await page.getByRole('button', { name: 'Buy BTC' }).click();

  await expect(page.getByRole('dialog', { name: 'Order filled' })).toContainText('Bought 0.5 BTC');
  await expect(page.getByTestId('mock-cash')).toHaveText('20,000.00');
  await expect(page.getByTestId('open-trade-bitcoin')).toContainText('0.5 at 60,000.00');
});

test('acceptance check 5: a buy of 150 with cash at 100 is rejected', async ({ app, page }) => {
  await app.pinPrice('bitcoin', 50_000);
  await buyCoin(app, 'bitcoin', { amountUsdt: '49900' });
  await openMockTrading(app);
  await page.getByRole('textbox', { name: 'Amount' }).fill('150');
  await page.getByRole('button', { name: 'Buy BTC' }).click();

  await expect(page.getByText('Insufficient virtual balance')).toBeVisible();
  await expect(page.getByTestId('mock-cash')).toHaveText('100.00');
});

test('acceptance check 6: selling 0.5 BTC at 66,000 closes with +3,000 and gives 5 XP', async ({
  app,
  page,
}) => {
  await app.pinPrice('bitcoin', 60_000);
  await buyCoin(app, 'bitcoin', { quantity: '0.5' });
  await openMockTrading(app);
  await app.pinPrice('bitcoin', 66_000);
  await selectTab(app, 'Open (1)');
  await page.getByTestId('open-trade-bitcoin').click();
  await page.getByRole('button', { name: 'Sell', exact: true }).click();
  await expect(page.getByTestId('sell-pnl')).toHaveText('+3,000.00 (+10.00%)');
  await page.getByRole('button', { name: 'Sell all BTC' }).click();

  const receipt = page.getByRole('dialog', { name: 'Order filled' });
  await expect(receipt).toContainText('+3,000.00');
  await expect(receipt).toContainText('+5 XP');
  await receipt.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('closed-trade-bitcoin')).toContainText('+3,000.00');
  expect((await app.sendRequest('GET', '/v1/me')).xp).toBe(5);
});

test.describe('a reset', () => {
  test.beforeEach(async ({ app, page }) => {
    await buyCoin(app, 'ethereum', { amountUsdt: '1000' });
    await openMockTrading(app);
    await page.getByRole('button', { name: 'Reset account' }).click();
    await page.getByRole('button', { name: 'Reset now' }).click();
  });

  test('restores the balance', async ({ page }) => {
    await expect(page.getByTestId('mock-cash')).toHaveText('50,000.00');
  });

  test('keeps the old trades readable', async ({ page }) => {
    await page.getByRole('tab', { name: 'Closed' }).click();
    await page.getByRole('button', { name: 'Archived trades' }).click();
    await expect(page.getByTestId('closed-trade-ethereum')).toContainText('Closed by reset');
  });
});
