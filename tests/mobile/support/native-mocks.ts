// What jest-expo leaves out of a phone. Libraries behind an adapter are not mocked here.

import './hermes-globals';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// The real createURL reads the scheme from the native build's manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sorrel://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
}));

// The entry that Metro uses. In the CommonJS build, Babel does not recognize the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// require.context exists only in Metro.
jest.mock('../../../apps/mobile/src/route-context', () => jest.requireActual('./route-context'));

globalThis.WebSocket = globalThis.NodeWebSocket;

// The bottom sheet looks for a native view, which the test renderer never creates.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};
