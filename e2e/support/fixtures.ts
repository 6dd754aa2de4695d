import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export const test = baseTest.extend<{ app: AppDriver }>({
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
