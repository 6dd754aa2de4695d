import { randomUUID } from 'node:crypto';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { waitForEmailLink } from './support/outbox';

/** Requests a sign-in link for a new email, opens it in a cold start, and submits the display name. */
async function signUpByLink(app: AppDriver) {
  const { page } = app;
  const suffix = randomUUID().slice(0, 8);
  const email = `link-${suffix}@example.com`;
  await app.start();
  await app.navigate('SignIn');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await page.getByText('Check your email').waitFor();
  const link = await waitForEmailLink(app, email);
  await app.restart(link);
  await page.getByRole('textbox', { name: 'Display name' }).fill(`Ada ${suffix}`);
  await page.getByRole('button', { name: 'Create account' }).click();
  return { link, displayName: `Ada ${suffix}` };
}

test('a new user signs in by email link from a cold start', async ({ app, page }) => {
  const { displayName } = await signUpByLink(app);
  await expect(page.getByTestId('toast')).toContainText(`Signed in as ${displayName}.`);
});

test('a sign-in link works once', async ({ app, page }) => {
  const { link } = await signUpByLink(app);
  await page.getByText('Signed in as').waitFor();
  await app.openLink(link);
  await expect(page.getByText('This link has expired')).toBeVisible();
});

/** Submits the sign-up form, and resolves to the credentials once Settings asks for the email's confirmation. */
async function signUpByForm(app: AppDriver) {
  const { page } = app;
  const suffix = randomUUID().slice(0, 8);
  const credentials = { email: `form-${suffix}@example.com`, password: 'correct horse' };
  await app.start();
  await app.navigate('Settings');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(`Ada ${suffix}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByText('Confirm your email', { exact: true }).waitFor();
  return credentials;
}

test('the link in the sign-up email confirms the account', async ({ app, page }) => {
  const { email } = await signUpByForm(app);
  await app.openLink(await waitForEmailLink(app, email));
  await expect(page.getByTestId('toast')).toContainText('Your email is confirmed.');
  await expect(page.getByText('Confirm your email', { exact: true })).toHaveCount(0);
});

test('a user changes the display name', async ({ app, page }) => {
  const displayName = `Eve ${randomUUID().slice(0, 8)}`;
  await app.signUp();
  await app.start();
  await app.navigate('Settings');
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: `Display name, ${displayName}` })).toBeVisible();
});

test('a deleted account cannot sign in', async ({ app, page }) => {
  const credentials = await signUpByForm(app);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByTestId('toast')).toContainText('Your account has been deleted.');
  expect((await page.request.post('/v1/auth/sign-in', { data: credentials })).status()).toBe(401);
});

test.describe('a language chosen in Settings', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signUp();
    await app.start();
    await app.navigate('Settings');
    await page.getByRole('button', { name: 'Language' }).click();
    await page.getByRole('radio', { name: 'Türkçe' }).click();
  });

  test('applies at once and reaches the account', async ({ app, page }) => {
    await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
    await expect.poll(async () => (await app.sendRequest('GET', '/v1/me')).language).toBe('tr');
  });

  test('is restored after a restart', async ({ app, page }) => {
    await page.getByRole('heading', { name: 'Ayarlar' }).waitFor();
    await app.restart();
    await expect(page.getByRole('heading', { name: 'Piyasalar' })).toBeVisible();
  });
});

test('a user corrects the email address through its link', async ({ app, page }) => {
  const email = `corrected-${randomUUID().slice(0, 8)}@example.com`;
  await app.signUp();
  await app.start();
  await app.navigate('Settings');
  await app.pressButton('Change email');
  await page.getByRole('textbox', { name: 'New email' }).fill(email);
  await page.getByLabel('Current password', { exact: true }).fill('correct horse battery');
  await app.pressButton('Send confirmation link');
  await app.openLink(await waitForEmailLink(app, email));
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a phone detects that another device has deleted the account', async ({ app, page }) => {
  await app.signUp();
  await app.sendRequest('DELETE', '/v1/me');
  await app.start();
  await expect(page.getByTestId('toast')).toContainText('Your account has been deleted.');
});

test("a guest's star survives the email link after a restart", async ({ app, page }) => {
  const suffix = randomUUID().slice(0, 8);
  const email = `star-${suffix}@example.com`;
  await app.start();
  await app.navigate('CoinDetail', { coinId: 'solana' });
  await app.pressButton(/^Add Solana to/);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.pressButton('Email me a sign-in link');

  await app.restart(await waitForEmailLink(app, email));
  await page.getByRole('textbox', { name: 'Display name' }).fill(`Ada ${suffix}`);
  await app.pressButton('Create account');

  await expect(page.getByRole('button', { name: /^Remove Solana from/ })).toBeVisible();
});
