import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('a guest follows the guide, creates an account and buys with a stop', async ({ app, page }) => {
  const name = `new_${randomUUID().slice(0, 8)}`;
  await app.pinPrice('bitcoin', 60_000);
  await app.startAsNewUser();
  await app.pressButton(/^Try a first mock trade/);
  await app.pressButton('10%');
  await app.pressButton('Review the order');

  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(`${name}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await app.pressButton('Create account');
  await app.pressButton('Buy BTC');

  await expect(page.getByRole('dialog', { name: 'Order filled' })).toContainText('54,000.00');
  await expect(page.getByTestId('mock-cash')).toHaveText('49,000.00');
  await expect(page.getByTestId('hint-profitAndLoss')).toBeVisible();
});
