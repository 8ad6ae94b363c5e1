import { TextInput } from '@mantine/core';
import { WebAuthnError } from '@simplewebauthn/browser';
import { ApiError } from '@sorrel/client';
import { passkeyRegistrationSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoKey } from 'react-icons/io5';

import { describeError } from '../../api/describe-error';
import { useRegisterPasskeyMutation } from '../../api/passkeys';
import { FormDialog } from '../../components/form-dialog';
import { useSchemaForm } from '../../forms/use-schema-form';

const passkeyNameSchema = passkeyRegistrationSchema.pick({ name: true });

function describeRegistrationError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.fieldErrors.passkeys
      ? 'You have too many passkeys. Remove one first.'
      : describeError(error).message;
  }
  if (
    error instanceof WebAuthnError &&
    error.code === 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED'
  ) {
    return 'This device already has a passkey for your account.';
  }
  return 'Your browser didn’t create the passkey. Try again, or use another device.';
}

export function AddPasskeyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const registerMutation = useRegisterPasskeyMutation();
  const form = useSchemaForm({
    schema: passkeyNameSchema,
    initialValues: { name: '' },
    describeSubmitError: describeRegistrationError,
    onSubmit: async ({ name }) => {
      await registerMutation.mutateAsync(name);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Add a passkey"
      description="Use a device that only you can unlock."
      icon={IoKey}
      form={form}
      submitLabel="Continue"
      onClose={onClose}
    >
      <TextInput
        label="Passkey name"
        description="A name you’ll recognize later, like “Work laptop”."
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}
