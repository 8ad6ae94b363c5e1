import { ApiError } from '@sorrel/client';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

// A timeout has already taken 15 seconds, so it is reported at once.
function isRetryable(error: Error): boolean {
  return error instanceof ApiError && error.isTransient && error.reason !== 'timeout';
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryable(error) },
    // An offline write fails with a message. By default it would wait and run on reconnect.
    mutations: { networkMode: 'always' },
  },
});
