import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { dragSlider, finishLesson, skipCards } from './support/lessons';

test('a guest takes a lesson and signs up, and the account has that lesson', async ({ app, page }) => {
  const suffix = randomUUID().slice(0, 8);
  const credentials = { email: `lesson-${suffix}@example.com`, password: 'correct horse' };
  await app.start();
  await app.navigate('Progress');
  await page.getByRole('tab', { name: 'Learn' }).click();
  await app.pressButton(/^Why losses weigh more/);

  await skipCards(app, 2);
  await dragSlider(app, 'max');
  await expect(page.getByTestId('lesson-caption')).toHaveText('50,000 USDT falls to 5,000 USDT');
  await expect(page.getByTestId('lesson-picture')).toContainText('+900%');

  await skipCards(app, 2);
  await app.pressButton('75%');
  await expect(page.getByText('so it is far too little')).toBeVisible();
  await app.pressButton('300%');
  await app.pressButton('Continue');
  await app.pressButton('750\u00a0USDT');
  await app.pressButton('Finish lesson');
  await expect(page.getByText('1 of 12')).toBeVisible();

  await app.pressButton('Sign in');
  await app.pressButton('Create an account');
  await page.getByRole('textbox', { name: 'Display name' }).fill(`Ada ${suffix}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await app.pressButton('Create account');
  await app.pressButton('Done');
  await expect(page.getByRole('button', { name: /^Why losses weigh more.*Finished/ })).toBeVisible();

  app.session = await app.sendRequest('POST', '/v1/auth/sign-in', credentials);
  await expect
    .poll(() => app.sendRequest('GET', '/v1/finished-lessons'))
    .toEqual({ lessonIds: ['loss_asymmetry'] });
});

test('a lesson finished offline reaches the account after a restart and a reconnection', async ({ app }) => {
  await app.signUp();
  await app.start();
  await app.setOnline(false);
  await app.navigate('Lesson', { lessonId: 'candles' });
  await finishLesson(app, 'candles');

  await app.restart();
  await app.setOnline(true);

  await expect.poll(() => app.sendRequest('GET', '/v1/finished-lessons')).toEqual({ lessonIds: ['candles'] });
});
