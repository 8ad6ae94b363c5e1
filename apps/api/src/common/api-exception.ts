import type { ErrorReason, FieldErrors } from '@sorrel/contracts';

const STATUS_BY_REASON: Record<ErrorReason, number> = {
  validation_failed: 400,
  sign_in_failed: 401,
  session_expired: 401,
  not_patient: 401,
  forbidden: 403,
  disclaimer_required: 403,
  consent_required: 403,
  not_found: 404,
  revision_conflict: 409,
  email_in_use: 409,
  last_admin: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export class ApiException extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }

  get status(): number {
    return STATUS_BY_REASON[this.reason];
  }
}
