import type { PatientSession } from '@sorrel/contracts';
import pLimit from 'p-limit';

import { createApi } from '../api/create-api';
import type { DeviceAdapters } from '../device/device-adapters';
import { ignoreError } from '../sync/ignore-error';
import { openPatientData } from '../sync/patient-data';
import { STORAGE_SECTIONS } from '../sync/patient-storage';
import { createSessionRevoker } from './session-revoker';
import { createSessionStore, type SessionEndReason, type SessionStore } from './session-store';
import { readStoredSession, removeStoredSession, writeStoredSession } from './stored-session';

export interface SessionActions {
  /** Takes the response of a code or passkey sign-in. */
  signIn: (session: PatientSession) => Promise<void>;
  /** Needs the network, and rejects with an `ApiError`. */
  acceptDisclaimer: () => Promise<void>;
  completeOnboarding: () => void;
  setUnlocked: (isUnlocked: boolean) => void;
  /** Erases all of her data from the device, unsent records included. Works offline. */
  signOut: () => Promise<void>;
  /** Handles a 401: erases the cache and keeps unsent records for her next sign-in. */
  endSession: (reason: SessionEndReason) => void;
}

export interface SessionManager {
  store: SessionStore;
  actions: SessionActions;
  /** Restores the stored session and starts syncing. */
  start: () => Promise<void>;
  /** Stops syncing and keeps all stored data. */
  stop: () => Promise<void>;
  /** Runs on launch, foreground and reconnect. Never rejects. */
  syncSession: () => Promise<void>;
}

export function createSessionManager(adapters: DeviceAdapters): SessionManager {
  const anonymousApi = createApi(adapters);
  const store = createSessionStore(anonymousApi);
  const revoker = createSessionRevoker(adapters);
  const runTransition = pLimit(1);
  let hasRestoreFailed = false;

  async function syncSession(): Promise<void> {
    // iOS can launch the app in the background while the device, and so the keychain, is locked.
    if (hasRestoreFailed) await runTransition(restoreSession);
    const revocation = ignoreError(revoker.revokeTokens());
    const { status, patientData } = store.getState();
    if (status === 'signed_in' && patientData) {
      await patientData.actions.syncChanges();
      // Not part of every sync: two devices in different zones would overwrite each other forever.
      await patientData.actions.reportTimeZone();
      await patientData.health.syncHealthData();
    }
    await revocation;
  }

  async function openSession({ token, profile }: PatientSession): Promise<void> {
    const api = createApi(adapters, {
      token,
      onSessionError: ({ reason }) =>
        endSession(token, reason === 'not_patient' ? reason : 'session_expired'),
    });
    const patientData = await openPatientData(adapters, api, profile);
    const status = profile.disclaimerAcceptedAt ? 'signed_in' : 'disclaimer_required';
    store.setState({ status, endReason: null, token, api, patientData });
  }

  async function restoreSession(): Promise<void> {
    hasRestoreFailed = false;
    if (store.getState().token !== null) return;
    const session = await ignoreError(readStoredSession(adapters));
    hasRestoreFailed = session === undefined;
    if (session) await openSession(session);
    else store.setState({ status: 'signed_out' });
  }

  async function closeSession(endReason: SessionEndReason | null): Promise<void> {
    const { patientData } = store.getState();
    const erasedSections = endReason === null ? STORAGE_SECTIONS : (['cache'] as const);
    // Failing storage must not keep her signed in.
    if (patientData) await ignoreError(patientData.close(erasedSections));
    await ignoreError(removeStoredSession(adapters));
    store.setState({
      status: 'signed_out',
      endReason,
      isNewSignIn: false,
      token: null,
      api: anonymousApi,
    });
  }

  function endSession(token: string | null, reason: SessionEndReason): void {
    void runTransition(async () => {
      if (token !== null && token === store.getState().token) await closeSession(reason);
    });
  }

  const actions: SessionActions = {
    signIn: (session) =>
      runTransition(async () => {
        // With full storage the session still works, until the app is closed.
        await ignoreError(writeStoredSession(adapters, session));
        store.setState({ isNewSignIn: true, isUnlocked: true });
        await openSession(session);
        void syncSession();
      }),
    acceptDisclaimer: async () => {
      const { api, token, patientData } = store.getState();
      const profile = await api.acceptDisclaimer();
      await runTransition(async () => {
        if (token === null || token !== store.getState().token) return;
        await ignoreError(writeStoredSession(adapters, { token, profile }));
        patientData?.actions.updateCachedProfile(() => profile);
        store.setState({ status: 'signed_in' });
        void syncSession();
      });
    },
    completeOnboarding: () => store.setState({ isNewSignIn: false }),
    setUnlocked: (isUnlocked) => store.setState({ isUnlocked }),
    signOut: () =>
      runTransition(async () => {
        const { token } = store.getState();
        if (token !== null) await ignoreError(revoker.addToken(token));
        await closeSession(null);
        void syncSession();
      }),
    endSession: (reason) => endSession(store.getState().token, reason),
  };

  return {
    store,
    actions,
    syncSession,
    start: () =>
      runTransition(async () => {
        await restoreSession();
        void syncSession();
      }),
    stop: () => runTransition(() => store.getState().patientData?.close([])),
  };
}
