import * as z from 'zod';

import { createTextSchema, emailSchema, idSchema, nameSchema, timestampSchema } from './primitives';
import { profileSchema } from './profile';
import { staffSchema } from './staff';

function normalizeSignInCode(code: string): string {
  // U+2010 to U+2015 are the dashes that keyboards and mail clients substitute for a hyphen.
  return code.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

// The code's length is not validated, so that every wrong code gets the same 401.
export const codeSignInSchema = codeRequestSchema.extend({
  code: createTextSchema(64).overwrite(normalizeSignInCode).min(1),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const patientSessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type PatientSession = z.infer<typeof patientSessionSchema>;

export const staffSessionSchema = z.object({
  staff: staffSchema,
  clinic: z.object({ name: z.string(), timeZone: z.string() }),
});
export type StaffSession = z.infer<typeof staffSessionSchema>;

/** `options` is WebAuthn's JSON form of the creation or request options. */
export const passkeyChallengeSchema = z.object({
  challengeId: idSchema,
  options: z.looseObject({ challenge: z.string() }),
});
export interface PasskeyChallenge {
  challengeId: string;
  options: { challenge: string };
}

/** `credential` is WebAuthn's JSON form of the authenticator's response. */
export const passkeySignInSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({ id: z.base64url().max(1_400) }),
});
export interface PasskeySignIn {
  challengeId: string;
  credential: { id: string };
}

export const passkeyRegistrationSchema = passkeySignInSchema.extend({ name: nameSchema });
export interface PasskeyRegistration extends PasskeySignIn {
  name: string;
}

export const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
