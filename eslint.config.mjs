import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const root = import.meta.dirname;
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'frontend/jest/**'];

const inCore = (...folders) => folders.map((folder) => `core/src/${folder}`);
const inApp = (...folders) => folders.map((folder) => `frontend/src/${folder}`);
const foldersOf = (path) =>
  readdirSync(`${root}/${path}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

/** In each zone, `target` may not import `from`. */
const IMPORT_ZONES = [
  { target: 'core', from: ['frontend', 'backend', 'cli'] },
  { target: 'backend', from: ['frontend', 'cli'] },
  { target: 'cli', from: 'frontend' },
  { target: 'frontend', from: ['backend', 'cli'] },
  { target: inCore('model'), from: 'core/src', except: ['model'] },
  { target: inCore('rules'), from: 'core/src', except: ['model', 'rules'] },
  { target: inCore('planner'), from: 'core/src', except: ['model', 'rules', 'planner'] },
  { target: 'frontend/src', from: 'frontend/app' },
  { target: inApp('platform'), from: inApp('api', 'stores', 'features', 'shell', 'ui') },
  { target: inApp('api'), from: inApp('stores', 'features', 'shell', 'ui') },
  { target: inApp('stores'), from: inApp('features', 'shell', 'ui') },
  { target: inApp('ui'), from: inApp('api', 'stores', 'features', 'shell') },
  ...foldersOf('frontend/src/features').map((feature) => ({
    target: inApp(`features/${feature}`),
    from: 'frontend/src/features',
    except: [feature],
  })),
];

const NOT_ON_HERMES = 'Hermes, the engine on the phone, lacks it.';
const missingMethods = (...names) => names.map((property) => ({ property, message: NOT_ON_HERMES }));
const missingGlobals = (...names) => names.map((name) => ({ name, message: NOT_ON_HERMES }));
const MISSING_IN_APP = [
  ...missingMethods('toSorted'),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: NOT_ON_HERMES })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'frontend/{ios,android,expo-env.d.ts}']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: `${root}/frontend/tsconfig.json` } } },
    // These parse every imported library, and the compiler finds the same faults.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: root, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['frontend/{app,src}/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_APP],
    },
  },
  {
    // Core also runs on the older Hermes that the tests and benchmarks use.
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] }],
      'no-restricted-globals': ['error', ...missingGlobals('structuredClone', 'Intl', 'performance')],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_APP,
        ...missingMethods('toReversed', 'toSpliced', 'localeCompare', 'toLocaleString'),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'CallExpression[callee.property.name="at"]', message: NOT_ON_HERMES },
      ],
    },
  },
  {
    // Only Metro needs each variable spelt out, to inline it.
    ignores: ['frontend/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['frontend/*.js', 'frontend/{jest,plugins}/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // Playwright names a fixture's callback `use`, and wants `{}` where a fixture needs no other.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
