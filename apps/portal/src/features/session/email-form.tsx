import { Button, Text, TextInput, Title } from '@mantine/core';
import { codeRequestSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { staffApi } from '../../api/staff-api';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PasskeySignIn } from './passkey-sign-in';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const form = useSchemaForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    onSubmit: async (request) => {
      await staffApi.requestCode(request);
      onCodeSent(request.email);
    },
  });

  return (
    <Form form={form}>
      <div>
        <Title size="h2">Sign in to your clinic</Title>
        <Text c="dimmed" mt={4}>
          We’ll email you a one-time code.
        </Text>
      </div>
      <TextInput
        label="Work email"
        type="email"
        autoComplete="username"
        autoFocus
        {...form.getInputProps('email')}
      />
      <Button type="submit" loading={form.submitting}>
        Email me a code
      </Button>
      <PasskeySignIn />
    </Form>
  );
}
