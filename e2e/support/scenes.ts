import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { test } from './fixtures';
import { getPreviewUrl } from './previewUrls';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/** Each scene starts the app in English, opens one state of one screen, and resolves once that state is visible. */
export type Scenes = Record<string, (app: AppDriver) => Promise<unknown>>;

/** Returns the `scenes` export of every file in e2e/scenes, each named `<file>-<key>`. */
export function loadScenes() {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes }: { scenes: Scenes } = createRequire(__filename)(path.join(SCENES_DIRECTORY, fileName));
    return Object.entries(scenes).map(([key, open]) => ({
      name: `${path.parse(fileName).name}-${key}`,
      open,
    }));
  });
}

/** A worker's scenes share one page with emptied storage, because compiling the app in a new one takes 3 times as long. */
export const sceneTest = test.extend<object, { sceneScale: number; sharedPage: Page }>({
  sceneScale: [1, { scope: 'worker', option: true }],
  sharedPage: [
    async ({ browser, sceneScale }, runTests, { project, parallelIndex }) => {
      const { locale, timezoneId, contextOptions, actionTimeout } = project.use;
      const page = await browser.newPage({
        ...contextOptions,
        baseURL: getPreviewUrl(parallelIndex),
        locale,
        timezoneId,
        deviceScaleFactor: sceneScale,
      });
      page.setDefaultTimeout(actionTimeout);
      await runTests(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ sharedPage, viewport }, runTest) => {
    await sharedPage.setViewportSize(viewport);
    await runTest(sharedPage);
    await sharedPage.removeAllListeners();
    // A page of the same origin without the app, which could write to storage again.
    await sharedPage.goto('/blank.html');
    await sharedPage.unrouteAll({ behavior: 'ignoreErrors' });
    await sharedPage.evaluate(() => localStorage.clear());
  },
});
