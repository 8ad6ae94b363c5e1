import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface ContactFieldsProps {
  form: { getInputProps: (path: 'name' | 'email') => TextInputProps };
  emailHint: string;
}

/** Autofill is off because these fields describe someone other than the user. */
export function ContactFields({ form, emailHint }: ContactFieldsProps): ReactNode {
  return (
    <>
      <TextInput
        label="Full name"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput
        label="Email"
        type="email"
        autoComplete="off"
        description={emailHint}
        {...form.getInputProps('email')}
      />
    </>
  );
}
