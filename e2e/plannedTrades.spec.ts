import { expect, test } from './support/fixtures';
import { buyCoin, openMockTrading, selectTab } from './support/mockTrading';

test.beforeEach(({ app }) => app.signUp());

test('a stop sells while the app is closed, and its notification opens the closed trade', async ({
  app,
  page,
}) => {
  await app.pinPrice('chainlink', 200);
  const registration = page.waitForResponse('**/v1/push/device');
  await openMockTrading(app, { coinId: 'chainlink' });
  await app.setNotificationPermission('granted');
  await registration;

  await page.getByTestId('plan-row').click();
  await page.getByRole('textbox', { name: 'Stop-loss' }).fill('190');
  await page.getByRole('textbox', { name: 'Target' }).fill('230');
  await app.pressButton('Risk 1%');
  await app.pressButton('Use this plan');
  await app.pressButton('Buy LINK');
  await expect(page.getByRole('dialog', { name: 'Order filled' })).toContainText('Bought 50 LINK');
  await page.goto('about:blank');

  await app.pinPrice('chainlink', 188);
  await app.pinPrice('chainlink', 205);
  await app.acknowledgeCelebrations();
  await app.restart();
  const banner = page.getByTestId('notification-banner');
  await expect(banner).toContainText('Your stop-loss sold LINK');
  await banner.click();
  await expect(page.getByTestId('trade-pnl')).toContainText('−600.00');
  await expect(page.getByText(/The price jumped past your 190.00/)).toBeVisible();
});

test('dragging the stop down raises the loss at the stop', async ({ app, page }) => {
  await openMockTrading(app, { coinId: 'tron' });
  await app.pressButton('25%');
  await page.getByTestId('plan-row').click();
  const readLoss = async () =>
    Number((await page.getByTestId('plan-stop-pnl').innerText()).replace(/[^\d.]/g, ''));
  const initialLoss = await readLoss();

  await page
    .getByTestId('drag-handle-negative')
    .dragTo(page.getByRole('textbox', { name: 'Target' }), { steps: 6 });
  await expect.poll(readLoss).toBeGreaterThan(initialLoss);
});

test('a limit order fills while the Trade tab is open', async ({ app, page }) => {
  await app.pinPrice('polkadot', 10);
  await openMockTrading(app, { coinId: 'polkadot' });
  await app.pressButton(/^Order type/);
  await page.getByTestId('order-type-limit').click();
  await page.getByRole('textbox', { name: 'Limit price' }).fill('9');
  await page.getByRole('textbox', { name: 'Amount' }).fill('900');
  await app.pressButton('Place limit order');
  await page.getByTestId('waiting-order-polkadot').waitFor();

  await app.pinPrice('polkadot', 9);
  await expect(page.getByTestId('mock-cash')).toHaveText('49,100.00');
});

test('a buy whose response is lost shows its receipt after a restart, and fills once', async ({
  app,
  page,
}) => {
  await openMockTrading(app, { coinId: 'stellar' });
  await page.route('**/v1/mock/orders', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.route('**/settlement', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await app.pressButton('Buy XLM');
  await page.getByText('Checking your order').waitFor();

  await page.goto('about:blank');
  await page.unrouteAll();
  await app.acknowledgeCelebrations();
  await app.restart();
  await app.navigate('Trade');
  await expect(page.getByRole('dialog', { name: 'Order filled' })).toContainText('1,000.00 USDT');
  expect((await app.sendRequest('GET', '/v1/mock/account')).orderCount).toBe(1);
});

test('the Trade tab shows an order from another device when the user returns to it', async ({
  app,
  page,
}) => {
  await openMockTrading(app);
  await app.navigate('Markets');
  await buyCoin(app, 'ethereum', { amountUsdt: '1000' });
  await app.acknowledgeCelebrations();
  await app.navigate('Trade');
  await selectTab(app, 'Open (1)');
  await expect(page.getByTestId('open-trade-ethereum')).toBeVisible();
});
