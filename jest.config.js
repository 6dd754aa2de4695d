const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@gorhom',
  '@shopify',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  // The id names the transform cache's directory.
  id: 'paperwick',
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/babelTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const nativeConfig = {
  ...sharedConfig,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/skiaEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  // With a cold cache, a file's first test also waits for Babel to transform React Native.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    { ...sharedConfig, displayName: 'domain', roots: ['<rootDir>/src/domain'] },
    { ...nativeConfig, displayName: 'ios', testPathIgnorePatterns: ['<rootDir>/src/domain/'] },
    {
      ...nativeConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/platform/*.test.{ts,tsx}', '<rootDir>/test/entryPoint.test.tsx'],
    },
  ],
};
