import { expect, test } from './support/fixtures';

test('the daily reminder arrives at the picked time and opens Progress', async ({ app, page }) => {
  await app.signUp();
  await page.clock.install();
  await app.start();
  await app.navigate('Settings');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  const timeOfDay = await page.evaluate(() => new Date(Date.now() + 180_000).toTimeString().slice(0, 5));
  await page.getByTestId('time-picker-input').fill(timeOfDay);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText(timeOfDay).waitFor();

  await page.clock.fastForward('04:00');
  await page.getByTestId('notification-banner').click();
  await expect(page.getByTestId('progress-screen')).toContainText('Today’s tasks');
});
