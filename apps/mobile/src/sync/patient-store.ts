import type { ApiErrorReason } from '@sorrel/client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Cache } from './cache';
import type { QueuedWrite } from './queued-write';

export interface PatientState {
  cache: Cache;
  /** Pending and rejected writes, oldest first, at most one per record. */
  writes: readonly QueuedWrite[];
  /** Why the last attempt to send the queue failed. Null after a success. */
  sendErrorReason: ApiErrorReason | null;
  /** Why the last pull failed. Null after a success. */
  pullErrorReason: ApiErrorReason | null;
}

export type PatientStore = StoreApi<PatientState>;

export function createPatientStore(cache: Cache, writes: readonly QueuedWrite[]): PatientStore {
  return createStore<PatientState>(() => ({
    cache,
    writes,
    sendErrorReason: null,
    pullErrorReason: null,
  }));
}
