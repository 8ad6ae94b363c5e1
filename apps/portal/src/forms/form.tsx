import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { Callout } from '../components/callout';
import type { FormSubmission } from './use-schema-form';

interface FormProps {
  id?: string;
  form: FormSubmission;
  children: ReactNode;
}

export function Form({ id, form, children }: FormProps): ReactNode {
  return (
    <form id={id} noValidate onSubmit={form.handleSubmit}>
      <Stack>
        {form.submitError && <Callout tone="danger">{form.submitError}</Callout>}
        {children}
      </Stack>
    </form>
  );
}
