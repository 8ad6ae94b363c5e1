import { idSchema, photoSchema } from '@sorrel/contracts';
import * as z from 'zod';

const messageContentSchema = z.object({ text: z.string(), photo: photoSchema.nullable() });
export type MessageContent = z.infer<typeof messageContentSchema>;

const messageDraftSchema = messageContentSchema.extend({
  /** True when Send was pressed without a connection and the draft has not changed since. */
  isSendRequested: z.boolean(),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const EMPTY_DRAFT: MessageDraft = { text: '', photo: null, isSendRequested: false };

/** A message that left the input and that the server has not acknowledged. */
const outgoingMessageSchema = messageContentSchema.extend({
  id: idSchema,
  status: z.enum(['sending', 'failed']),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** The part of a thread that exists only on the device. */
export const unsentMessagesSchema = z.object({
  draft: messageDraftSchema,
  outgoingMessages: z.array(outgoingMessageSchema),
});
export type UnsentMessages = z.infer<typeof unsentMessagesSchema>;
