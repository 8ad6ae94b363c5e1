import type { ApiErrorReason } from '@sorrel/client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Cache } from './cache';
import type { QueueState } from './queued-write';

export interface PatientState extends QueueState {
  cache: Cache;
  /** Why the last attempt to send the queue failed. Null after a success. */
  sendErrorReason: ApiErrorReason | null;
  /** Why the last pull failed. Null after a success. */
  pullErrorReason: ApiErrorReason | null;
}

export type PatientStore = StoreApi<PatientState>;

export function createPatientStore(cache: Cache, queueState: QueueState): PatientStore {
  return createStore<PatientState>(() => ({
    cache,
    ...queueState,
    sendErrorReason: null,
    pullErrorReason: null,
  }));
}
