import { TextInput } from '@mantine/core';
import { templateInputSchema, type CalendarDate, type PlanItem } from '@sorrel/contracts';
import { createTemplateItems } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoBookmark } from 'react-icons/io5';

import { createTemplate } from '../../../api/templates';
import { FormDialog } from '../../../components/form-dialog';
import { showToast } from '../../../components/toast';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useEditor } from '../editor-context';
import { formatCount } from '../item-text';

const schema = templateInputSchema.pick({ name: true });

interface SaveTemplateDialogProps {
  items: readonly PlanItem[];
  startDate: CalendarDate;
}

export function SaveTemplateDialog({ items, startDate }: SaveTemplateDialogProps): ReactNode {
  const { closeDialog } = useEditor();
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const form = useSchemaForm({
    schema,
    initialValues: { name: onlyItem?.title ?? '' },
    onSubmit: async ({ name }) => {
      await createTemplate({
        name,
        items: createTemplateItems(items, onlyItem?.date ?? startDate),
      });
      showToast(`Saved “${name}” as a template.`);
      closeDialog();
    },
  });

  return (
    <FormDialog
      title="Save as template"
      description={formatCount(items.length, 'item')}
      icon={IoBookmark}
      form={form}
      submitLabel="Save template"
      onClose={closeDialog}
    >
      <TextInput
        data-autofocus
        label="Template name"
        description="All staff can read templates. Check that the items don’t name a patient."
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}
