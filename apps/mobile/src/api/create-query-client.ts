import { QueryClient } from '@tanstack/react-query';

/** For online-only requests. A failure is shown at once, with Retry, and no result is retained. */
export function createQueryClient(): QueryClient {
  const options = { retry: false, gcTime: 0, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
