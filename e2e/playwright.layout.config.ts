import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { sharedConfig } from './support/sharedConfig';

export default defineConfig({
  ...sharedConfig,
  testMatch: 'languageSweep.spec.ts',
  workers: Math.min(3, availableParallelism()),
  fullyParallel: true,
});
