import { Button, Checkbox, Stack, Text, Textarea } from '@mantine/core';
import { publishInputSchema } from '@sorrel/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoPaperPlane, IoPaperPlaneOutline } from 'react-icons/io5';
import { useStore } from 'zustand';

import { describeError } from '../../../api/describe-error';
import { invalidatePlanQueries } from '../../../api/plans';
import { Callout } from '../../../components/callout';
import { Dialog } from '../../../components/dialog';
import { showToast } from '../../../components/toast';
import { validateWithSchema } from '../../../forms/validate-with-schema';
import { usePatient, usePatientFirstName } from '../../patient-detail/use-patient';
import type { DraftSession } from '../draft/draft-session';
import { hasUnsavedEdits } from '../draft/draft-state';
import { SyncCallout } from '../draft/sync-callout';
import type { PlanChanges } from '../plan-changes';
import { ChangeList } from './change-list';
import classes from './review-dialog.module.css';
import { useReviewWarnings } from './use-review-warnings';
import { WarningList } from './warning-list';

const noteFormSchema = publishInputSchema.pick({ note: true });

interface ReviewDialogProps {
  session: DraftSession;
  changes: PlanChanges;
  note: string;
  onNoteChange: (note: string) => void;
  onClose: () => void;
}

export function ReviewDialog({
  session,
  changes,
  note,
  onNoteChange,
  onClose,
}: ReviewDialogProps): ReactNode {
  const patient = usePatient();
  const firstName = usePatientFirstName();
  const state = useStore(session.store);
  const { revision, publishedVersion } = state.serverDraft;
  const warnings = useReviewWarnings(state);
  const conflictCount = warnings.allergenConflicts.length;
  // An acknowledgment covers only the conflicts that were on screen when it was given.
  const conflictKey = warnings.allergenConflicts
    .flatMap(({ item, allergens }) => [item.id, ...allergens])
    .join();
  const [acknowledgedKey, setAcknowledgedKey] = useState<string | null>(null);
  const isAcknowledged = acknowledgedKey === conflictKey;
  const noteError = validateWithSchema(noteFormSchema, { note }).note;

  const publication = useMutation({
    mutationFn: () =>
      session.publishDraft({ revision, note, isAllergenConflictAcknowledged: isAcknowledged }),
    onSuccess: ({ version }) => {
      showToast(`Published version ${version} for ${firstName}.`);
      onNoteChange('');
      onClose();
    },
    onSettled: () => void invalidatePlanQueries(patient.id),
  });
  const isPublishable =
    changes.changeCount > 0 &&
    !hasUnsavedEdits(state) &&
    !state.conflict &&
    !noteError &&
    warnings.incompleteItems.length === 0 &&
    (conflictCount === 0 || isAcknowledged);

  return (
    <Dialog
      title="Review and publish"
      description={
        publishedVersion
          ? `${patient.name} keeps seeing version ${publishedVersion} until you publish.`
          : `${patient.name} has no plan until you publish.`
      }
      icon={IoPaperPlane}
      width={1080}
      onClose={onClose}
      footer={
        <>
          {conflictCount > 0 && (
            <Checkbox
              mr="auto"
              checked={isAcknowledged}
              onChange={() => setAcknowledgedKey(isAcknowledged ? null : conflictKey)}
              label={
                <>
                  I have reviewed the allergen {conflictCount === 1 ? 'conflict' : 'conflicts'}{' '}
                  <Text span c="dimmed">
                    (required to publish)
                  </Text>
                </>
              }
            />
          )}
          <Button variant="default" onClick={onClose}>
            Keep editing
          </Button>
          <Button
            leftSection={<IoPaperPlaneOutline />}
            disabled={!isPublishable}
            loading={publication.isPending}
            onClick={() => publication.mutate()}
          >
            Publish version {(publishedVersion ?? 0) + 1}
          </Button>
        </>
      }
    >
      <Stack>
        <SyncCallout session={session} />
        {publication.isError && !state.conflict && (
          <Callout tone="danger" title="Publishing didn’t finish">
            {describeError(publication.error).message}
          </Callout>
        )}
        <div className={classes.columns}>
          <ChangeList changes={changes} />
          <Stack gap="sm">
            <WarningList warnings={warnings} onLeave={onClose} />
            <Textarea
              label={
                <>
                  Note to {firstName}{' '}
                  <Text span c="dimmed">
                    (optional)
                  </Text>
                </>
              }
              description="The note appears in the app. Her notification says only “Your plan was updated”."
              rows={4}
              value={note}
              error={noteError}
              onChange={(event) => onNoteChange(event.currentTarget.value)}
            />
          </Stack>
        </div>
      </Stack>
    </Dialog>
  );
}
