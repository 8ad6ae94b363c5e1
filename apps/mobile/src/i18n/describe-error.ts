import { ApiError, type ApiErrorReason } from '@sorrel/client';

import type { errors } from './en';
import { i18n } from './i18n';

const MESSAGE_KEYS: Partial<Record<ApiErrorReason, keyof typeof errors>> = {
  network_error: 'network',
  timeout: 'timeout',
  invalid_response: 'unavailable',
  internal_error: 'unavailable',
  unavailable: 'unavailable',
  rate_limited: 'rateLimited',
  sign_in_failed: 'notPatient',
  not_patient: 'notPatient',
  session_expired: 'sessionExpired',
  validation_failed: 'invalidInput',
  payload_too_large: 'tooLarge',
  not_found: 'notFound',
};

export function describeErrorReason(reason: ApiErrorReason): string {
  return i18n.t(`errors.${MESSAGE_KEYS[reason] ?? 'unknown'}`);
}

/** Returns the user-facing message for a caught value. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeErrorReason(error.reason) : i18n.t('errors.unknown');
}
