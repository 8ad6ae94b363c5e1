import type { LogEntry } from '@sorrel/contracts';

// updatedAt and id break ties, so that every device and the server agree on the latest entry.
const SORT_FIELDS = ['at', 'updatedAt', 'id'] as const;

function compareNewestFirst(first: LogEntry, second: LogEntry): number {
  const field = SORT_FIELDS.find((name) => first[name] !== second[name]);
  if (!field) return 0;
  return first[field] > second[field] ? -1 : 1;
}

/** Returns a copy, newest first. */
export function sortLogEntries<Entry extends LogEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(compareNewestFirst);
}
