import { useWindowEvent } from '@mantine/hooks';

import { hasUnsentComments } from '../features/journal/unsent-comments';
import { hasUnsentMessages } from '../features/messages/thread-registry';
import { useBeforeSignOut } from '../features/session/before-sign-out';

function hasUnsentText(): boolean {
  return hasUnsentMessages() || hasUnsentComments();
}

/** Drafts exist only in memory, so signing out or closing the page asks first. */
export function useUnsentTextGuard(): void {
  useBeforeSignOut(() => Promise.resolve(!hasUnsentText()));
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsentText()) event.preventDefault();
  });
}
