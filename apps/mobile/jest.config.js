const { join } = require('node:path');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Jest would pick axios's browser build, and has no XMLHttpRequest for it.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/test/nativeModules.js'],
  cacheDirectory: join(__dirname, '../../node_modules/.cache/jest'),
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/startServer.mjs',
  globalTeardown: '<rootDir>/test/stopServer.mjs',
  testTimeout: 180_000,
  maxWorkers: 2,
};
