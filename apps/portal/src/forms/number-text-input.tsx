import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Unlike Mantine's NumberInput, this keeps every typed character for the schema to validate. */
export function NumberTextInput(props: TextInputProps): ReactNode {
  return <TextInput inputMode="decimal" autoComplete="off" {...props} />;
}
