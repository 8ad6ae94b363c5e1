import { Autocomplete, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import { intensitySchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { NumberTextInput } from '../../../forms/number-text-input';
import type { ItemFormValues } from './item-form-values';
import classes from './item-form.module.css';

const COMMON_EXERCISE_TYPES = ['Strength', 'Cardio', 'Mobility', 'Balance', 'Pelvic floor'];
const INTENSITY_OPTIONS = [
  { value: '', label: 'Not set' },
  ...intensitySchema.options.map((value) => ({ value, label: upperFirst(value) })),
];

export function ExerciseFields({ form }: { form: UseFormReturnType<ItemFormValues> }): ReactNode {
  return (
    <div className={classes.columns}>
      <Autocomplete
        label="Type"
        data={COMMON_EXERCISE_TYPES}
        {...form.getInputProps('exerciseType')}
      />
      <NumberTextInput label="Minutes" {...form.getInputProps('durationMin')} />
      <NativeSelect
        label="Intensity"
        data={INTENSITY_OPTIONS}
        {...form.getInputProps('intensity')}
      />
      <TextInput
        type="url"
        label="Video link (optional)"
        placeholder="https://"
        className={classes.half}
        {...form.getInputProps('videoUrl')}
      />
    </div>
  );
}
