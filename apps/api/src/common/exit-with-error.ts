import { getDriverError, isDatabaseUnavailable } from '../database/database-errors';

/** Ends a command with one line for the operator instead of a stack trace. */
export function exitWithError(error: unknown): never {
  const cause = getDriverError(error);
  const message = cause instanceof Error ? cause.message : String(cause);
  console.error(
    isDatabaseUnavailable(error) ? `Cannot connect to DATABASE_URL. ${message}` : message,
  );
  process.exit(1);
}
