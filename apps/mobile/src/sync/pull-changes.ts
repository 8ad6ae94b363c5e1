import type { CalendarDate } from '@sorrel/contracts';
import { countDaysBetween, getDateInTimeZone, getHistoryStart } from '@sorrel/domain';

import { applyChanges } from './apply-changes';
import { createEmptyCache, type Cache } from './cache';
import type { SyncContext } from './sync-context';

/** Returns undefined when the pull must start from the beginning. */
function getCursor(cache: Cache, historyStart: CalendarDate): string | undefined {
  if (cache.cursor === null || cache.historyStart === null) return undefined;
  // A clock that was set ahead pruned days that are needed again. Travel explains only one day.
  const hasMissingHistory = countDaysBetween(historyStart, cache.historyStart) > 1;
  return hasMissingHistory ? undefined : cache.cursor;
}

/** Applies the change feed page by page, until the cache is current. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, clock, store, cacheWriter, signal } = context;
  const historyStart = getHistoryStart(getDateInTimeZone(clock.getNow(), clock.getTimeZone()));

  while (!signal.aborted) {
    const cacheAtRequest = store.getState().cache;
    const cursor = getCursor(cacheAtRequest, historyStart);
    const response = await api.getChanges({ cursor });

    // A profile that she changed during the request may be newer than the response's.
    const { profile } = store.getState().cache;
    const changes = profile === cacheAtRequest.profile ? response : { ...response, profile };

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
