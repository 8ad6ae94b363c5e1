import type { CalendarDate, JournalEntry, LogEntry } from '@sorrel/contracts';
import { sortLogEntries } from '@sorrel/domain';
import { useMemo } from 'react';

import { mergeJournalEntries, mergeLogEntries } from '../sync/merge-records';
import type { QueuedWrite, RecordWrite, Rejection } from '../sync/queued-write';
import { usePatientState } from './use-patient-data';

type RecordSyncState = 'synced' | 'pending' | 'rejected';

type RejectedWrite<Kind extends RecordWrite['kind']> = QueuedWrite & {
  kind: Kind;
  rejection: Rejection;
};

function useMergedLogEntries(): readonly LogEntry[] {
  const confirmedEntries = usePatientState((state) => state.cache.logEntries);
  const writes = usePatientState((state) => state.writes);
  return useMemo(() => mergeLogEntries(confirmedEntries, writes), [confirmedEntries, writes]);
}

/** The confirmed and pending entries of `date`, or of all cached days. Newest first. */
export function useLogEntries(date?: CalendarDate): LogEntry[] {
  const entries = useMergedLogEntries();
  return useMemo(
    () =>
      sortLogEntries(
        entries.filter((entry) => !entry.deletedAt && (!date || entry.localDate === date)),
      ),
    [entries, date],
  );
}

export function useLogEntry(entryId: string): LogEntry | undefined {
  return useMergedLogEntries().find((entry) => entry.id === entryId && !entry.deletedAt);
}

/** The confirmed and pending entries. Newest first. */
export function useJournalEntries(): JournalEntry[] {
  const confirmedEntries = usePatientState((state) => state.cache.journalEntries);
  const writes = usePatientState((state) => state.writes);
  return useMemo(
    () =>
      mergeJournalEntries(confirmedEntries, writes)
        .filter((entry) => !entry.deletedAt)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [confirmedEntries, writes],
  );
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  return usePatientState(({ writes }) => {
    const write = writes.find(({ record }) => record.id === recordId);
    if (!write) return 'synced';
    return write.rejection ? 'rejected' : 'pending';
  });
}

/** The "Not saved" writes. The other hooks return these records' last confirmed versions. */
export function useRejectedWrites<Kind extends RecordWrite['kind']>(
  kind: Kind,
): RejectedWrite<Kind>[] {
  const writes = usePatientState((state) => state.writes);
  return useMemo(
    () =>
      writes.filter(
        (write): write is RejectedWrite<Kind> => write.kind === kind && write.rejection !== null,
      ),
    [writes, kind],
  );
}

/** The number of unsent records that corrupt storage has destroyed. */
export function useUnreadableWriteCount(): number {
  return usePatientState((state) => state.unreadableRecordIds.length);
}
