import { ApiError, type ApiErrorReason } from '@sorrel/client';

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

const REASON_MESSAGES: Partial<Record<ApiErrorReason, string>> = {
  validation_failed: 'Some details aren’t valid. Check them and try again.',
  sign_in_failed: 'That code didn’t work. Check it, or ask for a new one.',
  session_expired: 'Your session ended before this finished. Try again.',
  forbidden: 'You don’t have permission to do this. Ask a clinic admin.',
  not_found: 'This no longer exists, or you don’t have access to it.',
  revision_conflict: 'Someone else changed this while you were editing.',
  email_in_use: 'This email address is already in use.',
  last_admin: 'The clinic needs at least one admin. Make someone else an admin first.',
  payload_too_large: 'This is too large to save.',
  rate_limited: 'Too many attempts. Try again later.',
  unavailable: 'Sorrel is unavailable right now. Try again in a moment.',
  network_error: 'Can’t reach Sorrel. Check your connection and try again.',
  timeout: 'Sorrel took too long to answer. Try again.',
};

const FIELD_CODE_MESSAGES: Record<string, string> = {
  too_small: 'This is missing or too small.',
  too_big: 'This is too long or too large.',
  invalid_format: 'This isn’t in the right format.',
  invalid_range: 'Choose a day from the first day up to a year after it.',
  invalid_character: 'This contains a character that can’t be saved. Try typing it again.',
};

export function describeFieldCode(code: string): string {
  return FIELD_CODE_MESSAGES[code] ?? 'Check this value.';
}

interface ErrorDescription {
  message: string;
  /** Keyed by dotted field path, as `form.setErrors` expects. */
  fieldMessages: Record<string, string>;
}

/** Translates a failure into the words that staff see. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) return { message: DEFAULT_MESSAGE, fieldMessages: {} };

  const message = REASON_MESSAGES[error.reason] ?? DEFAULT_MESSAGE;
  if (error.reason === 'email_in_use') return { message, fieldMessages: { email: message } };
  if (error.reason === 'sign_in_failed') return { message, fieldMessages: { code: message } };

  const fieldMessages = Object.fromEntries(
    Object.entries(error.fieldErrors).map(([path, code]) => [path, describeFieldCode(code)]),
  );
  return { message, fieldMessages };
}
