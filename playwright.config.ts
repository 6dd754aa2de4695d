import { defineConfig } from '@playwright/test';
import { sharedConfig } from './e2e/support/sharedConfig';

export default defineConfig({
  ...sharedConfig,
  testDir: 'e2e',
  projects: [{ name: 'flows', testMatch: '*.spec.ts', testIgnore: 'languageSweep.spec.ts' }],
});
