const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phone.js'],
  // Node's builds of these reach a real server, which the presets' stand-ins for XHR do not.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServers.js',
  globalTeardown: '<rootDir>/test/support/stopServers.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
