const { projects, globalSetup, globalTeardown } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/faults/*.test.ts'],
  transform: projects.find(({ displayName }) => displayName === 'node')
    .transform,
  globalSetup,
  globalTeardown,
  testTimeout: 600_000,
};
