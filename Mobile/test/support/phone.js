/* Stands in for the phone's native modules. The server is real. */

const workerIndex = process.env.JEST_WORKER_ID - 1;
process.env.EXPO_PUBLIC_SERVER_URL = process.env.STAND_IN_URLS.split(',')[workerIndex];

globalThis.WebSocket = require('ws');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => {
  const safeArea = require('react-native-safe-area-context/jest/mock').default;
  // A phone with a notch and a home bar.
  Object.assign(safeArea.initialWindowMetrics.insets, { top: 47, bottom: 34 });
  return safeArea;
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 200 }),
  };
});

jest.mock('expo-secure-store', () => require('./keychain'));

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

jest.mock('expo-image-picker', () => require('./camera').picker);
jest.mock('expo-image-manipulator', () => require('./camera').manipulator);
