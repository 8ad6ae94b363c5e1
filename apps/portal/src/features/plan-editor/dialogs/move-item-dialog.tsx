import { SegmentedControl } from '@mantine/core';
import { planItemSchema, type PlanItem } from '@sorrel/contracts';
import { getPlanCell } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoMove } from 'react-icons/io5';

import { FormDialog } from '../../../components/form-dialog';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { moveItem } from '../editor-actions';
import { useEditor } from '../editor-context';
import { SLOT_OPTIONS } from '../row-styles';
import { DAY_PICKER_DIALOG_WIDTH, DayPicker } from './day-picker';

const schema = planItemSchema.pick({ date: true, slot: true });

export function MoveItemDialog({ item }: { item: PlanItem }): ReactNode {
  const editor = useEditor();
  const form = useSchemaForm({
    schema,
    initialValues: { date: item.date, slot: item.slot },
    onSubmit: (destination) => {
      moveItem(editor, item, getPlanCell({ ...item, ...destination }));
      editor.closeDialog();
    },
  });

  return (
    <FormDialog
      title="Move"
      description={item.title}
      icon={IoMove}
      width={DAY_PICKER_DIALOG_WIDTH}
      form={form}
      submitLabel="Move"
      onClose={editor.closeDialog}
    >
      {item.kind === 'meal' && (
        <SegmentedControl
          aria-label="Meal"
          data={SLOT_OPTIONS}
          {...form.getInputProps('slot', { withError: false })}
        />
      )}
      <DayPicker
        label="Day"
        type="radio"
        selectedDates={[form.values.date]}
        onToggle={(date) => form.setFieldValue('date', date)}
      />
    </FormDialog>
  );
}
