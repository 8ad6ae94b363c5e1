import { createIntegerSchema } from '@sorrel/contracts';
import { copyPlanWeek, getWeekStart, listFollowingWeekDates } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCopy } from 'react-icons/io5';
import * as z from 'zod';

import { FormDialog } from '../../../components/form-dialog';
import { createNumberTextSchema } from '../../../forms/number-text';
import { NumberTextInput } from '../../../forms/number-text-input';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { formatCount } from '../../../text-formats';
import { completeCopy, createId } from '../editor-actions';
import { useEditor } from '../editor-context';
import { CopyModeInput, copyModeSchema } from './copy-mode-input';

const weekCountSchema = createNumberTextSchema(createIntegerSchema({ min: 1, max: 52 }));
const schema = z.object({ weekCount: weekCountSchema, mode: copyModeSchema });

export function CopyWeekDialog(): ReactNode {
  const editor = useEditor();
  const { labels, isDateEditable } = editor;
  const weekStart = getWeekStart(editor.selection.date);
  const form = useSchemaForm({
    schema,
    initialValues: { weekCount: '1', mode: 'replace' },
    onSubmit: ({ weekCount, mode }) => {
      const items = copyPlanWeek(editor.items, { weekStart, weekCount, mode, createId });
      const dayCount = listFollowingWeekDates(weekStart, weekCount).filter(isDateEditable).length;
      completeCopy(editor, items, `Copied to ${formatCount(dayCount, 'day')}.`);
    },
  });
  const weekCount = weekCountSchema.safeParse(form.values.weekCount).data ?? 0;
  const targetDates = listFollowingWeekDates(weekStart, weekCount);
  const firstDate = targetDates.find(isDateEditable);
  const lastDate = targetDates.findLast(isDateEditable);

  return (
    <FormDialog
      title="Copy week"
      description={`Repeat ${labels.formatWeek(weekStart)} in the weeks after it.`}
      icon={IoCopy}
      width={560}
      form={form}
      submitLabel="Copy"
      onClose={editor.closeDialog}
    >
      <NumberTextInput
        data-autofocus
        label="Number of weeks"
        description={
          firstDate && lastDate
            ? `Fills ${labels.formatDay(firstDate)} through ${labels.formatDay(lastDate)}.`
            : 'Read-only days stay as they are.'
        }
        {...form.getInputProps('weekCount')}
        onFocus={(event) => event.currentTarget.select()}
      />
      <CopyModeInput
        isReplaced={(item) => targetDates.includes(item.date)}
        {...form.getInputProps('mode')}
      />
    </FormDialog>
  );
}
