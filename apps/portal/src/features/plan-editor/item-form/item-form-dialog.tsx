import { Button, Checkbox, NativeSelect, TextInput } from '@mantine/core';
import type { ItemContent, PlanItem } from '@sorrel/contracts';
import {
  findFutureOccurrences,
  getPlanRow,
  getRowFields,
  updatePlanItem,
  type PlanCell,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';

import { FormDialog } from '../../../components/form-dialog';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { formatCount } from '../../../text-formats';
import { addItem, deleteItems } from '../editor-actions';
import { useEditor } from '../editor-context';
import { ROW_STYLES, SLOT_OPTIONS } from '../row-styles';
import { AlternativeFields } from './alternative-fields';
import { ExerciseFields } from './exercise-fields';
import { getItemFormValues, itemFormSchema } from './item-form-values';
import classes from './item-form.module.css';
import { MarkdownInput } from './markdown-input';
import { RecipeFields } from './recipe-fields';
import { TemplateSelect } from './template-select';

interface ItemFormDialogProps {
  cell: PlanCell;
  /** Omitted for a new item. */
  item?: PlanItem;
}

export function ItemFormDialog({ cell, item }: ItemFormDialogProps): ReactNode {
  const editor = useEditor();
  const [isAppliedToFuture, setIsAppliedToFuture] = useState(false);
  const { kind, slot } = getRowFields(cell.row);
  const { noun, icon, tone } = ROW_STYLES[cell.row];
  const occurrences = item ? findFutureOccurrences(editor.items, item) : [];

  function saveItem(content: ItemContent): void {
    const destination = { date: cell.date, row: getPlanRow(content) };
    if (item) {
      const scope = isAppliedToFuture ? 'future' : 'single';
      editor.setItems(updatePlanItem(editor.items, { item, content, scope }));
    }
    const savedItem = item ?? addItem(editor, content, destination);
    if (!savedItem) return;
    editor.setSelection({ ...destination, shouldFocus: true, itemId: savedItem.id });
    editor.closeDialog();
  }

  function deleteItem(deletedItem: PlanItem): void {
    deleteItems(editor, isAppliedToFuture ? [deletedItem, ...occurrences] : [deletedItem]);
    editor.closeDialog();
  }

  const form = useSchemaForm({
    schema: itemFormSchema,
    initialValues: getItemFormValues(item ?? { slot }),
    onSubmit: (values) => saveItem({ ...values, kind, order: 0 }),
  });

  return (
    <FormDialog
      title={`${item ? 'Edit' : 'Add'} ${noun}`}
      description={editor.labels.formatDay(cell.date)}
      icon={icon}
      tone={tone}
      width={940}
      form={form}
      submitLabel={item ? 'Save' : 'Add'}
      onClose={editor.closeDialog}
      secondaryAction={
        item && (
          <>
            <Button
              variant="subtle"
              color="danger"
              leftSection={<IoTrashOutline />}
              onClick={() => deleteItem(item)}
            >
              Delete
            </Button>
            {occurrences.length > 0 && (
              <Checkbox
                label={`Apply to ${formatCount(occurrences.length, 'later repeat')} too`}
                checked={isAppliedToFuture}
                onChange={(event) => setIsAppliedToFuture(event.currentTarget.checked)}
              />
            )}
          </>
        )
      }
    >
      <div className={classes.nameRow}>
        <TextInput
          data-autofocus
          label="Name"
          autoComplete="off"
          flex={1}
          {...form.getInputProps('title')}
        />
        {kind === 'meal' && (
          <NativeSelect label="Meal" data={SLOT_OPTIONS} w={137} {...form.getInputProps('slot')} />
        )}
        <TemplateSelect
          kind={kind}
          onSelect={(content) =>
            form.setValues(getItemFormValues({ ...content, slot: form.getValues().slot }))
          }
        />
      </div>
      {kind === 'exercise' && <ExerciseFields form={form} />}
      {kind === 'meal' ? (
        <>
          <RecipeFields form={form} values={form.values} />
          <AlternativeFields form={form} />
        </>
      ) : (
        <MarkdownInput
          label={kind === 'exercise' ? 'Instructions' : 'Text'}
          {...form.getInputProps('bodyMd')}
          value={form.values.bodyMd}
        />
      )}
    </FormDialog>
  );
}
