import { Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { staffApi } from '../../api/staff-api';
import { Callout } from '../../components/callout';
import { usePatient } from '../patient-detail/use-patient';
import { EditorContext } from '../plan-editor/editor-context';
import { EditorToolbar } from '../plan-editor/editor-toolbar';
import { EditorWorkspace } from '../plan-editor/editor-workspace';
import { UnsavedChangesGuard } from '../plan-editor/unsaved-changes-guard';
import { DraftSession } from './draft/draft-session';
import { hasUnsavedEdits } from './draft/draft-state';
import { DraftStatus } from './draft/draft-status';
import type { LoadedDraft } from './draft/load-draft';
import { SyncCallout } from './draft/sync-callout';
import { useAutosave } from './draft/use-autosave';
import { PlanActions } from './plan-actions';
import { PrintedWeek } from './print/printed-week';
import classes from './print/printed-week.module.css';
import { TargetsCard } from './targets/targets-card';
import { usePlanEditor } from './use-plan-editor';

export function PlanEditor({ loadedDraft }: { loadedDraft: LoadedDraft }): ReactNode {
  const patient = usePatient();
  const [session] = useState(() => new DraftSession(staffApi, patient.id, loadedDraft));
  const state = useStore(session.store);
  const { editor, changes, deliveredQuery } = usePlanEditor(session);
  useAutosave(session);

  return (
    <EditorContext value={editor}>
      <Stack gap="sm" className={classes.screenOnly}>
        <EditorToolbar
          history={state.history}
          onHistoryChange={(history) => session.store.setState({ history })}
          status={<DraftStatus state={state} changeCount={changes.changeCount} />}
        >
          <PlanActions session={session} changes={changes} />
        </EditorToolbar>
        <SyncCallout session={session} />
        {!deliveredQuery.data && (deliveredQuery.isError || deliveredQuery.isPaused) && (
          <Callout
            tone="warning"
            action={
              <Button variant="default" onClick={() => void deliveredQuery.refetch()}>
                Retry
              </Button>
            }
          >
            This week’s past days and what she logged haven’t loaded.
          </Callout>
        )}
        <EditorWorkspace
          summary={
            <TargetsCard
              content={state.history.present}
              onChange={(values) => session.editContent(values)}
            />
          }
        />
      </Stack>
      <PrintedWeek changes={changes} />
      <UnsavedChangesGuard
        hasUnsavedEdits={hasUnsavedEdits(state)}
        isAutosaving={hasUnsavedEdits(state) && !state.syncError && !state.conflict}
        flushEdits={() => session.syncDraft()}
      />
    </EditorContext>
  );
}
