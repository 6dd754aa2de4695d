// Metro's own packages need Node's module resolution, and have no part in the check.
jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({}),
  mergeConfig: (_defaults, config) => config,
}));
jest.mock('@sentry/react-native/metro', () => ({ withSentryConfig: (config) => config }));

function getTransformOptions(apiUrl: string, { dev }: { dev: boolean }) {
  jest.replaceProperty(process, 'env', { PAPERWICK_API_URL: apiUrl });
  jest.resetModules();
  return require('../metro.config').transformer.getTransformOptions([], { dev });
}

afterEach(() => jest.restoreAllMocks());

it.each(['http://api.example', 'api.example', ''])(
  'refuses a release bundle when PAPERWICK_API_URL is "%s"',
  async (apiUrl) => {
    await expect(getTransformOptions(apiUrl, { dev: false })).rejects.toThrow('needs an https://');
  },
);

it('accepts an https:// PAPERWICK_API_URL for a release bundle', async () => {
  await expect(getTransformOptions('https://api.example', { dev: false })).resolves.toHaveProperty(
    'transform',
  );
});

it('accepts an http:// PAPERWICK_API_URL for a debug bundle', async () => {
  await expect(getTransformOptions('http://127.0.0.1:4000', { dev: true })).resolves.toHaveProperty(
    'transform',
  );
});
