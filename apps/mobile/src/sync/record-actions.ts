import {
  journalEntrySchema,
  logEntrySchema,
  type JournalEntry,
  type LogEntry,
  type Timestamp,
} from '@sorrel/contracts';

import { mergeJournalEntries, mergeLogEntries } from './merge-records';
import type { RecordWrite } from './queued-write';
import type { SyncContext } from './sync-context';

type OptionalField = 'updatedAt' | 'deletedAt' | 'note' | 'planItemId' | 'externalId' | 'comments';

// The conditional type distributes over the union of log types.
type Draft<Entry> = Entry extends unknown ? Omit<Entry, OptionalField> & Partial<Entry> : never;
type LogEntryDraft = Draft<LogEntry>;
type JournalEntryDraft = Draft<JournalEntry>;

/**
 * Each action resolves once the write is persisted on the device, and does not wait for the
 * server. It rejects when the record is invalid or the storage is full.
 */
export interface RecordActions {
  saveLogEntry: (entry: LogEntryDraft) => Promise<void>;
  deleteLogEntry: (entryId: string) => Promise<void>;
  saveJournalEntry: (entry: JournalEntryDraft) => Promise<void>;
  deleteJournalEntry: (entryId: string) => Promise<void>;
  /** Queues a rejected write again, with a new `updatedAt`. */
  retryWrite: (recordId: string) => Promise<void>;
  /** Removes a rejected write. The last confirmed version remains. */
  discardWrite: (recordId: string) => Promise<void>;
  /** Removes the corrupt queue rows, once she knows that their records were not sent. */
  discardUnreadableWrites: () => Promise<void>;
}

type RecordKind = RecordWrite['kind'];
type RecordDraft = LogEntryDraft | JournalEntryDraft;

function parseJournalEntry(record: RecordDraft): JournalEntry {
  const entry = journalEntrySchema.parse({ ...record, comments: [] });
  // The server rejects a `createdAt` from a clock that was ahead, and she cannot edit that field.
  return entry.createdAt > entry.updatedAt ? { ...entry, createdAt: entry.updatedAt } : entry;
}

export function createRecordActions(
  { store, queue, clock }: SyncContext,
  onEnqueue: () => void,
): RecordActions {
  function findRecord(kind: RecordKind, recordId: string): LogEntry | JournalEntry | undefined {
    const { cache, writes } = store.getState();
    const records =
      kind === 'log'
        ? mergeLogEntries(cache.logEntries, writes)
        : mergeJournalEntries(cache.journalEntries, writes);
    return records.find((record) => record.id === recordId);
  }

  /** Later than the edited version, which another device with a faster clock may have stamped. */
  function getUpdatedAt(kind: RecordKind, recordId: string): Timestamp {
    const editedRecord = findRecord(kind, recordId);
    const earliestMs = editedRecord ? Date.parse(editedRecord.updatedAt) + 1 : 0;
    return new Date(Math.max(clock.getNow().getTime(), earliestMs)).toISOString();
  }

  async function saveRecord(kind: RecordKind, draft: RecordDraft): Promise<void> {
    await queue.enqueueWrite(() => {
      const record = { ...draft, updatedAt: getUpdatedAt(kind, draft.id) };
      return kind === 'log'
        ? { kind, record: logEntrySchema.parse(record) }
        : { kind, record: parseJournalEntry(record) };
    });
    onEnqueue();
  }

  async function deleteRecord(kind: RecordKind, recordId: string): Promise<void> {
    const record = findRecord(kind, recordId);
    // A record that exists only as a rejected write is unknown to the server.
    if (!record) return queue.discardWrite(recordId);
    return saveRecord(kind, { ...record, deletedAt: clock.getNow().toISOString() });
  }

  return {
    saveLogEntry: (entry) => saveRecord('log', entry),
    deleteLogEntry: (entryId) => deleteRecord('log', entryId),
    saveJournalEntry: (entry) => saveRecord('journal', entry),
    deleteJournalEntry: (entryId) => deleteRecord('journal', entryId),
    retryWrite: async (recordId) => {
      const write = store.getState().writes.find(({ record }) => record.id === recordId);
      if (write) await saveRecord(write.kind, write.record);
    },
    discardWrite: queue.discardWrite,
    discardUnreadableWrites: queue.discardUnreadableWrites,
  };
}
