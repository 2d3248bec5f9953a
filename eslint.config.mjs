import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids the shipped code of `workspace` to import tooling or `otherWorkspaces`. */
function restrictImports(workspace, otherWorkspaces) {
  const directories = ['dev', 'test', 'bench', ...otherWorkspaces];
  const pattern = {
    regex: `^((\\.\\./)+|@folego/)(${directories.join('|')})(/|$)`,
    message: `${workspace} must not import from ${directories.join(', ')}.`,
  };
  return {
    files: [`${workspace}/src/**/*.{ts,tsx}`, `${workspace}/index.js`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [pattern] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/build/', 'test-results/', 'app/ios/', 'app/android/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'eqeqeq': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  restrictImports('app', ['server']),
  restrictImports('server', ['app']),
  restrictImports('core', ['app', 'server'])
);
