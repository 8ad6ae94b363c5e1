/** Small secrets. Keys may contain letters, digits and `._-`; values should stay below 2 kB. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
