import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeError } from '../../../api/describe-error';
import { Callout } from '../../../components/callout';
import { ConflictCallout } from '../../plan-editor/conflict-callout';
import type { DraftSession } from './draft-session';
import { hasUnsavedEdits } from './draft-state';

/** Shows a conflict or a failed save, and nothing otherwise. */
export function SyncCallout({ session }: { session: DraftSession }): ReactNode {
  const state = useStore(session.store);

  function overwriteDraft(): void {
    session.resolveConflict('overwrite');
    void session.syncDraft();
  }

  if (state.conflict) {
    return (
      <ConflictCallout
        title={`${state.conflict.serverDraft.savedByName ?? 'Someone'} changed this plan while you had it open`}
        hasUnsavedEdits={hasUnsavedEdits(state)}
        onReload={() => session.resolveConflict('reload')}
        onOverwrite={overwriteDraft}
      />
    );
  }
  if (!state.syncError || !hasUnsavedEdits(state)) return null;
  return (
    <Callout
      tone="danger"
      title="Your latest edits aren’t saved yet"
      action={
        <Button variant="default" onClick={() => void session.syncDraft()}>
          Retry
        </Button>
      }
    >
      {describeError(state.syncError).message} Your edits stay here while this page is open.
    </Callout>
  );
}
