const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter keeps clients from retrying together after an outage. */
export function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
