const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Large, and plain JavaScript already.
const NEEDS_NO_BABEL = ['/Renderer/implementations/ReactFabric-', '/expo/virtual/streams'];

// Nothing that these check differs between the platforms. Every other file runs on both.
const IOS_ONLY = [
  'contrast',
  'crashReports',
  'liveSocket',
  'paymentContracts',
  'queryKeys',
  'renders',
  'staff',
];

const project = (platform, leftOut = []) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: leftOut.map((name) => `<rootDir>/test/${name}.test.js`),
  transformIgnorePatterns: [...transformIgnorePatterns, ...NEEDS_NO_BABEL],
  testEnvironment: '<rootDir>/test/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/phone.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/network.js'],
  // The tests' own client needs Node's build of axios, and the socket Node's build of ws.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
});

module.exports = {
  projects: [project('ios'), project('android', IOS_ONLY)],
  globalSetup: '<rootDir>/test/support/startServers.js',
  globalTeardown: '<rootDir>/test/support/stopServers.js',
  maxWorkers: 2,
  // With an empty cache, the first test of a run also compiles React Native.
  testTimeout: 360_000,
};
