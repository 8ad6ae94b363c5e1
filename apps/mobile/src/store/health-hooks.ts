import { useStore } from 'zustand';

import type { HealthSync, HealthSyncState } from '../sync/health/health-sync';
import { usePatientData } from './use-patient-data';

export function useHealthSyncState(): HealthSyncState {
  return useStore(usePatientData().health.store);
}

/** Both actions need the network, and reject with an `ApiError`. */
export function useHealthActions(): Pick<HealthSync, 'startSharing' | 'stopSharing'> {
  return usePatientData().health;
}
