// Stand-ins for the modules with native code. Each is its package's own, where the package has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// jest-expo's stand-in leaves the bytes at zero, which would give every id the same value.
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

// A phone reads the app's configuration from its native build.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('../app.config').default;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// jest-expo's stand-in gives a promise where the real one gives a subscription.
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));
