import { hasUnsentComments } from '../features/journal/unsent-comments';
import { hasUnsentMessages } from '../features/messages/thread-registry';
import { useBeforeSignOut } from '../features/session/before-sign-out';
import { useCloseWarning } from '../features/session/close-warning';

function hasUnsentText(): boolean {
  return hasUnsentMessages() || hasUnsentComments();
}

/** Drafts exist only in memory, so signing out or closing the page asks first. */
export function useUnsentTextGuard(): void {
  useBeforeSignOut(() => Promise.resolve(!hasUnsentText()));
  useCloseWarning(hasUnsentText);
}
