import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CacheStorage } from '../../apps/mobile/src/device/cache-storage/cache-storage';
import type { SecureStorage } from '../../apps/mobile/src/device/secure-storage/secure-storage';

/** Keeps the dev session and cache across reloads, also in a browser, which has no keychain. */
export const unencryptedStorage: CacheStorage & SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  removeItems: async (keys) => {
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  },
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
};
