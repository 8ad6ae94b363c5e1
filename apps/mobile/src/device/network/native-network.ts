import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { Network } from './network';

export function createNativeNetwork(apiUrl: string): Network {
  // The default check contacts a Google host, and says nothing about the clinic's server.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/v1/system/live`, useNativeReachability: false });

  return {
    sendRequest: (request) => getAdapter('xhr')(request),
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means unknown, not offline.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
