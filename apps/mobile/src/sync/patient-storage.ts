import pLimit from 'p-limit';
import * as z from 'zod';

import type { CacheStorage } from '../device/cache-storage/cache-storage';

/** Rows of another version are unreadable. A new version needs a migration for `queue` rows. */
const FORMAT_VERSION = 1;

const rowSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export const STORAGE_SECTIONS = ['cache', 'queue', 'values'] as const;
export type StorageSection = (typeof STORAGE_SECTIONS)[number];

/** One patient's versioned JSON rows. Writes are applied in call order. */
export interface PatientStorage {
  listNames: (section: StorageSection) => Promise<string[]>;
  /** Rejects when the row is missing, corrupt or does not match `schema`. */
  readRow: <Data>(section: StorageSection, name: string, schema: z.ZodType<Data>) => Promise<Data>;
  writeRow: (section: StorageSection, name: string, data: unknown) => Promise<void>;
  removeRows: (section: StorageSection, names: readonly string[]) => Promise<void>;
  /** Rejects all later writes, so that a late response cannot restore an erased section. */
  close: (erasedSections: readonly StorageSection[]) => Promise<void>;
}

export function createPatientStorage(
  cacheStorage: CacheStorage,
  patientId: string,
): PatientStorage {
  const runExclusive = pLimit(1);
  let isClosed = false;

  function getKey(section: StorageSection, name: string): string {
    return `patients/${patientId}/${section}/${name}`;
  }

  async function listNames(section: StorageSection): Promise<string[]> {
    const prefix = getKey(section, '');
    const keys = await cacheStorage.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  function removeRows(section: StorageSection, names: readonly string[]): Promise<void> {
    return cacheStorage.removeItems(names.map((name) => getKey(section, name)));
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) throw new Error('The patient storage is closed');
    await runExclusive(write);
  }

  return {
    listNames,
    readRow: async (section, name, schema) => {
      const json = await cacheStorage.getItem(getKey(section, name));
      if (json === null) throw new Error(`The row ${section}/${name} does not exist`);
      return schema.parse(rowSchema.parse(JSON.parse(json)).data);
    },
    writeRow: (section, name, data) => {
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
      return runWrite(() => cacheStorage.setItem(getKey(section, name), json));
    },
    removeRows: (section, names) => runWrite(() => removeRows(section, names)),
    close: (erasedSections) => {
      isClosed = true;
      return runExclusive(async () => {
        for (const section of erasedSections) await removeRows(section, await listNames(section));
      });
    },
  };
}
