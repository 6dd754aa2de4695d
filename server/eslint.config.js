import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A feature imports only the features of later lines. docs/architecture.md explains the order. */
const FEATURE_LINES = [
  ['feedback', 'learning', 'health'],
  ['trading', 'portfolio', 'watchlist', 'alerts', 'news'],
  ['progress', 'notifications', 'sentiment', 'writeQueue'],
  ['accounts', 'markets'],
];

/** The only files outside `features/` that may import a feature. */
const COMPOSITION_FILES =
  'src/{main,app,startServer,dependencies,routes,jobs,backgroundServices,marketConsumers,notificationKinds}.ts';

const directionConfig = {
  files: ['src/**/*.ts'],
  ignores: ['**/*.test.ts'],
  plugins: { boundaries },
  settings: {
    'boundaries/root-path': import.meta.dirname,
    'import/resolver': { typescript: true },
    'boundaries/elements': [{ type: 'feature', pattern: 'src/features/*', capture: ['name'] }],
    'boundaries/files': [
      { category: 'composition', pattern: COMPOSITION_FILES },
      { category: 'source', pattern: 'src/**/*.ts' },
    ],
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'allow',
        // The last matching policy decides.
        policies: [
          {
            disallow: { to: { element: { type: 'feature' } } },
            message: 'Only a higher feature or the composition root may import {{ dependency.source }}.',
          },
          {
            disallow: { to: { file: { categories: 'composition' } }, dependency: { kind: 'value' } },
            message: 'Import only types from the composition root.',
          },
          ...FEATURE_LINES.slice(0, -1).map((names, index) => ({
            from: { element: { type: 'feature', captured: { name: names } } },
            allow: {
              to: { element: { type: 'feature', captured: { name: FEATURE_LINES.slice(index + 1).flat() } } },
            },
          })),
          {
            from: { file: { categories: 'composition' } },
            allow: { to: { file: { categories: 'source' } } },
          },
        ],
      },
    ],
  },
};

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.strict,
  directionConfig,
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'src/ must not import dev/, test/ or bench/.' },
          ],
        },
      ],
    },
  },
);
