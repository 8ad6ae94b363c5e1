import type { HealthType } from '@sorrel/contracts';
import { getHealthSyncRange, readHealthEntries, splitHealthImport } from '@sorrel/domain';

import { findHealthConsent, isSharedFromThisDevice, replaceHealthConsent } from './health-consents';
import type { HealthSyncContext } from './health-sync-context';

/** Reads one type from the health store and sends it. Returns the number of entries read. */
export async function importHealthType(
  context: HealthSyncContext,
  type: HealthType,
): Promise<number> {
  const { api, clock, store, signal, actions, healthStore } = context;
  const timeZone = clock.getTimeZone();
  const previousSyncAt = findHealthConsent(store.getState().cache.profile, type)?.lastSyncAt;
  const range = getHealthSyncRange(previousSyncAt ?? null, clock.getNow(), timeZone);
  const entries = await readHealthEntries(type, { reader: healthStore, range, timeZone });
  // An empty read may be a hidden denial. Without a request, the next sync reads these days again.
  if (entries.length === 0) return 0;

  for (const batch of splitHealthImport(range, entries)) {
    // She may have signed out or turned the type off during the read.
    if (signal.aborted || !isSharedFromThisDevice(store.getState().cache.profile, type)) break;
    const { lastSyncAt } = await api.importHealthEntries({
      ...batch,
      type,
      healthStoreType: healthStore.storeType,
    });
    actions.updateCachedProfile((profile) => {
      const consent = findHealthConsent(profile, type);
      return consent ? replaceHealthConsent(profile, { ...consent, lastSyncAt }) : profile;
    });
  }
  return entries.length;
}
