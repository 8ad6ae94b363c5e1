import { Button } from '@mantine/core';
import { getWeekStart } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import {
  IoBookmarkOutline,
  IoPaperPlaneOutline,
  IoPrintOutline,
  IoTimeOutline,
  IoTodayOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { useStore } from 'zustand';

import { invalidatePlanQueries } from '../../api/plans';
import { ActionMenu } from '../../components/action-menu';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { usePatient } from '../patient-detail/use-patient';
import { useEditor } from '../plan-editor/editor-context';
import { listWeekItems } from '../plan-editor/editor-weeks';
import { useIsAdmin } from '../session/use-session';
import type { DraftSession } from './draft/draft-session';
import { hasUnsavedEdits } from './draft/draft-state';
import { HistoryDialog } from './history/history-dialog';
import type { PlanChanges } from './plan-changes';
import { ReviewDialog } from './review/review-dialog';

interface PlanActionsProps {
  session: DraftSession;
  changes: PlanChanges;
}

export function PlanActions({ session, changes }: PlanActionsProps): ReactNode {
  const patient = usePatient();
  const editor = useEditor();
  const isAdmin = useIsAdmin();
  const state = useStore(session.store);
  const [dialog, setDialog] = useState<'review' | 'history' | 'discard' | null>(null);
  // The note outlives the review, which staff leave to fix a warning.
  const [note, setNote] = useState('');
  const closeDialog = (): void => setDialog(null);
  const weekItems = listWeekItems(editor);
  const weekStart = getWeekStart(editor.selection.date);
  const { currentDate, savedAt } = state.serverDraft;

  function openReview(): void {
    void session.syncDraft();
    void invalidatePlanQueries(patient.id);
    setDialog('review');
  }

  return (
    <>
      <Button
        variant="default"
        leftSection={<IoTimeOutline />}
        onClick={() => setDialog('history')}
      >
        History
      </Button>
      <ActionMenu
        label="More plan actions"
        actions={[
          {
            label: 'Go to today',
            icon: IoTodayOutline,
            isHidden: weekStart === getWeekStart(currentDate),
            onSelect: () => editor.setSelection({ date: currentDate, row: editor.selection.row }),
          },
          { label: 'Print week', icon: IoPrintOutline, onSelect: () => window.print() },
          {
            label: 'Save week as template',
            icon: IoBookmarkOutline,
            isHidden: !isAdmin || weekItems.length === 0,
            onSelect: () =>
              editor.openDialog({ type: 'saveTemplate', items: weekItems, startDate: weekStart }),
          },
          {
            label: 'Discard draft',
            icon: IoTrashOutline,
            isHidden: savedAt === null && !hasUnsavedEdits(state),
            onSelect: () => setDialog('discard'),
          },
        ]}
      />
      <Button leftSection={<IoPaperPlaneOutline />} onClick={openReview}>
        Review and publish
      </Button>
      {dialog === 'review' && (
        <ReviewDialog
          session={session}
          changes={changes}
          note={note}
          onNoteChange={setNote}
          onClose={closeDialog}
        />
      )}
      {dialog === 'history' && <HistoryDialog session={session} onClose={closeDialog} />}
      {dialog === 'discard' && (
        <ConfirmDialog
          title="Discard this draft?"
          tone="danger"
          confirmLabel="Discard draft"
          onConfirm={() => session.discardDraft()}
          onClose={closeDialog}
        >
          Every unpublished change is removed, in all weeks.{' '}
          {state.published && `${patient.name} keeps version ${state.published.version}.`}
        </ConfirmDialog>
      )}
    </>
  );
}
