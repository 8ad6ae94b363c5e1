import pLimit from 'p-limit';

import { ignoreError } from './ignore-error';
import type { PatientStorage } from './patient-storage';
import type { PatientStore } from './patient-store';
import type { QueuedWrite, RecordWrite, Rejection } from './queued-write';

export interface WriteQueue {
  /**
   * Replaces the record's earlier write. `createWrite` runs after all earlier calls have finished.
   * Rejects, and changes nothing, when the write cannot be persisted.
   */
  enqueueWrite: (createWrite: () => RecordWrite) => Promise<void>;
  discardWrite: (recordId: string) => Promise<void>;
  discardUnreadableWrites: () => Promise<void>;
  completeWrite: (write: QueuedWrite, options: { isCached: boolean }) => Promise<void>;
  rejectWrite: (write: QueuedWrite, rejection: Rejection) => Promise<void>;
}

export function createWriteQueue(store: PatientStore, storage: PatientStorage): WriteQueue {
  const runExclusive = pLimit(1);

  function getOtherWrites(recordId: string): QueuedWrite[] {
    return store.getState().writes.filter((write) => write.record.id !== recordId);
  }

  /** True when the record was edited or discarded while `write` was being sent. */
  function isSuperseded(write: QueuedWrite): boolean {
    return !store.getState().writes.includes(write);
  }

  async function restoreRow(recordId: string): Promise<void> {
    const write = store.getState().writes.find(({ record }) => record.id === recordId);
    if (write) await storage.writeRow('queue', recordId, write);
    else await storage.removeRows('queue', [recordId]);
  }

  async function persistWrite(write: QueuedWrite): Promise<void> {
    try {
      await storage.writeRow('queue', write.record.id, write);
    } catch (error) {
      // On iOS, AsyncStorage keeps a failed value in memory and persists it with the next write.
      await ignoreError(restoreRow(write.record.id));
      throw error;
    }
  }

  return {
    enqueueWrite: (createWrite) =>
      runExclusive(async () => {
        const sequence = (store.getState().writes.at(-1)?.sequence ?? 0) + 1;
        const write = { ...createWrite(), sequence, rejection: null };
        await persistWrite(write);
        store.setState(({ unreadableRecordIds }) => ({
          writes: [...getOtherWrites(write.record.id), write],
          unreadableRecordIds: unreadableRecordIds.filter((id) => id !== write.record.id),
        }));
      }),

    discardWrite: (recordId) =>
      runExclusive(async () => {
        await storage.removeRows('queue', [recordId]);
        store.setState({ writes: getOtherWrites(recordId) });
      }),

    discardUnreadableWrites: () =>
      runExclusive(async () => {
        await storage.removeRows('queue', store.getState().unreadableRecordIds);
        store.setState({ unreadableRecordIds: [] });
      }),

    // Below, a row that stays pending in storage is sent again on the next launch, which is safe.
    completeWrite: (write, { isCached }) =>
      runExclusive(async () => {
        if (isSuperseded(write)) return;
        // Unless the cache was persisted, this row is the record's only copy on the device.
        if (isCached) await ignoreError(storage.removeRows('queue', [write.record.id]));
        store.setState({ writes: getOtherWrites(write.record.id) });
      }),

    rejectWrite: (write, rejection) =>
      runExclusive(async () => {
        if (isSuperseded(write)) return;
        const rejectedWrite = { ...write, rejection };
        await ignoreError(storage.writeRow('queue', write.record.id, rejectedWrite));
        store.setState(({ writes }) => ({
          writes: writes.map((candidate) => (candidate === write ? rejectedWrite : candidate)),
        }));
      }),
  };
}
