import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './secure-storage';

export function createNativeSecureStorage(): SecureStorage {
  // A backup must not carry the session or the encryption key to another device.
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
