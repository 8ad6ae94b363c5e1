import type { PatientApi } from '@sorrel/client';
import { useStore } from 'zustand';

import type { SessionActions } from './session-manager';
import type { SessionState } from './session-store';
import { useStores } from './store-provider';

export function useSession(): Omit<SessionState, 'api' | 'patientData'> {
  return useStore(useStores().session.store);
}

export function useSessionActions(): SessionActions {
  return useStores().session.actions;
}

/** The API client of the current session, or an anonymous one while signed out. */
export function useApi(): PatientApi {
  return useStore(useStores().session.store, (state) => state.api);
}
