import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Node and Chromium have these APIs and Hermes lacks them, so no test would show the failure.
const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
    { name: '__DEV__', message: 'The source has no dev-mode branch; pass a stand-in from dev/ instead.' },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      "Property[key.name='notation'][value.value='compact']",
      "Property[key.name='signDisplay']",
      // Iterator helpers, such as map.values().filter(…).
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
    {
      selector: "JSXOpeningElement[name.property.name='Screen'] > JSXAttribute[name.name='component']",
      message: "Use getComponent, so that Metro's inline requires load the screen when it opens.",
    },
    {
      selector: "JSXExpressionContainer > Literal[value=' ']",
      message: 'A phone renders no text outside a Text component, although the preview does.',
    },
  ],
};

const importRules = {
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      paths: [
        ...['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Metro bundles the whole barrel; import from the subpath.',
        })),
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use RecyclingList.' },
      ],
      patterns: [
        { regex: '^(\\.{1,2}/)+(dev|test|e2e)/', message: 'The app must not import dev/, test/ or e2e/.' },
      ],
    },
  ],
};

// A directory of src/ imports only from the lines below its own. Nothing imports the first line; index.js does.
const LAYERS = [
  ['app', 'platform'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['domain'],
  ['i18n', 'theme', 'routes'],
  ['api'],
  ['services', 'assets'],
];

const layerConfig = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  plugins: { boundaries },
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.json'] } },
    'boundaries/dependency-nodes': ['import', 'export', 'dynamic-import'],
    'boundaries/elements': LAYERS.flat().map((name) => ({ type: name, pattern: `src/${name}` })),
  },
  rules: {
    'boundaries/no-unknown-files': 'error',
    'boundaries/element-types': [
      'error',
      {
        default: 'disallow',
        rules: LAYERS.map((names, index) => ({ from: names, allow: LAYERS.slice(index + 1).flat() })),
      },
    ],
  },
};

export default defineConfig(
  { ignores: ['server', 'android', 'ios', 'vendor', 'src/api/generated', '**/dist', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  layerConfig,
  { files: ['{src,dev,test}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // RTK Query declares an endpoint without an argument or result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['*.config.js', 'test/**', ...TEST_FILES],
    languageOptions: {
      globals: { process: 'readonly', module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['index.js'], languageOptions: { globals: { process: 'readonly' } }, rules: importRules },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...hermesRules,
      ...importRules,
      'no-console': 'error',
      'i18next/no-literal-string': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        // RTK Query's action results resolve with the error and never reject.
        {
          allowForKnownSafePromises: [
            'QueryActionCreatorResult',
            'InfiniteQueryActionCreatorResult',
            'MutationActionCreatorResult',
          ],
        },
      ],
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
    },
  },
);
