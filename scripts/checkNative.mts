import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject, checkIosProject } from './checkNativeProjects.mts';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 10_000_000;
const API_URL = 'https://api.paperwick.example';
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e|server)\/|\.test\.tsx?$|^node_modules\/(react-native-web|react-dom)\//;
const TEST_LOGIN_DOMAIN = '@paperwick.test';
const HERMESC_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

type NativePlatform = (typeof PLATFORMS)[number];

function runCommand(command: string, ...args: string[]): string {
  const env = { ...process.env, PAPERWICK_API_URL: API_URL };
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw error ?? new Error(`${command} ${args.join(' ')} failed:\n${stderr || stdout}`);
  return stdout;
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listNativePackages(): string[] {
  return Object.keys(readJson('package.json').dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
  );
}

function checkAutolinking(packageNames: string[]) {
  const { dependencies } = JSON.parse(runCommand('react-native', 'config'));
  for (const name of packageNames) {
    for (const platform of PLATFORMS)
      assert(dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
  }
  console.log(`Autolinking: ${packageNames.length} packages on both platforms`);
}

function checkCodegen(packageNames: string[], platform: NativePlatform, outputDirectory: string) {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  const output = runCommand(
    'node',
    script,
    '--path',
    '.',
    '--targetPlatform',
    platform,
    '--outputPath',
    outputDirectory,
  );
  const specNames = packageNames.flatMap(
    (name) => readJson(`node_modules/${name}/package.json`).codegenConfig?.name ?? [],
  );
  for (const specName of specNames)
    assert(output.includes(`Processing ${specName}`), `Codegen skipped ${specName} on ${platform}`);
  console.log(`Codegen for ${platform}: ${specNames.length} specs`);
}

function checkReleaseBundle(platform: NativePlatform, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const mapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of both tools are those of a native release build.
  const bundleFlags = `--platform ${platform} --dev false --minify true --entry-file index.js`.split(' ');
  runCommand(
    'react-native',
    'bundle',
    ...bundleFlags,
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    mapPath,
  );
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  runCommand(hermesc, '-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodePath, bundlePath);

  const sources = (readJson(mapPath).sources as string[]).map((source) => path.relative('.', source));
  assert(
    sources.includes('src/platform/nativeServices.ts'),
    `The ${platform} source map does not list the app's files`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds dev code`,
  );
  const bundle = readFileSync(bundlePath, 'utf8');
  assert(!bundle.includes(TEST_LOGIN_DOMAIN), `The ${platform} bundle holds a test login`);
  assert(bundle.includes(API_URL), `The ${platform} bundle lacks PAPERWICK_API_URL`);

  const sizeBytes = statSync(bytecodePath).size;
  console.log(
    `Release bytecode for ${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB from ${sources.length} modules`,
  );
  assert(sizeBytes < MAX_BYTECODE_BYTES, `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'paperwick-native-'));
try {
  checkIosProject();
  checkAndroidProject();
  const packageNames = listNativePackages();
  checkAutolinking(packageNames);
  for (const platform of PLATFORMS) {
    checkCodegen(packageNames, platform, outputDirectory);
    checkReleaseBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
