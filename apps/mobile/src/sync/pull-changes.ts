import type { CalendarDate, Profile } from '@sorrel/contracts';
import { countDaysBetween, getDateInTimeZone, getHistoryStart } from '@sorrel/domain';

import { applyChanges } from './apply-changes';
import { createEmptyCache, type Cache } from './cache';
import type { SyncContext } from './sync-context';

/** Returns undefined when the pull must start from the beginning. */
function getCursor(cache: Cache, historyStart: CalendarDate): string | undefined {
  if (cache.cursor === null || cache.historyStart === null) return undefined;
  // A clock that was set ahead pruned days that are needed again. Travel shifts at most one day.
  const hasMissingHistory = countDaysBetween(historyStart, cache.historyStart) > 1;
  return hasMissingHistory ? undefined : cache.cursor;
}

/** A field that changed on the device during a request may be newer than the response's. */
function getChangedFields(previousProfile: Profile, profile: Profile): Partial<Profile> {
  const previousValues = new Map(Object.entries(previousProfile));
  return Object.fromEntries(
    Object.entries(profile).filter(([field, value]) => value !== previousValues.get(field)),
  );
}

/** Applies the change feed page by page, until the cache is current. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, clock, store, cacheWriter, signal } = context;
  const historyStart = getHistoryStart(getDateInTimeZone(clock.getNow(), clock.getTimeZone()));

  while (!signal.aborted) {
    const cacheAtRequest = store.getState().cache;
    const cursor = getCursor(cacheAtRequest, historyStart);
    const response = await api.getChanges({ cursor });

    const profile = {
      ...response.profile,
      ...getChangedFields(cacheAtRequest.profile, store.getState().cache.profile),
    };
    const changes = { ...response, profile };

    if (cursor === undefined || changes.isReset) {
      await cacheWriter.replaceCache(
        applyChanges(createEmptyCache(profile), changes, historyStart),
      );
    } else {
      await cacheWriter.updateCache((cache) => applyChanges(cache, changes, historyStart));
    }
    if (!changes.hasMore) return;
  }
}
