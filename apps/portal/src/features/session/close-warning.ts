import { useEffect } from 'react';

import { useSessionStore } from './session-store';

const unsavedWorkChecks = new Set<() => boolean>();
let hasSuspendedWork = false;

function hasUnsavedWork(): boolean {
  return hasSuspendedWork || [...unsavedWorkChecks].some((check) => check());
}

// A suspension keeps the pages' state but stops their effects, so their checks run just before it.
useSessionStore.subscribe(({ suspensionReason }) => {
  hasSuspendedWork = suspensionReason !== null && hasUnsavedWork();
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedWork()) event.preventDefault();
});

/** Makes the browser ask before it closes or reloads the page while `check` returns true. */
export function useCloseWarning(check: () => boolean): void {
  useEffect(() => {
    unsavedWorkChecks.add(check);
    return () => {
      unsavedWorkChecks.delete(check);
    };
  }, [check]);
}
