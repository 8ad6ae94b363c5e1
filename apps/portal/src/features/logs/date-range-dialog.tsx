import { SimpleGrid, TextInput } from '@mantine/core';
import { dateRangeSchema, type DateRange } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { FormDialog } from '../../components/form-dialog';
import { useSchemaForm } from '../../forms/use-schema-form';

interface DateRangeDialogProps {
  range: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeDialog({ range, onSelect, onClose }: DateRangeDialogProps): ReactNode {
  const form = useSchemaForm({
    schema: dateRangeSchema,
    initialValues: range,
    onSubmit: (selectedRange) => {
      onSelect(selectedRange);
      onClose();
    },
  });

  return (
    <FormDialog title="Choose dates" submitLabel="Show logs" form={form} onClose={onClose}>
      <SimpleGrid cols={2}>
        <TextInput
          label="First day"
          type="date"
          data-autofocus
          {...form.getInputProps('fromDate')}
        />
        <TextInput label="Last day" type="date" {...form.getInputProps('toDate')} />
      </SimpleGrid>
    </FormDialog>
  );
}
