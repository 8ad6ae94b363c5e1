import * as z from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './primitives';

const auditActionSchema = z.enum([
  'patient.list',
  'patient.read',
  'patient.invite',
  'patient.update',
  'patient.assign',
  'patient.deactivate',
  'patient.reactivate',
  'plan.read',
  'plan.save',
  'plan.discard',
  'plan.publish',
  'logs.read',
  'journal.read',
  'journal.comment',
  'messages.read',
  'messages.send',
  'photo.read',
  'photo.upload',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEventSchema = z.object({
  id: z.int(),
  action: auditActionSchema,
  staffId: idSchema,
  staffName: z.string(),
  /** Null for `patient.list`. */
  patientId: idSchema.nullable(),
  patientName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  patientId: idSchema.optional(),
  staffId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
