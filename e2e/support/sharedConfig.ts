import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { TIME_ZONE } from './timeZone';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
      )
      .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const sharedConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(__dirname, '../../test-results'),
  reporter: 'list',
  workers: Math.min(3, availableParallelism()),
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Every host other than loopback fails to resolve, IP literals included, which aborts its requests.
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        '--disable-quic',
      ],
    },
  },
};
