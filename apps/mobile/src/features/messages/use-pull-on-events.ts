import type { ChatConnection, ChatHistory } from '@sorrel/client';
import type { PatientSyncState, ServerFrame } from '@sorrel/contracts';
import { useEffect } from 'react';

import { usePatientData } from '../../store/use-patient-data';

/** A pull also refreshes the profile, whose unread count is the tab's badge. */
function isPullNeeded({ event, data }: ServerFrame, history: ChatHistory): boolean {
  // A visible thread reads the message at once, so a pull would only flash the badge.
  if (event === 'message.new') return data.senderRole !== 'patient' && !history.isVisible;
  if (event === 'read') return data.readerSide === 'patient';
  return event === 'changes.available';
}

export function usePullOnEvents(connection: ChatConnection, history: ChatHistory): void {
  const { actions, store } = usePatientData();

  useEffect(() => {
    // Covers the time between the last pull and the socket's subscription, usually with no request.
    async function pullChangesIfStale({
      cursor = '',
      unreadMessageCount,
    }: PatientSyncState): Promise<void> {
      await actions.pullToCursor(cursor);
      const { profile } = store.getState().cache;
      if (profile.unreadMessageCount !== unreadMessageCount) await actions.syncChanges();
    }

    return connection.subscribe((frame) => {
      if (frame.event === 'session.ready') void pullChangesIfStale(frame.data);
      else if (isPullNeeded(frame, history)) void actions.syncChanges();
    });
  }, [actions, connection, history, store]);
}
