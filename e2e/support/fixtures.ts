import { setTimeout } from 'node:timers/promises';
import { test as baseTest, expect, type TestInfo } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { AppDriver } from './AppDriver';
import { getPreviewUrl } from './previewUrls';

/** Tasks, daily limits and the league week change at 00:00 UTC, so a test that could cross it starts after it. */
async function waitForImminentMidnight(testInfo: TestInfo) {
  const remainingMs = millisecondsInDay - (Date.now() % millisecondsInDay);
  if (remainingMs > testInfo.timeout) return;
  testInfo.setTimeout(testInfo.timeout + remainingMs);
  await setTimeout(remainingMs + 1000);
}

export const test = baseTest.extend<{ app: AppDriver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  baseURL: ({}, runTest, { project }) => runTest(getPreviewUrl(project.name)),
  app: async ({ page }, runTest, testInfo) => {
    await waitForImminentMidnight(testInfo);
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
