import { Button, Group, Text, TextInput, Title } from '@mantine/core';
import { codeSignInSchema } from '@sorrel/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoMail } from 'react-icons/io5';

import { describeError } from '../../api/describe-error';
import { staffApi } from '../../api/staff-api';
import { Callout } from '../../components/callout';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { startSession } from './session-actions';

interface CodeFormProps {
  email: string;
  onBack: () => void;
}

export function CodeForm({ email, onBack }: CodeFormProps): ReactNode {
  const resendMutation = useMutation({ mutationFn: () => staffApi.requestCode({ email }) });
  const form = useSchemaForm({
    schema: codeSignInSchema,
    initialValues: { email, code: '' },
    onSubmit: async (credentials) => startSession(await staffApi.signInWithCode(credentials)),
  });

  return (
    <Form form={form}>
      <div>
        <Title size="h2">Check your email</Title>
        <Text c="dimmed" mt={4}>
          If <strong>{email}</strong> belongs to a staff account, a code is on its way.
        </Text>
      </div>
      <TextInput
        label="One-time code"
        description="No email? Check spam or ask your clinic admin."
        autoComplete="one-time-code"
        autoFocus
        spellCheck={false}
        styles={{ input: { fontWeight: 600, letterSpacing: '0.2em', textTransform: 'uppercase' } }}
        {...form.getInputProps('code')}
      />
      {resendMutation.isSuccess && (
        <Callout tone="food" icon={IoMail}>
          We’ve requested a new code for you.
        </Callout>
      )}
      {resendMutation.isError && (
        <Callout tone="danger">{describeError(resendMutation.error).message}</Callout>
      )}
      <Button type="submit" loading={form.submitting}>
        Sign in
      </Button>
      <Group gap="xs" grow>
        <Button variant="subtle" onClick={onBack}>
          Change email
        </Button>
        <Button
          variant="subtle"
          loading={resendMutation.isPending}
          onClick={() => resendMutation.mutate()}
        >
          Send a new code
        </Button>
      </Group>
    </Form>
  );
}
