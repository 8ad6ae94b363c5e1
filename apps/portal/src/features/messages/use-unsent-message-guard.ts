import { useWindowEvent } from '@mantine/hooks';

import { useBeforeSignOut } from '../session/before-sign-out';
import { threadsByPatientId } from './thread-registry';

function hasUnsentMessages(): boolean {
  return [...threadsByPatientId.values()].some(({ composer, outbox }) => {
    const { text, photo } = composer.store.getState().draft;
    const { outgoingMessages } = outbox.store.getState();
    return text.trim() !== '' || photo !== null || outgoingMessages.length > 0;
  });
}

/** Drafts exist only in memory, so signing out or closing the page asks first. */
export function useUnsentMessageGuard(): void {
  useBeforeSignOut(() => Promise.resolve(!hasUnsentMessages()));
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsentMessages()) event.preventDefault();
  });
}
