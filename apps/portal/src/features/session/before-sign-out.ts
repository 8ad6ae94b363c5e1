import { useEffect } from 'react';

/** Resolves to true when nothing is left unsaved. */
type FlushHandler = () => Promise<boolean>;

const flushHandlers = new Set<FlushHandler>();

/** Lets an editor save while the session is still valid, before a manual or idle sign-out. */
export function useBeforeSignOut(flush: FlushHandler): void {
  useEffect(() => {
    flushHandlers.add(flush);
    return () => {
      flushHandlers.delete(flush);
    };
  }, [flush]);
}

/** Resolves to true when every editor has saved. */
export async function flushUnsavedWork(): Promise<boolean> {
  const results = await Promise.allSettled([...flushHandlers].map((flush) => flush()));
  return results.every((result) => result.status === 'fulfilled' && result.value);
}
