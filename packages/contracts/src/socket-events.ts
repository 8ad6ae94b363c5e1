import * as z from 'zod';

import { createCustomIssue, errorResponseSchema } from './errors';
import { LIMITS } from './limits';
import { conversationSideSchema, messageSchema } from './messages';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const SOCKET_PATH = '/ws';

/** The close code of a socket whose session is rejected or revoked. */
export const SESSION_CLOSE_CODE = 4401;

/** Staff name the patient. A patient has one conversation and may omit the id. */
const conversationTargetSchema = z.object({ patientId: idSchema.optional() });

const messageInputSchema = conversationTargetSchema
  .extend({
    id: idSchema,
    text: createTextSchema(LIMITS.messageLength).default(''),
    photoId: idSchema.nullish(),
  })
  .refine(
    ({ text, photoId }) => text !== '' || photoId != null,
    createCustomIssue('too_small', 'must not be empty without photoId', ['text']),
  );
export type MessageInput = z.infer<typeof messageInputSchema>;

export const clientFrameSchema = z.discriminatedUnion('event', [
  z.object({
    event: z.literal('session.authenticate'),
    data: z.object({ token: z.string().optional() }).default({}),
  }),
  z.object({ event: z.literal('message.send'), data: messageInputSchema }),
  z.object({ event: z.literal('typing'), data: conversationTargetSchema.default({}) }),
  z.object({
    event: z.literal('read'),
    data: conversationTargetSchema.extend({ messageId: idSchema }),
  }),
  z.object({ event: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/**
 * A patient's state after her socket was subscribed; empty for staff. A device that holds the same
 * values has missed no event and needs no pull.
 */
const patientSyncStateSchema = z
  .object({ cursor: z.string(), unreadMessageCount: z.int() })
  .partial();
export type PatientSyncState = z.infer<typeof patientSyncStateSchema>;

const senderSchema = messageSchema.pick({ senderId: true, senderName: true, senderRole: true });
export type Sender = z.infer<typeof senderSchema>;

/** `readerSide` has read each message of the other side, up to and including `sequence`. */
const readReceiptSchema = z.object({
  patientId: idSchema,
  messageId: idSchema,
  sequence: z.int(),
  readerSide: conversationSideSchema,
  readAt: timestampSchema,
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

/** `messageId` is the id of the rejected `message.send`. */
const socketErrorSchema = errorResponseSchema.extend({ messageId: idSchema.optional() });

export const serverFrameSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('session.ready'), data: patientSyncStateSchema }),
  z.object({ event: z.literal('message.new'), data: messageSchema }),
  z.object({ event: z.literal('typing'), data: senderSchema.extend({ patientId: idSchema }) }),
  z.object({ event: z.literal('read'), data: readReceiptSchema }),
  z.object({ event: z.literal('changes.available'), data: z.object({ patientId: idSchema }) }),
  z.object({ event: z.literal('pong'), data: z.object({}) }),
  z.object({ event: z.literal('error'), data: socketErrorSchema }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
