import * as z from 'zod';

import { healthConsentSchema } from './health';
import { VALUE_RANGES } from './limits';
import {
  calendarDateSchema,
  createDecimalSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  timeZoneSchema,
} from './primitives';

export const patientStatusSchema = z.enum(['invited', 'active', 'inactive']);
export type PatientStatus = z.infer<typeof patientStatusSchema>;

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const notificationTypeSchema = z.enum(['plan', 'message', 'comment']);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The only texts that a push carries. The app selects the screen to open from the text. */
export const NOTIFICATION_TEXTS: Record<NotificationType, string> = {
  plan: 'Your plan was updated',
  message: 'New message from your care team',
  comment: 'New comment from your care team',
};

/** The Android channel that the app creates and the server names in each push. */
export const NOTIFICATION_CHANNEL_ID = 'care-team';

const notificationSettingsSchema = z.record(notificationTypeSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** The fields that both the patient and her care team read. */
export const patientBaseSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  birthDate: calendarDateSchema.nullable(),
  heightCm: z.number().nullable(),
  unitSystem: unitSystemSchema,
  status: patientStatusSchema,
  timeZone: z.string(),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  /** Messages that the caller's side has not read. */
  unreadMessageCount: z.int(),
});
export type PatientBase = z.infer<typeof patientBaseSchema>;

export const profileSchema = patientBaseSchema.extend({
  clinicName: z.string(),
  /** One consent per health type. */
  healthConsents: z.array(healthConsentSchema),
  notificationSettings: notificationSettingsSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z
  .object({
    name: nameSchema,
    birthDate: calendarDateSchema.nullable(),
    heightCm: createDecimalSchema(VALUE_RANGES.heightCm).nullable(),
    unitSystem: unitSystemSchema,
    timeZone: timeZoneSchema,
    notificationSettings: notificationSettingsSchema,
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const deviceTokenInputSchema = z.object({
  token: createTextSchema(512).min(1),
  platform: z.enum(['ios', 'android']),
});
export type DeviceTokenInput = z.infer<typeof deviceTokenInputSchema>;
export type DevicePlatform = DeviceTokenInput['platform'];
