import { ApiError } from '@sorrel/client';

import { applyJournalEntries, applyLogEntries } from './apply-changes';
import { isPendingWrite, type QueuedWrite } from './queued-write';
import type { SyncContext } from './sync-context';

/** Caches the server's version, which differs from the write when a later edit won. */
async function putRecord(
  { api, cacheWriter }: SyncContext,
  write: QueuedWrite,
): Promise<{ isCached: boolean }> {
  if (write.kind === 'log') {
    const { id, externalId, ...body } = write.record;
    const entries = [await api.putLogEntry(id, body)];
    return { isCached: await cacheWriter.updateCache((cache) => applyLogEntries(cache, entries)) };
  }
  const { id, comments, ...body } = write.record;
  const entries = [await api.putJournalEntry(id, body)];
  return {
    isCached: await cacheWriter.updateCache((cache) => applyJournalEntries(cache, entries)),
  };
}

/** Sends pending writes one at a time, oldest first. Rejects with the first retryable error. */
export async function sendWrites(context: SyncContext): Promise<void> {
  const { store, queue, signal } = context;
  while (!signal.aborted) {
    const write = store.getState().writes.find(isPendingWrite);
    if (!write) return;
    try {
      await queue.completeWrite(write, await putRecord(context, write));
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient || error.isSessionError) throw error;
      await queue.rejectWrite(write, { reason: error.reason, fieldErrors: error.fieldErrors });
    }
  }
}
