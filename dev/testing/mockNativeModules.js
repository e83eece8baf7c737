// Only the native halves are replaced. Each library's own JavaScript runs.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

Object.assign(require('react-native').NativeModules, { RNMapsAirModule: {}, RNCWebViewModule: {} });
