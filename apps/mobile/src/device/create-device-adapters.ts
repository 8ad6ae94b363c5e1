import { getApiUrl } from './api-url';
import { createNativeCacheStorage } from './cache-storage/native-cache-storage';
import { createNativeClock } from './clock/native-clock';
import type { DeviceAdapters } from './device-adapters';
import { createNativeNetwork } from './network/native-network';
import { createNativeSecureStorage } from './secure-storage/native-secure-storage';

export function createDeviceAdapters(): DeviceAdapters {
  const apiUrl = getApiUrl();
  const secureStorage = createNativeSecureStorage();
  return {
    apiUrl,
    cacheStorage: createNativeCacheStorage(secureStorage),
    clock: createNativeClock(),
    network: createNativeNetwork(apiUrl),
    secureStorage,
  };
}
