import { Button } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { useBlocker } from 'react-router';

import { Dialog } from '../../components/dialog';
import { useBeforeSignOut } from '../session/before-sign-out';
import { useCloseWarning } from '../session/close-warning';
import { useEditor } from './editor-context';

interface UnsavedChangesGuardProps {
  hasUnsavedEdits: boolean;
  /** While this is set, a navigation waits for the save instead of asking. */
  isAutosaving?: boolean;
  /** Saves now and resolves to true on success. */
  flushEdits?: () => Promise<boolean>;
}

/** Asks before a navigation, a sign-out or closing the tab would lose edits. */
export function UnsavedChangesGuard({
  hasUnsavedEdits,
  isAutosaving,
  flushEdits,
}: UnsavedChangesGuardProps): ReactNode {
  const isFormOpen = useEditor().dialog?.type === 'itemForm';
  const shouldBlock = hasUnsavedEdits || isFormOpen;
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      shouldBlock && currentLocation.pathname !== nextLocation.pathname,
  );

  useEffect(() => {
    if (blocker.state === 'blocked' && !shouldBlock) blocker.proceed();
  }, [blocker, shouldBlock]);
  useCloseWarning(() => shouldBlock);
  useBeforeSignOut(async () => {
    const isSaved = flushEdits ? await flushEdits() : !hasUnsavedEdits;
    return isSaved && !isFormOpen;
  });

  if (blocker.state !== 'blocked' || !shouldBlock || isAutosaving) return null;
  return (
    <Dialog
      title="Leave without saving?"
      onClose={() => blocker.reset()}
      footer={
        <>
          <Button variant="default" data-autofocus onClick={() => blocker.reset()}>
            Keep editing
          </Button>
          <Button color="danger" onClick={() => blocker.proceed()}>
            Leave
          </Button>
        </>
      }
    >
      Your latest edits haven’t been saved. They will be lost if you leave now.
    </Dialog>
  );
}
