import { useNetwork, useThrottledCallback, useWindowEvent } from '@mantine/hooks';
import type { ServerFrame } from '@sorrel/contracts';
import type { Query, QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { chatConnection } from './chat-connection';
import { patientKeys } from './patients';
import { queryClient } from './query-client';

// An admin receives every patient's events, so list refetches are throttled.
const LIST_REFETCH_INTERVAL_MS = 2_000;

function hasData(query: Query): boolean {
  return query.state.data !== undefined;
}

// A running fetch may have read the old data, but an invalidation would reuse it if it is the
// query's first, and cancel it if it is for "Load more". So the invalidation waits for it.
function invalidateQueries(queryKey: QueryKey): void {
  void queryClient
    .refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false })
    .then(() => queryClient.invalidateQueries({ queryKey, predicate: hasData }));
}

/** Keeps the socket open while signed in, and refetches what its events make stale. */
export function useLiveUpdates(): void {
  const { online: isOnline } = useNetwork();
  const invalidateLists = useThrottledCallback(
    () => invalidateQueries(patientKeys.lists),
    LIST_REFETCH_INTERVAL_MS,
  );

  const handleFrame = useEffectEvent(({ event, data }: ServerFrame) => {
    if (event === 'session.ready') {
      // Events before this frame were missed, including those since the page's first fetch.
      invalidateQueries(patientKeys.all);
      invalidateQueries(patientKeys.lists);
    } else if (event === 'changes.available') {
      invalidateQueries([...patientKeys.all, data.patientId]);
      invalidateLists();
    } else if (
      (event === 'message.new' && data.senderRole === 'patient') ||
      (event === 'read' && data.readerSide === 'staff')
    ) {
      invalidateQueries(patientKeys.detail(data.patientId));
      invalidateLists();
    }
  });

  useEffect(() => chatConnection.subscribe(handleFrame), []);

  useEffect(() => {
    if (!isOnline) return;
    chatConnection.start();
    return () => chatConnection.stop();
  }, [isOnline]);

  // After the computer sleeps, the socket may be half-open or in a long backoff delay.
  useWindowEvent('focus', () => {
    if (chatConnection.statusStore.getState() === 'disconnected') chatConnection.start();
    else chatConnection.sendPing();
  });
}
