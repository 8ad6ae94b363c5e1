import { calendarDateSchema, type CalendarDate, type Template } from '@sorrel/contracts';
import { addDays, applyTemplate, createReplacementFilter, matchAllergens } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoAlbums, IoWarning } from 'react-icons/io5';
import * as z from 'zod';

import { Callout } from '../../../components/callout';
import { FormDialog } from '../../../components/form-dialog';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { formatCount, formatList } from '../../../text-formats';
import { completeCopy, createId } from '../editor-actions';
import { useEditor } from '../editor-context';
import { CopyModeInput, copyModeSchema } from './copy-mode-input';
import { DAY_PICKER_DIALOG_WIDTH, DayPicker } from './day-picker';

const schema = z.object({ startDate: calendarDateSchema, mode: copyModeSchema });

interface ApplyTemplateDialogProps {
  template: Template;
  initialDate: CalendarDate;
}

export function ApplyTemplateDialog({
  template,
  initialDate,
}: ApplyTemplateDialogProps): ReactNode {
  const editor = useEditor();
  const { formatDay } = editor.labels;
  const itemCountText = formatCount(template.itemCount, 'item');
  const form = useSchemaForm({
    schema,
    initialValues: { startDate: initialDate, mode: 'replace' },
    onSubmit: ({ startDate, mode }) => {
      const options = { templateItems: template.items, startDate, mode, createId };
      completeCopy(editor, applyTemplate(editor.items, options), `Added “${template.name}”.`);
      editor.setSelection({ date: startDate, row: editor.selection.row });
    },
  });
  const fromDate = form.values.startDate;
  const toDate = addDays(fromDate, template.dayCount - 1);
  const daysText = [...new Set([fromDate, toDate])].map(formatDay).join(' through ');
  const allergens = matchAllergens(template.allergens, editor.plan?.patientAllergens ?? []);

  return (
    <FormDialog
      title={template.name}
      description={`${itemCountText} for ${daysText}`}
      icon={IoAlbums}
      width={DAY_PICKER_DIALOG_WIDTH}
      form={form}
      submitLabel="Apply template"
      onClose={editor.closeDialog}
    >
      {allergens.length > 0 && (
        <Callout tone="danger" icon={IoWarning} title={`Contains ${formatList(allergens)}`}>
          The meals that conflict with her allergy list will be marked, so that you can replace
          them.
        </Callout>
      )}
      <DayPicker
        label="First day"
        type="radio"
        selectedDates={[fromDate]}
        onToggle={(date) => form.setFieldValue('startDate', date)}
      />
      <CopyModeInput
        isReplaced={createReplacementFilter(template.items, fromDate)}
        description="A template replaces only the kinds of item that it contains."
        descriptionProps={{ mt: 'xs' }}
        {...form.getInputProps('mode')}
      />
    </FormDialog>
  );
}
