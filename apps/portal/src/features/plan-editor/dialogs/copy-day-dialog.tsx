import { calendarDateSchema, type CalendarDate } from '@sorrel/contracts';
import { copyPlanDay, toggleElement } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCopy } from 'react-icons/io5';
import * as z from 'zod';

import { FormDialog } from '../../../components/form-dialog';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { formatCount } from '../../../text-formats';
import { completeCopy, createId } from '../editor-actions';
import { useEditor } from '../editor-context';
import { CopyModeInput, copyModeSchema } from './copy-mode-input';
import { DAY_PICKER_DIALOG_WIDTH, DayPicker } from './day-picker';

const schema = z.object({ targetDates: z.array(calendarDateSchema).min(1), mode: copyModeSchema });

export function CopyDayDialog({ sourceDate }: { sourceDate: CalendarDate }): ReactNode {
  const editor = useEditor();
  const form = useSchemaForm({
    schema,
    initialValues: { targetDates: [] as CalendarDate[], mode: 'replace' },
    onSubmit: ({ targetDates, mode }) => {
      const items = copyPlanDay(editor.items, { sourceDate, targetDates, mode, createId });
      completeCopy(editor, items, `Copied to ${formatCount(targetDates.length, 'day')}.`);
    },
  });

  return (
    <FormDialog
      title="Copy day"
      description={`Everything planned for ${editor.labels.formatDay(sourceDate)}`}
      icon={IoCopy}
      width={DAY_PICKER_DIALOG_WIDTH}
      form={form}
      submitLabel="Copy"
      onClose={editor.closeDialog}
    >
      <DayPicker
        label="Copy to"
        type="checkbox"
        selectedDates={form.values.targetDates}
        excludedDate={sourceDate}
        error={form.errors.targetDates && 'Choose at least one day.'}
        onToggle={(date) =>
          form.setFieldValue('targetDates', (dates) => toggleElement(dates, date))
        }
      />
      <CopyModeInput
        isReplaced={(item) => form.values.targetDates.includes(item.date)}
        {...form.getInputProps('mode')}
      />
    </FormDialog>
  );
}
