import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A directory imports only from those listed before it, so no cycle can form.
const APP_FEATURE_ORDER = [
  'ui',
  'auth',
  'lock',
  'guidance',
  'withdrawal',
  'alerts',
  'balance',
  'payments',
  'limit',
  'employment',
  'advance',
  'bills',
  'activity',
  'profile',
  'home',
  'root',
];
const CORE_DIRECTORY_ORDER = [
  'boleto',
  'guidance',
  'payroll',
  'payments',
  'balances',
  'api',
  'bills',
  'provider',
];
const SERVER_DIRECTORY_ORDER = [
  'errors',
  'destinations',
  'gateways',
  'database',
  'metrics',
  'queue',
  'sms',
  'sessions',
  'http',
  'employers',
  'guidance',
  'ledger',
  'balances',
  'withdrawals',
  'advances',
  'activity',
  'accounts',
  'bills',
  'payments',
  'payroll',
  'alerts',
  'auth',
  'employments',
  'commissions',
  'limits',
  'home',
  'provider',
  'support',
];

function forbidWorkspaces(otherWorkspaces) {
  const directories = ['dev', 'test', 'bench', ...otherWorkspaces];
  return {
    regex: `^((\\.\\./)+|@folego/)(${directories.join('|')})(/|$)`,
    message: `Shipped code must not import from ${directories.join(', ')}.`,
  };
}

const APP_PATTERNS = [
  forbidWorkspaces(['server']),
  {
    regex: `^(\\.\\.?/)+(components/)?(${APP_FEATURE_ORDER.join('|')})/`,
    message: 'Import a feature through its index.ts.',
  },
];
const CORE_PATTERNS = [forbidWorkspaces(['app', 'server'])];
const SERVER_PATTERNS = [forbidWorkspaces(['app'])];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  };
}

/** Adds to `patterns`, for each directory in `parentPath`, those that follow it in `order`. */
function restrictImportOrder(parentPath, order, patterns) {
  return readdirSync(new URL(parentPath, import.meta.url), {
    withFileTypes: true,
  })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => {
      if (!order.includes(name))
        throw new Error(
          `${parentPath}/${name} is missing from the import order`
        );
      const laterNames = order.slice(order.indexOf(name));
      const pattern = {
        regex: `^(\\.\\./)+(${laterNames.join('|')})(/|$)`,
        message: `${name} may import only the directories before it in eslint.config.mjs.`,
      };
      return restrictImports(
        [`${parentPath}/${name}/**/*.{ts,tsx}`],
        [...patterns, pattern]
      );
    });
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
  {
    // app/tsconfig.json excludes the rest of what Hermes lacks.
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
            'Identifier[name=/^(Atomics|FinalizationRegistry|SharedArrayBuffer|formatRange|formatRangeToParts|formatToParts)$/]',
          ].join(', '),
          message: 'Hermes lacks this API on iOS or on both platforms.',
        },
      ],
    },
  },
  restrictImports(['core/src/*.ts'], CORE_PATTERNS),
  restrictImportOrder('core/src', CORE_DIRECTORY_ORDER, CORE_PATTERNS),
  restrictImports(['server/src/*.ts'], SERVER_PATTERNS),
  restrictImportOrder('server/src', SERVER_DIRECTORY_ORDER, SERVER_PATTERNS),
  restrictImports(['app/src/**/*.{ts,tsx}', 'app/index.js'], APP_PATTERNS),
  restrictImports(
    ['app/src/{hooks,services,utils}/**/*.{ts,tsx}'],
    [
      ...APP_PATTERNS,
      {
        regex: '/components/(?!ui$)',
        message: 'Code that features share must not import a feature.',
      },
    ]
  ),
  restrictImportOrder('app/src/components', APP_FEATURE_ORDER, APP_PATTERNS)
);
