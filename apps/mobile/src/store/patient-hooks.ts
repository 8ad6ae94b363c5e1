import type { ApiErrorReason } from '@sorrel/client';
import type { Profile } from '@sorrel/contracts';

import type { PatientActions } from '../sync/patient-actions';
import { useIsOnline } from './device-hooks';
import { usePatientData, usePatientState } from './use-patient-data';

interface SyncStatus {
  isOnline: boolean;
  /** Why the last send or pull failed. It is retried with backoff, or by `syncChanges`. */
  errorReason: ApiErrorReason | null;
  /** False until the first pull. Before it, an empty plan or list means "not loaded". */
  hasSynced: boolean;
  /** Pending and rejected records, which signing out would erase. */
  unsentCount: number;
}

export function useProfile(): Profile {
  return usePatientState((state) => state.cache.profile);
}

export function usePatientActions(): PatientActions {
  return usePatientData().actions;
}

export function useSyncStatus(): SyncStatus {
  return {
    isOnline: useIsOnline(),
    errorReason: usePatientState((state) => state.sendErrorReason ?? state.pullErrorReason),
    hasSynced: usePatientState((state) => state.cache.cursor !== null),
    unsentCount: usePatientState((state) => state.writes.length),
  };
}
