import { defineConfig } from '@playwright/test';
import { sharedConfig } from '../support/sharedConfig';

const { fontScale } = JSON.parse(process.env.SCREENSHOT_OPTIONS);

export default defineConfig(sharedConfig, {
  testMatch: 'captureScenes.ts',
  workers: 1,
  // Chromium applies text-size-adjust under mobile emulation only.
  use: { contextOptions: { ...sharedConfig.use?.contextOptions, isMobile: fontScale !== 1 } },
});
