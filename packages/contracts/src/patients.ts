import * as z from 'zod';

import { LIMITS } from './limits';
import { entryTimeSchema } from './log-entries';
import {
  allergensSchema,
  calendarDateSchema,
  createPageSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';
import { patientBaseSchema, patientStatusSchema } from './profile';
import { staffSchema } from './staff';

export const patientInputSchema = z.object({ name: nameSchema, email: emailSchema });
export type PatientInput = z.infer<typeof patientInputSchema>;

export const patientUpdateSchema = patientInputSchema
  .extend({ allergens: allergensSchema })
  .partial();
export type PatientUpdate = z.infer<typeof patientUpdateSchema>;

export const careTeamInputSchema = z.object({ staffIds: z.array(idSchema).max(100) });
export type CareTeamInput = z.infer<typeof careTeamInputSchema>;

const invitationSchema = z.object({
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  deliveryStatus: z.enum(['sent', 'failed']),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const patientSchema = patientBaseSchema.extend({
  /** The date in the patient's time zone. */
  currentDate: calendarDateSchema,
  allergens: z.array(z.string()),
  /** Active staff who are assigned to the patient. */
  careTeam: z.array(staffSchema.pick({ id: true, name: true, role: true })),
  /** The latest invitation, while the status is `invited`. */
  invitation: invitationSchema.nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

const patientFlagSchema = z.enum([
  'invitation_failed',
  'invitation_expired',
  'no_logs',
  'no_plan',
  'plan_ending',
  'unpublished_draft',
  'unassigned',
]);
export type PatientFlag = z.infer<typeof patientFlagSchema>;

const patientSummarySchema = patientSchema
  .pick({
    id: true,
    name: true,
    email: true,
    status: true,
    currentDate: true,
    invitation: true,
    unreadMessageCount: true,
  })
  .extend({
    planVersion: z.int().nullable(),
    planEndDate: calendarDateSchema.nullable(),
    /** The latest entry that is neither imported nor deleted. */
    lastLog: entryTimeSchema.nullable(),
    flags: z.array(patientFlagSchema),
  });
export type PatientSummary = z.infer<typeof patientSummarySchema>;

export const patientListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(LIMITS.nameLength).optional(),
  filter: z.enum(['all', 'flagged', 'unread']).default('all'),
  status: patientStatusSchema.optional(),
  staffId: idSchema.optional(),
  sort: z.enum(['name', 'status', 'plan', 'lastLog', 'unread', 'flags']).default('name'),
  direction: z.enum(['asc', 'desc']).default('asc'),
});
export type PatientListQuery = z.infer<typeof patientListQuerySchema>;

export const patientPageSchema = createPageSchema(patientSummarySchema).extend({
  /** Counts of the patients that match `search`, `status` and `staffId`, before `filter`. */
  counts: z.record(z.enum(['all', 'flagged', 'unread', ...patientStatusSchema.options]), z.int()),
});
export type PatientPage = z.infer<typeof patientPageSchema>;
