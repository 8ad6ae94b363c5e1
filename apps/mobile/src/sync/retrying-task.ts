import { getRetryDelayMs } from '@sorrel/client';

interface RetryingTaskOptions {
  operation: () => Promise<void>;
  /** Serializes the attempts of all tasks that share it. */
  runExclusive: (attempt: () => Promise<void>) => Promise<void>;
  /** Receives each attempt's error, or null after a success. */
  onSettled: (error: unknown) => void;
  signal: AbortSignal;
}

/**
 * Returns a function that requests an attempt and resolves when it has settled. Requests made
 * before an attempt starts share it. A failed attempt is retried until `signal` aborts.
 */
export function createRetryingTask(options: RetryingTaskOptions): () => Promise<void> {
  const { operation, runExclusive, onSettled, signal } = options;
  let nextAttempt: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function scheduleRetry(): void {
    if (signal.aborted) return;
    retryTimer = setTimeout(() => void requestAttempt(), getRetryDelayMs(retryCount));
    retryCount += 1;
  }

  async function runAttempt(): Promise<void> {
    nextAttempt = undefined;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    try {
      await operation();
      retryCount = 0;
      onSettled(null);
    } catch (error) {
      scheduleRetry();
      onSettled(error);
    }
  }

  function requestAttempt(): Promise<void> {
    nextAttempt ??= runExclusive(runAttempt);
    return nextAttempt;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestAttempt;
}
