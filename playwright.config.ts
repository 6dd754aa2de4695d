import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { sharedConfig } from './e2e/support/sharedConfig';

export default defineConfig({
  ...sharedConfig,
  testDir: 'e2e',
  workers: Math.min(3, availableParallelism()),
  projects: [
    // Pinned prices are global to the server, so these tests run one at a time.
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: 'languageSweep.spec.ts', workers: 1 },
    { name: 'sweep', testMatch: 'languageSweep.spec.ts', fullyParallel: true },
  ],
});
