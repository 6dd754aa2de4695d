import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('acceptance check 8: crossing 70,000 sends one push and deactivates the alert', async ({
  app,
  page,
}) => {
  await app.signUp();
  await app.pinPrice('bitcoin', 69_900);
  const registration = page.waitForResponse('**/v1/push/device');
  await app.start();
  await registration;
  await page.getByRole('button', { name: 'Alerts' }).click();
  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('button', { name: 'Choose a coin' }).click();
  await page.getByTestId('coin-option-bitcoin').click();
  await page.getByRole('tab', { name: 'Above' }).click();
  await page.getByRole('textbox', { name: 'Target price' }).fill('70,000');
  await page.getByRole('button', { name: 'Create alert' }).click();
  const alertSwitch = page.getByRole('switch', { name: 'BTC above $70,000' });
  await expect(alertSwitch).toBeChecked();

  await app.pinPrice('bitcoin', 70_100);
  const banner = page.getByTestId('notification-banner');
  await expect(banner).toHaveText([/70,100/]);
  await banner.click();
  await expect(page.getByRole('button', { name: 'Set alert' })).toBeVisible();

  for (const priceUsd of [69_900, 70_200]) await app.pinPrice('bitcoin', priceUsd);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(alertSwitch).not.toBeChecked();
  await expect(page.getByText(/^Reached /)).toBeVisible();
  expect((await app.sendRequest('GET', '/v1/notifications')).items).toHaveLength(1);
  await expect(banner).toHaveCount(0);
});

test.describe('an alert that fires while the app is closed', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signUp();
    await app.pinPrice('litecoin', 100);
    await app.sendRequest('PUT', `/v1/alerts/${randomUUID()}`, {
      coinId: 'litecoin',
      direction: 'below',
      target: '95',
      active: true,
    });
    const registration = page.waitForResponse('**/v1/push/device');
    await app.start();
    await app.setNotificationPermission('granted');
    await registration;
    await page.goto('about:blank');

    await app.pinPrice('litecoin', 94);
    await app.restart();
  });

  test('is delivered on the next start', async ({ page }) => {
    await expect(page.getByTestId('notification-banner')).toContainText('LTC');
  });

  test('is marked as read in Alerts', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Alerts, new notifications' }).dispatchEvent('click');
    await expect(page.getByText('Recent notifications')).toBeVisible();
    await expect.poll(async () => (await app.sendRequest('GET', '/v1/notifications')).unreadCount).toBe(0);
  });
});

test('a deleted alert comes back with Undo', async ({ app, page }) => {
  await app.signUp();
  await app.sendRequest('PUT', `/v1/alerts/${randomUUID()}`, {
    coinId: 'solana',
    direction: 'above',
    target: '9000',
    active: true,
  });
  await app.start();
  await app.navigate('Alerts');
  await page.getByRole('button', { name: 'SOL above' }).click();
  await page.getByRole('button', { name: 'Delete alert' }).click();
  await page.getByText('No price alerts yet').waitFor();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('switch', { name: 'SOL above' })).toBeChecked();
});
