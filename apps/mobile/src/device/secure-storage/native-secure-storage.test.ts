import * as SecureStore from 'expo-secure-store';

import { createNativeSecureStorage } from './native-secure-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('a secret is stored for this device only', async () => {
  await createNativeSecureStorage().setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('a secret is readable until it is removed', async () => {
  const storage = createNativeSecureStorage();
  await storage.setItem('session', 'secret');
  expect(await storage.getItem('session')).toBe('secret');

  await storage.removeItem('session');

  expect(await storage.getItem('session')).toBeNull();
});
