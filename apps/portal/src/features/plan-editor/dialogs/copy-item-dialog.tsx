import { calendarDateSchema, type CalendarDate, type PlanItem } from '@sorrel/contracts';
import { copyPlanItem, toggleElement } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCopy } from 'react-icons/io5';
import * as z from 'zod';

import { FormDialog } from '../../../components/form-dialog';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { formatCount } from '../../../text-formats';
import { completeCopy, createId } from '../editor-actions';
import { useEditor } from '../editor-context';
import { DAY_PICKER_DIALOG_WIDTH, DayPicker } from './day-picker';

const schema = z.object({ targetDates: z.array(calendarDateSchema).min(1) });

export function CopyItemDialog({ item }: { item: PlanItem }): ReactNode {
  const editor = useEditor();
  const form = useSchemaForm({
    schema,
    initialValues: { targetDates: [] as CalendarDate[] },
    onSubmit: ({ targetDates }) => {
      const items = copyPlanItem(editor.items, { item, targetDates, createId });
      completeCopy(editor, items, `Copied to ${formatCount(targetDates.length, 'day')}.`);
    },
  });

  return (
    <FormDialog
      title="Copy to other days"
      description={item.title}
      icon={IoCopy}
      width={DAY_PICKER_DIALOG_WIDTH}
      form={form}
      submitLabel="Copy"
      onClose={editor.closeDialog}
    >
      <DayPicker
        label="Days"
        type="checkbox"
        selectedDates={form.values.targetDates}
        error={form.errors.targetDates && 'Choose at least one day.'}
        onToggle={(date) =>
          form.setFieldValue('targetDates', (dates) => toggleElement(dates, date))
        }
      />
    </FormDialog>
  );
}
