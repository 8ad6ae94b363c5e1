import type { CalendarDate, Changes, JournalEntry, LogEntry } from '@sorrel/contracts';
import { getLaterDate } from '@sorrel/domain';

import { applyPlanUpdate } from './apply-plan-update';
import type { Cache } from './cache';
import { replaceRecords } from './replace-records';

/** Returns `records` itself when none is removed, so that its subscribers do not render. */
function filterRecords<Item>(
  records: readonly Item[],
  predicate: (record: Item) => boolean,
): readonly Item[] {
  return records.every(predicate) ? records : records.filter(predicate);
}

export function applyLogEntries(cache: Cache, entries: readonly LogEntry[]): Cache {
  return { ...cache, logEntries: replaceRecords(cache.logEntries, entries) };
}

export function applyJournalEntries(cache: Cache, entries: readonly JournalEntry[]): Cache {
  const allEntries = replaceRecords(cache.journalEntries, entries);
  return { ...cache, journalEntries: filterRecords(allEntries, (entry) => !entry.deletedAt) };
}

function pruneCache(cache: Cache, historyStart: CalendarDate): Cache {
  return {
    ...cache,
    historyStart: getLaterDate(historyStart, cache.historyStart ?? historyStart),
    logEntries: filterRecords(cache.logEntries, (entry) => entry.localDate >= historyStart),
    planItems: filterRecords(cache.planItems, (item) => item.date >= historyStart),
    planChanges: filterRecords(cache.planChanges, ({ item }) => item.date >= historyStart),
  };
}

/** Applies one page of the change feed and prunes dated records before `historyStart`. */
export function applyChanges(cache: Cache, changes: Changes, historyStart: CalendarDate): Cache {
  let nextCache: Cache = { ...cache, cursor: changes.cursor, profile: changes.profile };
  if (changes.plan) nextCache = applyPlanUpdate(nextCache, changes.plan);
  nextCache = applyLogEntries(nextCache, changes.logEntries);
  nextCache = applyJournalEntries(nextCache, changes.journalEntries);
  return pruneCache(nextCache, historyStart);
}
