import type { ComponentProps, ReactElement } from 'react';
import {
  Controller,
  useFormState,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Fields to validate again when this one changes after a submit. */
  dependentNames?: readonly FieldPath<Values>[];
}

/** A `TextField` whose text and error belong to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentNames = [],
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { isSubmitted } = useFormState({ control });
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: isSubmitted ? [...dependentNames] : undefined }}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
