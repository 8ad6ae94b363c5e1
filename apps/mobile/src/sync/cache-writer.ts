import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import type { Cache } from './cache';
import { METADATA_ROW_NAME, splitCache, type RecordRows } from './cache-rows';
import type { PatientStorage } from './patient-storage';
import type { PatientStore } from './patient-store';

/**
 * Both methods update the store at once and resolve to whether the cache was persisted. After a
 * failure the stored cursor is unchanged, so the next launch pulls the same changes again.
 */
export interface CacheWriter {
  updateCache: (update: (cache: Cache) => Cache) => Promise<boolean>;
  /** Removes every stored row first, the cursor included. */
  replaceCache: (cache: Cache) => Promise<boolean>;
}

export function createCacheWriter(
  store: PatientStore,
  storage: PatientStorage,
  storedCache: Cache | undefined,
): CacheWriter {
  const runExclusive = pLimit(1);
  const stored = storedCache && splitCache(storedCache);
  /** Undefined while the stored rows are unknown or obsolete. */
  let storedRows = stored?.recordRows;
  let storedMetadataJson = stored && JSON.stringify(stored.metadata);

  async function clearRows(): Promise<RecordRows> {
    storedMetadataJson = undefined;
    await storage.removeRows('cache', [METADATA_ROW_NAME]);
    await storage.removeRows('cache', await storage.listNames('cache'));
    return new Map();
  }

  async function writeChangedRows(cache: Cache): Promise<void> {
    const { recordRows, metadata } = splitCache(cache);
    storedRows ??= await clearRows();

    for (const [name, records] of recordRows) {
      if (shallow(storedRows.get(name), records)) continue;
      await storage.writeRow('cache', name, records);
      storedRows.set(name, records);
    }

    // The metadata holds the cursor and the row names, which must never be ahead of the rows.
    const metadataJson = JSON.stringify(metadata);
    if (metadataJson !== storedMetadataJson) {
      await storage.writeRow('cache', METADATA_ROW_NAME, metadata);
      storedMetadataJson = metadataJson;
    }

    const obsoleteNames = [...storedRows.keys()].filter((name) => !recordRows.has(name));
    await storage.removeRows('cache', obsoleteNames);
    for (const name of obsoleteNames) storedRows.delete(name);
  }

  function setCache(cache: Cache, { isReplacement }: { isReplacement: boolean }): Promise<boolean> {
    store.setState({ cache });
    return runExclusive(async () => {
      if (isReplacement) storedRows = undefined;
      try {
        await writeChangedRows(cache);
        return true;
      } catch {
        return false;
      }
    });
  }

  return {
    updateCache: (update) => setCache(update(store.getState().cache), { isReplacement: false }),
    replaceCache: (cache) => setCache(cache, { isReplacement: true }),
  };
}
