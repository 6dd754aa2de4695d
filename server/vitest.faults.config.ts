import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

/** The fault tests that wait for real timeouts or need the production build, and so are not part of `npm test`. */
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/faults/*.production.ts'], testTimeout: 300_000 },
});
