import type { PatientApi } from '@sorrel/client';

import type { Clock } from '../device/clock/clock';
import type { CacheWriter } from './cache-writer';
import type { PatientStore } from './patient-store';
import type { WriteQueue } from './write-queue';

/** The dependencies of one patient's sync operations. */
export interface SyncContext {
  api: PatientApi;
  clock: Clock;
  store: PatientStore;
  cacheWriter: CacheWriter;
  queue: WriteQueue;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}
