import { Button, Text, TextInput } from '@mantine/core';
import { hasErrorReason } from '@sorrel/client';
import { templateInputSchema } from '@sorrel/contracts';
import { useRef, useState, type ReactNode } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';

import { describeError } from '../../api/describe-error';
import { Callout } from '../../components/callout';
import { Card } from '../../components/card';
import { Pill } from '../../components/pill';
import { validateWithSchema } from '../../forms/validate-with-schema';
import { formatCount } from '../../text-formats';
import { ConflictCallout } from '../plan-editor/conflict-callout';
import { EditorToolbar } from '../plan-editor/editor-toolbar';
import { EditorWorkspace } from '../plan-editor/editor-workspace';
import { UnsavedChangesGuard } from '../plan-editor/unsaved-changes-guard';
import type { TemplateDraft } from './use-template-draft';

const nameFormSchema = templateInputSchema.pick({ name: true });

function SaveErrorCallout({ draft }: { draft: TemplateDraft }): ReactNode {
  const { saveError } = draft;
  if (!saveError) return null;
  if (hasErrorReason(saveError, 'revision_conflict')) {
    return (
      <ConflictCallout
        hasUnsavedEdits
        title="This template changed while you had it open"
        onReload={() => draft.reloadTemplate()}
        onOverwrite={() => draft.saveTemplate({ shouldOverwrite: true })}
      />
    );
  }
  return (
    <Callout tone="danger" title="The template wasn’t saved">
      {describeError(saveError).message}
    </Callout>
  );
}

export function TemplateWorkspace({ draft }: { draft: TemplateDraft }): ReactNode {
  const nameRef = useRef<HTMLInputElement>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = validateWithSchema(nameFormSchema, { name: draft.name }).name;
  const itemCount = draft.history.present.length;

  function submitTemplate(): void {
    setHasSubmitted(true);
    if (nameError) nameRef.current?.focus();
    else draft.saveTemplate({ shouldOverwrite: false });
  }

  return (
    <>
      <EditorToolbar
        history={draft.history}
        onHistoryChange={draft.setHistory}
        status={
          <>
            {draft.hasUnsavedEdits && <Pill tone="warning">Unsaved changes</Pill>}
            {!draft.hasUnsavedEdits && draft.savedTemplate && (
              <Pill tone="food" icon={IoCheckmarkCircle}>
                Saved
              </Pill>
            )}
            <Text c="dimmed" size="sm">
              {itemCount > 0 ? formatCount(itemCount, 'item') : 'Add at least one item to save.'}
            </Text>
          </>
        }
      >
        <Button disabled={itemCount === 0} loading={draft.isSaving} onClick={submitTemplate}>
          Save template
        </Button>
      </EditorToolbar>
      <SaveErrorCallout draft={draft} />
      <EditorWorkspace
        summary={
          <Card px={20} py="md">
            <TextInput
              ref={nameRef}
              label="Template name"
              autoComplete="off"
              maw={560}
              value={draft.name}
              error={hasSubmitted && nameError}
              onChange={(event) => draft.setName(event.currentTarget.value)}
            />
          </Card>
        }
      />
      <UnsavedChangesGuard hasUnsavedEdits={draft.hasUnsavedEdits} />
    </>
  );
}
