import * as z from 'zod';

const errorReasonSchema = z.enum([
  'validation_failed',
  'sign_in_failed',
  'session_expired',
  'not_patient',
  'forbidden',
  'disclaimer_required',
  'consent_required',
  'not_found',
  'revision_conflict',
  'email_in_use',
  'last_admin',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'unavailable',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

/** Maps a dotted field path to a zod issue code (`too_small`) or a custom code (`clock_ahead`). */
const fieldErrorsSchema = z.record(z.string(), z.string());
export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

export const errorResponseSchema = z.object({
  reason: errorReasonSchema,
  message: z.string(),
  fieldErrors: fieldErrorsSchema.optional(),
  requestId: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface CustomIssue {
  message: string;
  path: string[];
  params: { code: string };
}

/** Options for `refine`, with a `code` that clients map to the user's words. */
export function createCustomIssue(code: string, message: string, path: string[] = []): CustomIssue {
  return { message, path, params: { code } };
}

/** Keeps the first issue of each field. */
export function getFieldErrors(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of issues) {
    const customCode: unknown = issue.code === 'custom' ? issue.params?.code : undefined;
    fieldErrors[issue.path.join('.')] ??= typeof customCode === 'string' ? customCode : issue.code;
  }
  return fieldErrors;
}
