/** Awaits a best-effort operation. Returns undefined when it rejects. */
export function ignoreError<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  return operation.catch(() => undefined);
}
