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

/** Each write has its own row. An unreadable row is skipped, and kept for a later launch. */
export async function readQueuedWrites(storage: PatientStorage): Promise<QueuedWrite[]> {
  const recordIds = await storage.listNames('queue');
  const writes = await Promise.all(
    recordIds.map((recordId) => ignoreError(storage.readRow('queue', recordId, queuedWriteSchema))),
  );
  return writes
    .filter((write) => write !== undefined)
    .sort((first, second) => first.sequence - second.sequence);
}
