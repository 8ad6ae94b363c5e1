import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import { ApiException } from '../common/api-exception';

const UNIQUE_VIOLATION_CODE = '23505';
// SQLSTATE: connection exception, insufficient resources, connections disallowed, shutdown.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|55000|57)/;
const SOCKET_ERROR_CODES: unknown[] = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
];
// pg reports these connection failures without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Drizzle wraps the driver's error in one whose message quotes the query's parameters. */
export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getDriverError(error);
  if (cause instanceof DatabaseError) return UNAVAILABLE_CODE_PATTERN.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? SOCKET_ERROR_CODES.includes(cause.code)
    : CONNECTION_MESSAGE_PATTERN.test(cause.message);
}

/** A rejection handler for writes whose only unique value is an e-mail address. */
export function rethrowEmailConflict(error: unknown): never {
  const cause = getDriverError(error);
  if (cause instanceof DatabaseError && cause.code === UNIQUE_VIOLATION_CODE) {
    throw new ApiException('email_in_use', 'email: belongs to another account', {
      email: 'email_in_use',
    });
  }
  throw error;
}
