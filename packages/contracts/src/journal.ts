import * as z from 'zod';

import { LIMITS, VALUE_RANGES } from './limits';
import {
  createIntegerSchema,
  createTextSchema,
  defaultToNull,
  idSchema,
  nameSchema,
  noteSchema,
  tagSchema,
  timestampSchema,
} from './primitives';

export const journalCommentInputSchema = z.object({
  /** A request that repeats an id returns the stored comment. The default is a new id. */
  id: idSchema.optional(),
  body: noteSchema.min(1),
});
export type JournalCommentInput = z.infer<typeof journalCommentInputSchema>;

export const journalCommentSchema = journalCommentInputSchema.extend({
  id: idSchema,
  entryId: idSchema,
  staffId: idSchema,
  staffName: z.string(),
  createdAt: timestampSchema,
});
export type JournalComment = z.infer<typeof journalCommentSchema>;

export const journalEntryInputSchema = z.object({
  title: nameSchema,
  body: createTextSchema(LIMITS.journalBodyLength),
  mood: createIntegerSchema(VALUE_RANGES.rating),
  tags: z.array(tagSchema).max(LIMITS.tagCount),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: defaultToNull(timestampSchema),
});
export type JournalEntryInput = z.infer<typeof journalEntryInputSchema>;

export const journalEntrySchema = journalEntryInputSchema.extend({
  id: idSchema,
  /** Oldest first. */
  comments: z.array(journalCommentSchema),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
