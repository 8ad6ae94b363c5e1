import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { SecureStorage } from '../secure-storage/secure-storage';
import type { CacheStorage } from './cache-storage';

const ENCRYPTION_KEY_NAME = 'cache-encryption-key';

async function loadEncryptionKey(secureStorage: SecureStorage): Promise<AESEncryptionKey> {
  const encodedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, 'hex');

  const encryptionKey = await AESEncryptionKey.generate();
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, await encryptionKey.encoded('hex'));
  return encryptionKey;
}

/** AsyncStorage with AES-256-GCM values, under a key that `secureStorage` holds. */
export function createNativeCacheStorage(secureStorage: SecureStorage): CacheStorage {
  let encryptionKey: Promise<AESEncryptionKey> | undefined;

  function getEncryptionKey(): Promise<AESEncryptionKey> {
    encryptionKey ??= loadEncryptionKey(secureStorage).catch((error: unknown) => {
      // The keychain is unavailable while the device is locked, so a failure is not memoized.
      encryptionKey = undefined;
      throw error;
    });
    return encryptionKey;
  }

  return {
    getItem: async (key) => {
      const ciphertext = await AsyncStorage.getItem(key);
      if (ciphertext === null) return null;
      // Android's fromCombined accepts only bytes, although its type also allows base64.
      const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
      const plaintext = await aesDecryptAsync(sealedData, await getEncryptionKey());
      // On Android 8 and 9, aesDecryptAsync appends as many zero bytes as the tag has.
      const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return new TextDecoder().decode(plaintext.slice(0, plaintextSize));
    },
    setItem: async (key, value) => {
      const plaintext = new TextEncoder().encode(value);
      const sealedData = await aesEncryptAsync(plaintext, await getEncryptionKey());
      await AsyncStorage.setItem(key, await sealedData.combined('base64'));
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
