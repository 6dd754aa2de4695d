import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

it('uploads debug symbols with the token from .xcode.env.local', () => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'paperwick-release-'));
  const iosDirectory = path.join(rootDirectory, 'ios');
  const sentryDirectory = path.join(rootDirectory, 'node_modules/@sentry/react-native/scripts');
  mkdirSync(iosDirectory);
  mkdirSync(sentryDirectory, { recursive: true });
  writeFileSync(path.join(iosDirectory, '.xcode.env.local'), 'export SENTRY_AUTH_TOKEN=example-token');
  writeFileSync(path.join(iosDirectory, 'plutil'), '#!/bin/bash', { mode: 0o755 });
  writeFileSync(
    path.join(sentryDirectory, 'sentry-xcode-debug-files.sh'),
    'echo "Upload $SENTRY_AUTH_TOKEN"',
  );

  const output = execFileSync('bash', ['ios/scripts/finish-release.sh'], {
    encoding: 'utf8',
    env: {
      PATH: `${iosDirectory}${path.delimiter}${process.env.PATH}`,
      CONFIGURATION: 'Release',
      SRCROOT: iosDirectory,
      PODFILE_DIR: iosDirectory,
      REACT_NATIVE_PATH: path.resolve('node_modules/react-native'),
    },
  });
  rmSync(rootDirectory, { recursive: true });

  expect(output).toContain('Upload example-token');
});
