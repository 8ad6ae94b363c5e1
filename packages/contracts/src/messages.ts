import * as z from 'zod';

import { idSchema, timestampSchema } from './primitives';
import { staffRoleSchema } from './staff';

const senderRoleSchema = z.enum(['patient', ...staffRoleSchema.options]);
export type SenderRole = z.infer<typeof senderRoleSchema>;

export const messageSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  /** The position in the patient's conversation, from 1 and without gaps. */
  sequence: z.int(),
  senderId: idSchema,
  senderName: z.string(),
  senderRole: senderRoleSchema,
  text: z.string(),
  /** A path from the server's origin, with the caller's route prefix. */
  imageUrl: z.string().nullable(),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/**
 * Without an id the page holds the latest messages. A page is oldest first, and its `nextCursor`
 * is the id that continues in the same direction.
 */
export const messageQuerySchema = z.object({
  afterId: idSchema.optional(),
  beforeId: idSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const photoSchema = z.object({ id: idSchema, imageUrl: z.string() });
export type Photo = z.infer<typeof photoSchema>;

/** A conversation has two sides. All staff share one side, and with it one read state. */
export const conversationSideSchema = z.enum(['patient', 'staff']);
export type ConversationSide = z.infer<typeof conversationSideSchema>;

export function getSenderSide({ senderRole }: { senderRole: SenderRole }): ConversationSide {
  return senderRole === 'patient' ? 'patient' : 'staff';
}
