import type { PatientApi } from '@sorrel/client';
import type { Profile } from '@sorrel/contracts';

import type { DeviceAdapters } from '../device/device-adapters';
import { createEmptyCache } from './cache';
import { readCache } from './cache-rows';
import { createCacheWriter } from './cache-writer';
import { createHealthSync, type HealthSync } from './health/health-sync';
import { ignoreError } from './ignore-error';
import { createPatientActions, type PatientActions } from './patient-actions';
import { createPatientStorage, type StorageSection } from './patient-storage';
import { createPatientStore, type PatientStore } from './patient-store';
import { loadPersistedValues, type PersistedValues } from './persisted-values';
import { readQueue } from './queued-write';
import { createWriteQueue } from './write-queue';

/** One patient's data on this device, for the duration of one session. */
export interface PatientData {
  store: PatientStore;
  actions: PatientActions;
  health: HealthSync;
  values: PersistedValues;
  /** Stops syncing and writing, then erases `erasedSections` from storage. */
  close: (erasedSections: readonly StorageSection[]) => Promise<void>;
}

/** Loads the stored data without a request. An unreadable cache starts empty, with `profile`. */
export async function openPatientData(
  { cacheStorage, clock, healthStore }: DeviceAdapters,
  api: PatientApi,
  profile: Profile,
): Promise<PatientData> {
  const storage = createPatientStorage(cacheStorage, profile.id);
  const [storedCache, queueState, values] = await Promise.all([
    ignoreError(readCache(storage)),
    readQueue(storage),
    loadPersistedValues(storage),
  ]);

  const store = createPatientStore(storedCache ?? createEmptyCache(profile), queueState);
  const abortController = new AbortController();
  const { signal } = abortController;
  const actions = createPatientActions({
    api,
    clock,
    store,
    cacheWriter: createCacheWriter(store, storage, storedCache),
    queue: createWriteQueue(store, storage),
    signal,
  });

  return {
    store,
    actions,
    health: createHealthSync({ api, clock, store, signal, actions, healthStore }),
    values,
    close: (erasedSections) => {
      abortController.abort();
      return storage.close(erasedSections);
    },
  };
}
