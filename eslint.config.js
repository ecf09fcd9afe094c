const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SHIPPED = ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'];
const TESTS = ['**/__tests__/**', 'test/**'];

/** The app's layers, from the top. Each may import only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'recordBook',
  'theme',
  'i18n',
  'application',
  'tiles',
  'map',
  'sync',
  'db',
  'services',
  'lib',
];

const WITHOUT_REACT = ['recordBook', 'application', 'tiles', 'map', 'sync', 'db'];

const layer = (name) => `./apps/mobile/src/${name}`;

const zones = [
  ...LAYERS.slice(1).map((name, above) => ({
    target: layer(name),
    from: LAYERS.slice(0, above + 1).map(layer),
    message: 'Imports run downward only.',
  })),
  {
    target: [...LAYERS.map(layer), './apps/mobile/App.tsx'],
    from: layer('platform'),
    message: 'Only an entry point builds the real services.',
  },
  {
    target: layer('platform'),
    from: LAYERS.filter((name) => !['services', 'lib'].includes(name)).map(layer),
    message: 'An adapter knows only the interface that it implements.',
  },
  {
    target: ['navigation', 'screens', 'components'].map(layer),
    from: layer('db'),
    except: ['./types.ts'],
    message: 'Screens reach the database through hooks.',
  },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/functions' },
  { target: './apps/functions', from: './apps/mobile' },
  { target: ['./apps', './packages'], from: ['./dev', './test'], message: 'This code ships.' },
];

const missingInHermes = 'Hermes lacks this, though Node and browsers have it.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'test/.run/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: {
      'import/resolver': { typescript: true },
      // Libraries have no part in our import circles, and reading them takes minutes.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: [...SHIPPED, 'dev/**/*.{ts,mts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An adapter over a synchronous library is async so that what it throws becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      'max-lines': ['error', 250],
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }], 'no-console': 'error' },
  },
  {
    files: [`apps/mobile/src/{${WITHOUT_REACT}}/**`, 'packages/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(react|@?expo|firebase)', message: 'This layer is plain logic.' }],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'document', 'window', 'localStorage'].map((name) => ({
          name,
          message: missingInHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'AbortSignal', property: 'any' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((missing) => ({ ...missing, message: missingInHermes })),
      ],
    },
  },
  { files: ['apps/mobile/src/i18n/{gl,es}.ts'], rules: { 'max-lines': 'off' } },
  { files: ['**/*.mts'], languageOptions: { parser: typescript.parser } },
  {
    files: ['**/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
