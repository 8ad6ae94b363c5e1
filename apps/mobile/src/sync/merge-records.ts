import type { JournalEntry, LogEntry } from '@sorrel/contracts';

import { isPendingWrite, type QueuedWrite } from './queued-write';
import { replaceRecords } from './replace-records';

// Pending writes override confirmed records; rejected writes do not. Deleted records are included.

export function mergeLogEntries(
  confirmedEntries: readonly LogEntry[],
  writes: readonly QueuedWrite[],
): readonly LogEntry[] {
  const pendingEntries = writes
    .filter(isPendingWrite)
    .flatMap((write) => (write.kind === 'log' ? write.record : []));
  return replaceRecords(confirmedEntries, pendingEntries);
}

export function mergeJournalEntries(
  confirmedEntries: readonly JournalEntry[],
  writes: readonly QueuedWrite[],
): readonly JournalEntry[] {
  // Comments belong to the server, and can arrive while an edit is pending.
  const commentsByEntryId = new Map(confirmedEntries.map((entry) => [entry.id, entry.comments]));
  const pendingEntries = writes
    .filter(isPendingWrite)
    .flatMap((write) => (write.kind === 'journal' ? write.record : []))
    .map((entry) => ({ ...entry, comments: commentsByEntryId.get(entry.id) ?? [] }));
  return replaceRecords(confirmedEntries, pendingEntries);
}
