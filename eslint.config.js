import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const WORKSPACES = ['core', 'api', 'app', 'dev', 'test', 'bench'];

// Highest first. A layer imports only those after it.
const LAYERS = ['screens', 'features', 'queries', 'providers', 'engine', 'services', 'models'];
const ENTRY_PATHS = ['app/index.tsx', 'app/root', 'app/app'];
const SHARED_DIRECTORIES = ['components', 'art', 'hooks', 'stores', 'locales', 'config'];

// The features that other features import, highest first. A total order excludes cycles.
const IMPORTED_FEATURES = [
  'updates',
  'delivery',
  'report-view',
  'hotline',
  'photos',
  'position',
  'chart',
  'draft',
  'content',
  'language',
];
const FEATURES = [
  ...readdirSync(`${import.meta.dirname}/app/src/features`).filter(
    (name) => !IMPORTED_FEATURES.includes(name),
  ),
  ...IMPORTED_FEATURES,
];

const toSourcePath = (directory) => `app/src/${directory}`;

/** Creates zones that forbid each of `directories` to import the ones before it. */
function createOrderZones(directories, message) {
  return directories
    .map((target, index) => ({ target, from: directories.slice(0, index), message }))
    .slice(1);
}

const APP_ZONES = [
  ...createOrderZones(
    [...ENTRY_PATHS, ...[...LAYERS, 'lib'].map(toSourcePath)],
    'Upward import: see LAYERS in eslint.config.js.',
  ),
  ...createOrderZones(
    FEATURES.map((name) => toSourcePath(`features/${name}`)),
    'This import could form a cycle between features: see IMPORTED_FEATURES in eslint.config.js.',
  ),
  {
    target: SHARED_DIRECTORIES.map(toSourcePath),
    from: [...ENTRY_PATHS, ...LAYERS.slice(0, LAYERS.indexOf('services')).map(toSourcePath)],
    message: 'Upward import: shared directories import only services, models and lib.',
  },
  {
    target: ['engine', 'models', 'lib'].map(toSourcePath),
    from: SHARED_DIRECTORIES.map(toSourcePath),
    message: 'engine, models and lib run without React, so they import no UI code.',
  },
];

/** Imports between workspaces point only this way: dev, test, bench → app, api → core. */
function restrictImports(workspace, { files = `${workspace}/**`, packages = [], zones = [] } = {}) {
  const others = WORKSPACES.filter((other) => other !== workspace && other !== 'core');
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        // A workspace that imported itself by name would escape the zones.
        { patterns: [...[workspace, ...others].map((name) => `@tidecall/${name}`), ...packages] },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [{ target: workspace, from: others }, ...zones] },
      ],
    },
  };
}

const BROWSER_PACKAGES = ['react-native-web', 'react-dom'];
const REACT_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@tanstack/react-query'];

const NO_SWITCHES = 'Stand-ins are handed in by the entries in dev/, never picked at run time.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'app/ios', 'app/android', 'test-results']),
  expo,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // These parse every imported package, to find what the type checker finds anyway.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports('api'),
  restrictImports('core'),
  restrictImports('app', { packages: BROWSER_PACKAGES, zones: APP_ZONES }),
  restrictImports('app', {
    files: 'app/src/{engine,models,lib}/**',
    packages: REACT_PACKAGES,
    zones: APP_ZONES,
  }),
  {
    files: ['{app,api,core}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]', message: NO_SWITCHES },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: NO_SWITCHES,
        },
      ],
    },
  },
  {
    files: ['app/*.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**', '**/*.test.{ts,tsx}'],
    rules: {
      // Jest's mock factories can only `require`, and Playwright names a fixture's callback `use`.
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['{test,bench}/**', '**/*.test.{ts,tsx}'],
    rules: {
      // Tests and benchmarks are not type-checked.
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
