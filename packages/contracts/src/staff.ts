import * as z from 'zod';

import { emailSchema, idSchema, nameSchema } from './primitives';

export const staffRoleSchema = z.enum(['provider', 'coach', 'admin']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffInputSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: staffRoleSchema,
});
export type StaffInput = z.infer<typeof staffInputSchema>;

export const staffUpdateSchema = staffInputSchema.pick({ name: true, role: true }).partial();
export type StaffUpdate = z.infer<typeof staffUpdateSchema>;

export const staffSchema = staffInputSchema.extend({ id: idSchema, active: z.boolean() });
export type Staff = z.infer<typeof staffSchema>;
