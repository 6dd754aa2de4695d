module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Metro's inline requires skip default imports, so without this all eight catalogs are parsed at start.
      { lazyImportExportTransform: (specifier) => specifier.startsWith('./locales/') },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['PAPERWICK_API_URL', 'PAPERWICK_SENTRY_DSN'] }],
    // This plugin must come last.
    'react-native-worklets/plugin',
  ],
};
