import { defineConfig } from '@playwright/test';
import { sharedConfig } from '../support/sharedConfig';

export default defineConfig({ ...sharedConfig, testMatch: 'captureScenes.ts', workers: 1 });
