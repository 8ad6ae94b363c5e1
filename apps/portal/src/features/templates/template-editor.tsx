import { Button, Stack } from '@mantine/core';
import type { Template } from '@sorrel/contracts';
import { getEarlierDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoArrowBack } from 'react-icons/io5';
import { Link, Navigate } from 'react-router';

import { Page } from '../../components/page';
import { recordEdit } from '../plan-editor/edit-history';
import { EditorContext, type Editor } from '../plan-editor/editor-context';
import { EditorDialogs } from '../plan-editor/dialogs/editor-dialogs';
import { getLastVisibleDate } from '../plan-editor/editor-weeks';
import { WeekGrid } from '../plan-editor/grid/week-grid';
import { useEditorView } from '../plan-editor/use-editor-view';
import { WeekNavigation } from '../plan-editor/week-navigation';
import { useIsAdmin } from '../session/use-session';
import { TEMPLATE_END_DATE, TEMPLATE_LABELS, TEMPLATE_START_DATE } from './template-calendar';
import { TemplateWorkspace } from './template-workspace';
import { useTemplateDraft } from './use-template-draft';

/** Creates a template when `template` is omitted. Staff other than admins can only read. */
export function TemplateEditor({ template }: { template?: Template }): ReactNode {
  const isAdmin = useIsAdmin();
  const draft = useTemplateDraft(template);
  const view = useEditorView(TEMPLATE_START_DATE);
  const { history, savedTemplate } = draft;
  if (!template && savedTemplate && !draft.hasUnsavedEdits) {
    return <Navigate replace to={`/templates/${savedTemplate.id}`} />;
  }

  const editor: Editor = {
    ...view,
    items: history.present,
    setItems: (items) =>
      draft.setHistory(
        recordEdit(
          history,
          items.filter((item) => item.date <= TEMPLATE_END_DATE),
        ),
      ),
    isDateEditable: (date) => isAdmin && TEMPLATE_START_DATE <= date && date <= TEMPLATE_END_DATE,
    isReadOnly: !isAdmin,
    dateRange: {
      fromDate: TEMPLATE_START_DATE,
      toDate: getEarlierDate(
        getLastVisibleDate(history.present, [view.selection.date]),
        TEMPLATE_END_DATE,
      ),
    },
    labels: TEMPLATE_LABELS,
  };

  return (
    <EditorContext value={editor}>
      <Page
        title={savedTemplate?.name ?? 'New template'}
        description={
          isAdmin
            ? 'One item, one day or many weeks. Plans that already use it don’t change.'
            : 'Add it from a patient’s Plan tab. Only admins can edit templates.'
        }
        actions={
          <Button component={Link} to="/templates" variant="default" leftSection={<IoArrowBack />}>
            All templates
          </Button>
        }
      >
        <Stack gap="sm">
          {isAdmin ? (
            <TemplateWorkspace draft={draft} />
          ) : (
            <>
              <WeekNavigation />
              <WeekGrid />
              <EditorDialogs />
            </>
          )}
        </Stack>
      </Page>
    </EditorContext>
  );
}
