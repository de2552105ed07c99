const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phone.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/network.js'],
  // The tests' own client needs Node's build of axios, and the socket Node's build of ws.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServers.js',
  globalTeardown: '<rootDir>/test/support/stopServers.js',
  maxWorkers: 2,
  // With an empty cache, the first test of a run also compiles React Native.
  testTimeout: 360_000,
};
