import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { getPreviewUrl } from './previewUrls';

export const test = baseTest.extend<{ app: AppDriver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  baseURL: ({}, runTest, { parallelIndex }) => runTest(getPreviewUrl(parallelIndex)),
  app: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => {
      pageErrors.push(error.stack ?? error.message);
      console.error('Uncaught error in the app:', error);
    });
    const app = new AppDriver(page);
    await runTest(app);
    await app.releasePrices();
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
