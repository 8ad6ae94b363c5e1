import NetInfo from '@react-native-community/netinfo';

import { createNativeNetwork } from './native-network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("reachability is checked against the clinic's server on both platforms", () => {
  createNativeNetwork('https://clinic.example');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://clinic.example/v1/system/live',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s give isOnline %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNativeNetwork('https://clinic.example').subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
