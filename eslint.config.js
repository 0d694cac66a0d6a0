import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'vitest.config.ts'];
const SHIPPED_WORKSPACES = ['admin', 'app', 'core', 'server'];
const TOOLING_WORKSPACES = ['bench', 'dev', 'test'];

/** A shipped workspace may import only itself and core. Its tests may import anything. */
function createImportBoundary(workspace, directory = workspace, extraPatterns = []) {
  const forbidden = [...SHIPPED_WORKSPACES, ...TOOLING_WORKSPACES].filter(
    (name) => name !== workspace && name !== 'core',
  );
  const pattern = {
    regex: `^@runback/(${forbidden.join('|')})(/|$)|^(\\.\\./)+((${TOOLING_WORKSPACES.join('|')})|(${SHIPPED_WORKSPACES.join('|')})/src)/`,
    message: `${workspace} may import only @runback/core from this repository.`,
  };
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern, ...extraPatterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['.local', '**/dist', '**/.expo', '**/ios', '**/android', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      // The type checker and the bundlers already resolve imports, and these rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', '*/tsconfig.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  // Metro loads assets with require, and fixtures must destructure their first parameter.
  {
    files: ['dev/browser/*.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.wasm$'] }] },
  },
  { files: TEST_FILES, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['test/**/*.{js,cjs}'],
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
  },
  SHIPPED_WORKSPACES.map((workspace) => createImportBoundary(workspace)),
  createImportBoundary('app', 'app/src', [
    { regex: '/device/', message: 'Only entry points import app/device.' },
  ]),
  {
    files: ['app/src/**', 'core/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'] },
  },
);
