import { ApiError, type ApiErrorReason } from '@sorrel/client';
import type { Profile, ProfileUpdate } from '@sorrel/contracts';
import pLimit from 'p-limit';

import { ignoreError } from './ignore-error';
import { pullChanges } from './pull-changes';
import { createRecordActions, type RecordActions } from './record-actions';
import { createRetryingTask } from './retrying-task';
import { sendWrites } from './send-writes';
import type { SyncContext } from './sync-context';

export interface PatientActions extends RecordActions {
  /** Sends the queue, then pulls. Never rejects: a failure is stored and retried with backoff. */
  syncChanges: () => Promise<void>;
  /** Waits for a running sync, then pulls unless the cache has reached the server's `cursor`. */
  pullToCursor: (cursor: string) => Promise<void>;
  /** Sends the device's time zone when the profile has another. Never rejects. */
  reportTimeZone: () => Promise<void>;
  /** Needs the network, and rejects with an `ApiError`. */
  updateProfile: (update: ProfileUpdate) => Promise<void>;
  /** Caches a profile change that another request has confirmed. */
  updateCachedProfile: (update: (profile: Profile) => Profile) => void;
  markPlanSeen: () => void;
}

function getErrorReason(error: unknown): ApiErrorReason | null {
  if (error === null) return null;
  return error instanceof ApiError ? error.reason : 'internal_error';
}

export function createPatientActions(context: SyncContext): PatientActions {
  const { api, clock, store, cacheWriter, signal } = context;

  // Sends and pulls never overlap, so responses are applied in the server's order. They retry
  // separately, so a write that keeps failing does not block a new plan.
  const runExclusive = pLimit(1);
  const requestSend = createRetryingTask({
    operation: () => sendWrites(context),
    onSettled: (error) => store.setState({ sendErrorReason: getErrorReason(error) }),
    runExclusive,
    signal,
  });
  const requestPull = createRetryingTask({
    operation: () => pullChanges(context),
    onSettled: (error) => store.setState({ pullErrorReason: getErrorReason(error) }),
    runExclusive,
    signal,
  });

  function updateCachedProfile(update: (profile: Profile) => Profile): void {
    void cacheWriter.updateCache((cache) => ({ ...cache, profile: update(cache.profile) }));
  }

  async function updateProfile(update: ProfileUpdate): Promise<void> {
    const profile = await api.updateProfile(update);
    updateCachedProfile(() => profile);
  }

  return {
    ...createRecordActions(context, () => void requestSend()),
    syncChanges: async () => {
      await Promise.all([requestSend(), requestPull()]);
    },
    pullToCursor: async (cursor) => {
      const isCurrent = await runExclusive(() => store.getState().cache.cursor === cursor);
      if (!isCurrent) await requestPull();
    },
    reportTimeZone: async () => {
      const timeZone = clock.getTimeZone();
      if (signal.aborted || timeZone === store.getState().cache.profile.timeZone) return;
      await ignoreError(updateProfile({ timeZone }));
    },
    updateProfile,
    updateCachedProfile,
    markPlanSeen: () => {
      const { plan } = store.getState().cache;
      if (!plan || plan.isSeen) return;
      void cacheWriter.updateCache((cache) => ({ ...cache, plan: { ...plan, isSeen: true } }));
    },
  };
}
