import type { CacheStorage } from '../../../apps/mobile/src/device/cache-storage/cache-storage';

export interface FakeCacheStorage extends CacheStorage {
  items: Map<string, string>;
  /** While full, `setItem` rejects. */
  setFull: (isFull: boolean) => void;
  /** Truncates the value of every key that contains `keyPart`. */
  corruptItems: (keyPart: string) => void;
}

export function createFakeCacheStorage(): FakeCacheStorage {
  const items = new Map<string, string>();
  let isStorageFull = false;
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => {
      if (isStorageFull) return Promise.reject(new Error('database or disk is full'));
      items.set(key, value);
      return Promise.resolve();
    },
    removeItems: (keys) => {
      for (const key of keys) items.delete(key);
      return Promise.resolve();
    },
    listKeys: () => Promise.resolve([...items.keys()]),
    setFull: (isFull) => {
      isStorageFull = isFull;
    },
    corruptItems: (keyPart) => {
      for (const [key, value] of items) {
        if (key.includes(keyPart)) items.set(key, value.slice(0, value.length / 2));
      }
    },
  };
}
