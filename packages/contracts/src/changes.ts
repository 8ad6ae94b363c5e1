import * as z from 'zod';

import { journalEntrySchema } from './journal';
import { logEntrySchema } from './log-entries';
import { planUpdateSchema } from './plans';
import { profileSchema } from './profile';

export const changesQuerySchema = z.object({
  /** Omitted or empty on first use. */
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changesSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * True when the request's cursor is ahead of the server, as after a database restore. The
   * response then starts from the beginning, and the device replaces its cache.
   */
  isReset: z.boolean(),
  profile: profileSchema,
  /** Null when no version is newer than the cursor. */
  plan: planUpdateSchema.nullable(),
  logEntries: z.array(logEntrySchema),
  journalEntries: z.array(journalEntrySchema),
});
export type Changes = z.infer<typeof changesSchema>;
