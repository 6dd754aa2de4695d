import { expect, test } from './support/fixtures';

test('a price pinned in the panel shows in the phone frame, and its offline switch shows the stale banner', async ({
  app,
  page,
}) => {
  await app.start();
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  const phone = page.frameLocator('#phone');
  await expect(phone.getByText('Ethereum', { exact: true })).toBeVisible();

  await page.getByLabel('Coin id').fill('ethereum');
  await page.getByLabel('Price in USD').fill('3456.78');
  await page.getByRole('button', { name: 'Pin' }).click();
  await expect(phone.getByText('$3,456.78')).toBeVisible();
  await page.getByRole('button', { name: 'Release' }).click();
  await expect(phone.getByText('$3,456.78')).toBeHidden();

  await page.getByLabel('Offline').check();
  await expect(phone.getByText('Stale prices')).toBeVisible();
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
