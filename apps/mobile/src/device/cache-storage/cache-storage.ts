/** Encrypted key-value storage that is deleted with the app. Values must stay below 1.5 MB. */
export interface CacheStorage {
  /** Rejects when the stored value cannot be read or decrypted. */
  getItem: (key: string) => Promise<string | null>;
  /** Rejects when the device's storage is full. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}
