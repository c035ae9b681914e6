import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const FOLDERS = ['core', 'api', 'app', 'dev', 'test', 'bench'];

/** Imports point only this way: dev, test, bench → app, api → core. */
function mayImportOnlyCore(folder, alsoForbidden = []) {
  const others = FOLDERS.filter((other) => other !== folder && other !== 'core');
  return {
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...others.map((other) => `@tidecall/${other}`), ...alsoForbidden] },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [{ target: folder, from: others }] },
      ],
    },
  };
}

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
  mayImportOnlyCore('api'),
  mayImportOnlyCore('app', ['react-native-web', 'react-dom']),
  mayImportOnlyCore('core'),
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
