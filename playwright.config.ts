import { defineConfig } from '@playwright/test';
import { sharedConfig } from './e2e/support/sharedConfig';

export default defineConfig({
  ...sharedConfig,
  testDir: 'e2e',
  // Pinned prices are global to the server, so the tests run one at a time.
  workers: 1,
  projects: [{ name: 'flows', testMatch: '*.spec.ts', testIgnore: 'languageSweep.spec.ts' }],
});
