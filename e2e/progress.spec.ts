import { expect, test } from './support/fixtures';
import { signUpInSilverGroup } from './support/leagues';

test('acceptance check 10: a user ranked 3rd in Silver is in Gold after the rollover', async ({
  app,
  page,
}) => {
  const endWeek = await signUpInSilverGroup(app);
  await app.start();
  await page.getByRole('tab', { name: 'Progress' }).click();
  const leagueCard = page.getByTestId('league-card');
  await expect(leagueCard).toContainText(/Silver league.*3rd of 30/);
  await leagueCard.click();
  await expect(page.getByTestId('own-row')).toHaveAccessibleName('3rd, You, 410 XP, Promotion zone');

  await endWeek();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('dialog')).toContainText('You moved up to the Gold league');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(leagueCard).toContainText(/Gold league.*Not ranked yet/);
  await expect.poll(async () => (await app.sendRequest('GET', '/v1/progress')).leagueResult).toBeNull();
});

test.describe('a pressed task', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signUp();
    await app.start();
    await app.navigate('Progress');
    // The app acknowledges a celebration after showing it. Polling for the brief banner itself could miss it.
    const acknowledgement = page.waitForRequest('**/v1/progress/acknowledgements');
    await page.getByTestId('task-check_watchlist').click();
    await acknowledgement;
  });

  test('opens the screen on which it is completed and celebrated', async ({ page }) => {
    await expect(page.getByRole('tab', { name: 'Watchlist' })).toHaveAttribute('aria-selected', 'true');
  });

  test('starts a streak and a league week', async ({ page }) => {
    await page.getByRole('tab', { name: 'Progress' }).click();
    await expect(page.getByTestId('streak-card')).toContainText(/1\s*day streak/);
    await expect(page.getByTestId('league-card')).toContainText(/Iron league.* of \d+.*10 \/ 100\sXP/);
  });
});
