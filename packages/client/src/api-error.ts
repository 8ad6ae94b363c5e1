import { errorResponseSchema, type ErrorReason, type FieldErrors } from '@sorrel/contracts';
import { AxiosError } from 'axios';

export type ApiErrorReason = ErrorReason | 'network_error' | 'timeout' | 'invalid_response';

const TRANSIENT_REASONS: ReadonlySet<ApiErrorReason> = new Set([
  'network_error',
  'timeout',
  'invalid_response',
  'rate_limited',
  'internal_error',
  'unavailable',
]);

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly reason: ApiErrorReason;
  readonly fieldErrors: FieldErrors;

  constructor(reason: ApiErrorReason, message: string, fieldErrors: FieldErrors = {}) {
    super(message);
    this.reason = reason;
    this.fieldErrors = fieldErrors;
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return TRANSIENT_REASONS.has(this.reason);
  }

  /** True when the session is no longer valid. A failed sign-in is not a session error. */
  get isSessionError(): boolean {
    return this.reason === 'session_expired' || this.reason === 'not_patient';
  }
}

export function hasErrorReason(error: unknown, reason: ApiErrorReason): boolean {
  return error instanceof ApiError && error.reason === reason;
}

export function convertAxiosError(error: AxiosError): ApiError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  const body = errorResponseSchema.safeParse(error.response.data);
  if (body.success) {
    return new ApiError(body.data.reason, body.data.message, body.data.fieldErrors);
  }
  // A proxy or captive portal answered. Its status must not end a session or drop a queued write.
  const isTooLarge = error.response.status === 413;
  return new ApiError(isTooLarge ? 'payload_too_large' : 'invalid_response', error.message);
}
