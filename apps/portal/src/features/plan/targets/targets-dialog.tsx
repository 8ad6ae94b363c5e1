import { SimpleGrid, TextInput } from '@mantine/core';
import { getUnitSymbol } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoFlag } from 'react-icons/io5';

import { FormDialog } from '../../../components/form-dialog';
import { NumberTextInput } from '../../../forms/number-text-input';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { usePatient } from '../../patient-detail/use-patient';
import { createTargetsFormSchema, getTargetsFormValues, type PlanSettings } from './targets-form';

interface TargetsDialogProps {
  settings: PlanSettings;
  onSave: (settings: PlanSettings) => void;
  onClose: () => void;
}

export function TargetsDialog({ settings, onSave, onClose }: TargetsDialogProps): ReactNode {
  const { unitSystem } = usePatient();
  const form = useSchemaForm({
    schema: createTargetsFormSchema(settings, unitSystem),
    initialValues: getTargetsFormValues(settings, unitSystem),
    onSubmit: (newSettings) => {
      onSave(newSettings);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Daily targets"
      description="They apply once you publish. Past days keep theirs."
      icon={IoFlag}
      width={640}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <SimpleGrid cols={4} spacing="sm" verticalSpacing="md">
        <NumberTextInput data-autofocus label="Calories (kcal)" {...form.getInputProps('kcal')} />
        <NumberTextInput
          label="Protein (g)"
          placeholder="Optional"
          {...form.getInputProps('proteinG')}
        />
        <NumberTextInput
          label="Fiber (g)"
          placeholder="Optional"
          {...form.getInputProps('fiberG')}
        />
        <NumberTextInput
          label="Calcium (mg)"
          placeholder="Optional"
          {...form.getInputProps('calciumMg')}
        />
        <NumberTextInput label="Steps" {...form.getInputProps('steps')} />
        <NumberTextInput
          label={`Water (${getUnitSymbol('volume', unitSystem)})`}
          {...form.getInputProps('waterMl')}
        />
        <NumberTextInput label="Sleep (hours)" {...form.getInputProps('sleepMin')} />
        <NumberTextInput
          label={`Weight goal (${getUnitSymbol('weight', unitSystem)})`}
          placeholder="Optional"
          {...form.getInputProps('weightGoalKg')}
        />
      </SimpleGrid>
      <TextInput
        type="date"
        label="Plan start date"
        description="Before this date, her app says that the plan hasn’t started yet."
        {...form.getInputProps('startDate')}
        error={form.errors.startDate && 'Choose a date within a year of the current start date.'}
      />
    </FormDialog>
  );
}
