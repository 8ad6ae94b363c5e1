import { TextInput } from '@mantine/core';
import { hasErrorReason } from '@sorrel/client';
import { templateInputSchema, type CalendarDate, type PlanItem } from '@sorrel/contracts';
import { createTemplateItems } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { IoBookmark } from 'react-icons/io5';

import { overwriteTemplate, saveTemplate } from '../../../api/templates';
import { FormDialog } from '../../../components/form-dialog';
import { showToast } from '../../../components/toast';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { formatCount } from '../../../text-formats';
import { createId } from '../editor-actions';
import { useEditor } from '../editor-context';

const schema = templateInputSchema.pick({ name: true });

interface SaveTemplateDialogProps {
  items: readonly PlanItem[];
  startDate: CalendarDate;
}

export function SaveTemplateDialog({ items, startDate }: SaveTemplateDialogProps): ReactNode {
  const { closeDialog } = useEditor();
  const [templateId] = useState(createId);
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const form = useSchemaForm({
    schema,
    initialValues: { name: onlyItem?.title ?? '' },
    onSubmit: async ({ name }) => {
      const input = { name, items: createTemplateItems(items, onlyItem?.date ?? startDate) };
      try {
        await saveTemplate(templateId, { ...input, revision: 0 });
      } catch (error) {
        if (!hasErrorReason(error, 'revision_conflict')) throw error;
        // An earlier attempt with another name was stored, although its response was lost.
        await overwriteTemplate(templateId, input);
      }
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
