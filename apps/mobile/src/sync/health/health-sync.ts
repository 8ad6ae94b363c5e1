import { healthTypeSchema, type HealthType } from '@sorrel/contracts';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HealthAvailability } from '../../device/health-store/health-store';
import { ignoreError } from '../ignore-error';
import { isSharedFromThisDevice, replaceHealthConsent } from './health-consents';
import type { HealthSyncContext } from './health-sync-context';
import { importHealthType } from './import-health-type';

export type HealthSyncResult = 'imported' | 'no_data' | 'denied' | 'failed';

export interface HealthSyncState {
  /** Assumed to be `available` until the first sync has checked it. */
  availability: HealthAvailability;
  /** The latest result of each type since launch. */
  results: Partial<Record<HealthType, HealthSyncResult>>;
}

export interface HealthSync {
  store: StoreApi<HealthSyncState>;
  /** Imports every type that this device shares, then pulls. Never rejects. */
  syncHealthData: () => Promise<void>;
  /** Asks for permission, records consent and starts a sync. Returns the types not permitted. */
  startSharing: (types: readonly HealthType[]) => Promise<HealthType[]>;
  stopSharing: (type: HealthType) => Promise<void>;
}

export function createHealthSync(context: HealthSyncContext): HealthSync {
  const { api, actions, healthStore, signal } = context;
  const store = createStore<HealthSyncState>(() => ({ availability: 'available', results: {} }));
  const runExclusive = pLimit(1);
  let queuedSync: Promise<void> | undefined;

  function setResult(type: HealthType, result: HealthSyncResult | undefined): void {
    store.setState(({ results }) => ({ results: { ...results, [type]: result } }));
  }

  async function connectHealthStore(): Promise<boolean> {
    const availability = await healthStore.connectStore();
    store.setState({ availability });
    return availability === 'available';
  }

  async function putConsent(type: HealthType, granted: boolean): Promise<void> {
    const consent = await api.putHealthConsent(type, { granted });
    actions.updateCachedProfile((profile) => replaceHealthConsent(profile, consent));
  }

  async function syncType(type: HealthType): Promise<HealthSyncResult> {
    try {
      if ((await healthStore.getPermittedTypes()).includes(type)) {
        return (await importHealthType(context, type)) > 0 ? 'imported' : 'no_data';
      }
      // Permission was revoked in the system's settings, so her manual entries must count again.
      await putConsent(type, false);
      return 'denied';
    } catch {
      return 'failed';
    }
  }

  async function syncSharedTypes(): Promise<void> {
    if (!(await connectHealthStore())) return;
    let hasImported = false;
    for (const type of healthTypeSchema.options) {
      if (signal.aborted) return;
      if (!isSharedFromThisDevice(context.store.getState().cache.profile, type)) continue;
      const result = await syncType(type);
      setResult(type, result);
      hasImported ||= result === 'imported';
    }
    if (hasImported) await actions.syncChanges();
  }

  // Syncs run one at a time, and requests made before one starts share it.
  function syncHealthData(): Promise<void> {
    queuedSync ??= runExclusive(() => {
      queuedSync = undefined;
      return ignoreError(syncSharedTypes());
    });
    return queuedSync;
  }

  async function startSharing(types: readonly HealthType[]): Promise<HealthType[]> {
    if (types.length === 0 || !(await connectHealthStore())) return [...types];
    await healthStore.requestPermissions(types);
    const permittedTypes = await healthStore.getPermittedTypes();
    for (const type of types) {
      const isPermitted = permittedTypes.includes(type);
      setResult(type, isPermitted ? undefined : 'denied');
      if (isPermitted) await putConsent(type, true);
    }
    void syncHealthData();
    return types.filter((type) => !permittedTypes.includes(type));
  }

  return { store, syncHealthData, startSharing, stopSharing: (type) => putConsent(type, false) };
}
