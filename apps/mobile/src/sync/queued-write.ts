import { journalEntrySchema, logEntrySchema } from '@sorrel/contracts';
import * as z from 'zod';

import { ignoreError } from './ignore-error';
import type { PatientStorage } from './patient-storage';

const recordWriteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('log'), record: logEntrySchema }),
  z.object({ kind: z.literal('journal'), record: journalEntrySchema }),
]);
export type RecordWrite = z.infer<typeof recordWriteSchema>;

/** The `reason` and `fieldErrors` of the server's 4xx response. */
const rejectionSchema = z.object({
  reason: z.string(),
  fieldErrors: z.record(z.string(), z.string()),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const queuedWriteSchema = recordWriteSchema.and(
  z.object({
    sequence: z.int(),
    /** Null while the write is pending. A rejected write is shown as "Not saved" and not sent. */
    rejection: rejectionSchema.nullable(),
  }),
);
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export function isPendingWrite(write: QueuedWrite): boolean {
  return write.rejection === null;
}

export interface QueueState {
  /** Pending and rejected writes, oldest first, at most one per record. */
  writes: readonly QueuedWrite[];
  /** Records whose queue row is corrupt. Each launch reads it again, until she discards it. */
  unreadableRecordIds: readonly string[];
}

/** Each write has its own row, so an unreadable one does not affect the others. */
export async function readQueue(storage: PatientStorage): Promise<QueueState> {
  const writes: QueuedWrite[] = [];
  const unreadableRecordIds: string[] = [];
  for (const recordId of (await ignoreError(storage.listNames('queue'))) ?? []) {
    const write = await ignoreError(storage.readRow('queue', recordId, queuedWriteSchema));
    if (write) writes.push(write);
    else unreadableRecordIds.push(recordId);
  }
  writes.sort((first, second) => first.sequence - second.sequence);
  return { writes, unreadableRecordIds };
}
