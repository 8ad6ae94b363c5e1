/** A problem with the developer's environment. Its message says how to fix it. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}

/** Prints a `SetupError` without its stack trace, and any other error in full. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
