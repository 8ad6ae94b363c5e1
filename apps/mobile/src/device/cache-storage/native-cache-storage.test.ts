import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync } from 'expo-crypto';

import { createNativeCacheStorage } from './native-cache-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-crypto's AES API on Node's AES-GCM. The combined form is IV, ciphertext and tag.
jest.mock('expo-crypto', () => {
  const { randomBytes, subtle } = jest.requireActual('node:crypto');
  const importKey = async (hex) => ({
    cryptoKey: await subtle.importKey('raw', Buffer.from(hex, 'hex'), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]),
    encoded: async () => hex,
  });
  return {
    AESEncryptionKey: {
      import: importKey,
      generate: () => importKey(randomBytes(32).toString('hex')),
    },
    // Like Android's implementation, it fails for a base64 string.
    AESSealedData: {
      fromCombined: (bytes) => ({
        iv: bytes.subarray(0, 12),
        ciphertext: bytes.subarray(12),
        combinedSize: bytes.length,
        ivSize: 12,
        tagSize: 16,
      }),
    },
    aesEncryptAsync: async (plaintext, { cryptoKey }) => {
      const iv = randomBytes(12);
      const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, cryptoKey, plaintext);
      const combined = Buffer.concat([iv, Buffer.from(ciphertext)]);
      return { combined: async (encoding) => combined.toString(encoding) };
    },
    aesDecryptAsync: jest.fn(
      async ({ iv, ciphertext }, { cryptoKey }) =>
        new Uint8Array([
          ...Buffer.from(await subtle.decrypt({ name: 'AES-GCM', iv }, cryptoKey, ciphertext)),
        ]),
    ),
  };
});

function createSecureStorage() {
  const items = new Map();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
  };
}

beforeEach(() => AsyncStorage.clear());

test('a value is readable after a restart', async () => {
  const secureStorage = createSecureStorage();
  await createNativeCacheStorage(secureStorage).setItem('entry', 'Crème fraîche 🥣');

  const value = await createNativeCacheStorage(secureStorage).getItem('entry');

  expect(value).toBe('Crème fraîche 🥣');
});

test('the zero bytes that Android 8 and 9 append to a decrypted value are removed', async () => {
  const storage = createNativeCacheStorage(createSecureStorage());
  await storage.setItem('entry', 'true');
  aesDecryptAsync.mockResolvedValueOnce(
    new Uint8Array([...Buffer.from('true'), ...Buffer.alloc(16)]),
  );

  expect(await storage.getItem('entry')).toBe('true');
});

test('AsyncStorage holds no plaintext', async () => {
  await createNativeCacheStorage(createSecureStorage()).setItem('entry', 'Night sweats');

  const storedValue = await AsyncStorage.getItem('entry');

  expect(storedValue + Buffer.from(storedValue, 'base64').toString()).not.toContain('Night sweats');
});

test('a missing key reads as null', async () => {
  expect(await createNativeCacheStorage(createSecureStorage()).getItem('entry')).toBeNull();
});

test('a value that another key encrypted is rejected', async () => {
  await createNativeCacheStorage(createSecureStorage()).setItem('entry', 'Night sweats');

  const otherStorage = createNativeCacheStorage(createSecureStorage());

  await expect(otherStorage.getItem('entry')).rejects.toMatchObject({ name: 'OperationError' });
});

test('simultaneous first writes share one encryption key', async () => {
  const secureStorage = createSecureStorage();
  const storage = createNativeCacheStorage(secureStorage);

  await Promise.all([storage.setItem('first', '1'), storage.setItem('second', '2')]);

  expect(secureStorage.setItem).toHaveBeenCalledTimes(1);
});

test('values are readable again after the keychain was locked', async () => {
  const secureStorage = createSecureStorage();
  await createNativeCacheStorage(secureStorage).setItem('entry', 'Night sweats');
  const storage = createNativeCacheStorage(secureStorage);
  secureStorage.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(storage.getItem('entry')).rejects.toThrow('not allowed');

  expect(await storage.getItem('entry')).toBe('Night sweats');
});
