import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

/** Fault tests of the production build. They wait for real timeouts, so they are not part of `npm test`. */
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/faults/*.production.ts'], testTimeout: 300_000 },
});
