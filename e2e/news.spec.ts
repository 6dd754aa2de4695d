import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

test.describe('My coins', () => {
  const getLeadLink = (page: Page) => page.getByTestId('lead-cluster').getByRole('link');

  test.beforeEach(async ({ app, page }) => {
    await app.signUp();
    await app.sendRequest('PUT', '/v1/watchlist/items/solana', {});
    await app.start();
    await app.navigate('News');
    await page.getByRole('button', { name: 'My coins' }).click();
    await expect(page.getByTestId('cluster-row').first()).toContainText('Solana');
  });

  test('omits the clusters of other coins', async ({ page }) => {
    await expect(page.getByTestId('news-feed')).not.toContainText('Bitcoin');
  });

  test('marks an opened article as read', async ({ page }) => {
    await getLeadLink(page).click();
    await page.frameLocator('iframe').getByRole('heading').waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getLeadLink(page)).toHaveAccessibleName(/, Read$/);
  });

  test('keeps a saved article after an offline restart', async ({ app, page }) => {
    await getLeadLink(page).click();
    const title = await page.frameLocator('iframe').getByRole('heading').innerText();
    await page.getByRole('button', { name: 'Save article' }).click();
    await page.getByText('Article saved').waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await app.setOnline(false);
    await app.restart();
    await app.navigate('SavedNews');
    await expect(page.getByTestId('cluster-row')).toContainText(title);
  });
});

test('a breaking cluster is pushed, and a tap on it opens the article', async ({ app, page }) => {
  await app.signUp();
  await app.sendRequest('PATCH', '/v1/news/preferences', { alertsEnabled: true });
  const registration = page.waitForResponse('**/v1/push/device');
  await app.start();
  await app.setNotificationPermission('granted');
  await registration;

  await app.sendRequest('POST', '/dev/news/breaking', { language: 'en' });
  await page.getByTestId('notification-banner').first().click();
  await expect(page.frameLocator('iframe').getByRole('heading')).toContainText(
    'withdrawals after wallet breach',
  );
});
