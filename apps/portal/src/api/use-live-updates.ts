import { useNetwork, useThrottledCallback, useWindowEvent } from '@mantine/hooks';
import type { ServerFrame } from '@sorrel/contracts';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { chatConnection } from './chat-connection';
import { patientKeys } from './patients';
import { queryClient } from './query-client';

// An admin receives every patient's events, so list refetches are throttled.
const LIST_REFETCH_INTERVAL_MS = 2_000;

function invalidateQueries(queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey });
}

/** Keeps the socket open while signed in, and refetches what its events make stale. */
export function useLiveUpdates(): void {
  const { online: isOnline } = useNetwork();
  const hasConnectedRef = useRef(false);
  const invalidateLists = useThrottledCallback(
    () => invalidateQueries(patientKeys.lists),
    LIST_REFETCH_INTERVAL_MS,
  );

  const handleFrame = useEffectEvent(({ event, data }: ServerFrame) => {
    if (event === 'session.ready') {
      // Events were missed while the socket was closed.
      if (hasConnectedRef.current) [patientKeys.lists, patientKeys.all].forEach(invalidateQueries);
      hasConnectedRef.current = true;
    } else if (event === 'changes.available') {
      invalidateQueries([...patientKeys.all, data.patientId]);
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

  // After the computer sleeps, the socket may be dead or waiting out a long backoff.
  useWindowEvent('focus', () => {
    if (chatConnection.statusStore.getState() === 'disconnected') chatConnection.start();
    else chatConnection.sendPing();
  });
}
