const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports run down this list, never up.
const LAYERS = [
  'app',
  'components',
  'lib/device',
  'lib/data',
  'lib/documents',
  'lib/editor',
  'lib/figure',
  'lib/quote',
  'lib/slab',
  'lib/parts',
  'lib/drawing',
  'lib/laser',
  'lib/geometry',
  'lib/units',
  'lib/model',
  'constants',
];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('lib/data'));
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**'];
const notInHermes = { message: 'Hermes lacks this.' };

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: TESTS,
    plugins: { local: { rules: { 'no-import-circle': require('./scripts/no-import-circle') } } },
    rules: {
      'local/no-import-circle': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((layer, depth) => ({
            target: layer,
            from: ['testing', 'scripts', ...LAYERS.slice(0, depth)],
            message: 'Imports run down the layers, never up.',
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...notInHermes },
        { object: 'Object', property: 'groupBy', ...notInHermes },
        { object: 'Map', property: 'groupBy', ...notInHermes },
        { object: 'crypto', property: 'randomUUID', ...notInHermes },
        { property: 'formatToParts', ...notInHermes },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, ...notInHermes }),
        ),
      ],
    },
  },
  {
    files: ['testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: 'testing',
              from: 'scripts',
              message: 'Scripts import test helpers, never the reverse.',
            },
          ],
        },
      ],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-)',
              message: 'This layer runs in plain Node: no React or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
