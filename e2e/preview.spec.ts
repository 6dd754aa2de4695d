import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

test.describe('the panel', () => {
  const getPhoneText = (page: Page, text: string) => page.frameLocator('#phone').getByText(text);

  test.beforeEach(async ({ app, page }) => {
    await app.start();
    await page.setViewportSize({ width: 1200, height: 900 });
    await page.goto('/');
    await page.frameLocator('#phone').getByTestId('coin-row-ethereum').waitFor();
  });

  test('shows a pinned price in the phone frame only until it is released', async ({ page }) => {
    await page.getByLabel('Coin id').fill('ethereum');
    await page.getByLabel('Price in USD').fill('3456.78');
    await page.getByRole('button', { name: 'Pin' }).click();
    await getPhoneText(page, '$3,456.78').waitFor();
    await page.getByRole('button', { name: 'Release' }).click();
    await expect(getPhoneText(page, '$3,456.78')).toBeHidden();
  });

  test('shows the stale banner when it is switched offline', async ({ page }) => {
    await page.getByLabel('Offline').check();
    await expect(getPhoneText(page, 'Stale prices')).toBeVisible();
  });
});

test("the language sweep's audit finds each kind of defect", async ({ app, page }) => {
  await app.start({ isOnboardingComplete: false });

  const defects = await page.evaluate(() => {
    document.body.innerHTML = `
      <div>common.retry</div>
      <div style="width: 20px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">Settings</div>
      <div style="width: 20px; overflow-wrap: break-word">Delete</div>
      <div>Cancel</div><div style="margin-top: -16px">Save</div>
      <div style="width: 20px; overflow: hidden; white-space: nowrap">Bitcoin</div>`;
    return window.preview.auditText('en');
  });

  expect(defects).toEqual([
    'raw key in "common.retry"',
    '"Settings" is clipped',
    '"Delete" wraps inside a word',
    '"Cancel" overlaps "Save"',
  ]);
});
