import type { PatientApi } from '@sorrel/client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PatientData } from '../sync/patient-data';

export type SessionEndReason = 'not_patient' | 'session_expired';

export interface SessionState {
  status: 'restoring' | 'signed_out' | 'disclaimer_required' | 'signed_in';
  /** Why the server ended the last session. Null when she signed out herself. */
  endReason: SessionEndReason | null;
  /** True from a sign-in until onboarding is completed. False for a restored session. */
  isNewSignIn: boolean;
  /** True after a sign-in or an unlock. The app lock, if it is on, clears it in the background. */
  isUnlocked: boolean;
  token: string | null;
  api: PatientApi;
  /** Closed but still set after sign-out, so that screens can render while they animate out. */
  patientData: PatientData | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(anonymousApi: PatientApi): SessionStore {
  return createStore<SessionState>(() => ({
    status: 'restoring',
    endReason: null,
    isNewSignIn: false,
    isUnlocked: false,
    token: null,
    api: anonymousApi,
    patientData: null,
  }));
}
