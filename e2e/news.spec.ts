import { expect, test } from './support/fixtures';

test('a story from My coins opens in the app, dims once read, and stays saved after an offline restart', async ({
  app,
  page,
}) => {
  await app.signUp();
  await app.request('PUT', '/v1/watchlist/items/solana', {});
  await app.start();
  await app.navigate('News');
  await page.getByRole('button', { name: 'My coins' }).click();
  const leadLink = page.getByTestId('lead-cluster').getByRole('link');
  await expect(page.getByTestId('cluster-row').first()).toContainText('Solana');
  await expect(page.getByTestId('news-feed')).not.toContainText('Bitcoin');

  await leadLink.click();
  const title = await page.frameLocator('iframe').getByRole('heading').innerText();
  await page.getByRole('button', { name: 'Save article' }).click();
  await expect(page.getByText('Article saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(leadLink).toHaveAccessibleName(/, Read$/);

  await app.setOnline(false);
  await app.restart();
  await app.navigate('SavedNews');
  await expect(page.getByTestId('cluster-row')).toContainText(title);
});

test('a breaking story is pushed, and a tap on it opens the article', async ({ app, page }) => {
  await app.signUp();
  await app.request('PATCH', '/v1/news/preferences', { alertsEnabled: true });
  const registration = page.waitForResponse('**/v1/push/device');
  await app.start();
  await app.setNotificationPermission('granted');
  await registration;

  await app.request('POST', '/dev/news/breaking', { language: 'en' });
  await page.getByTestId('notification-banner').first().click();
  await expect(page.frameLocator('iframe').getByRole('heading')).toContainText(
    'withdrawals after wallet breach',
  );
});
