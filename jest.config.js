const { availableParallelism } = require('node:os');
const reactNativePreset = require('@react-native/jest-preset');

/** Packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify',
  '@tanstack',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const nodeProject = {
  displayName: 'node',
  testMatch: [
    '<rootDir>/{core,server,dev,bench,test}/**/*.test.ts',
    '<rootDir>/app/scripts/*.test.js',
  ],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/faults/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

function createAppProject(platform) {
  return {
    ...reactNativePreset,
    displayName: platform,
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testMatch: [
      '<rootDir>/app/src/**/*.test.{ts,tsx}',
      '<rootDir>/test/**/*.test.tsx',
    ],
    transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppEnvironment.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createAppProject('ios'), createAppProject('android')],
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  // A worker can hold a dozen of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker otherwise grows to over 2 GB, and takes longer to exit than Jest waits for it.
  workerIdleMemoryLimit: '700MB',
  testTimeout: 120_000,
};
