import { staffInputSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoPersonAdd } from 'react-icons/io5';

import { useCreateStaffMutation } from '../../api/staff';
import { FormDialog } from '../../components/form-dialog';
import { showToast } from '../../components/toast';
import { ContactFields } from '../../forms/contact-fields';
import { useSchemaForm } from '../../forms/use-schema-form';
import { RoleInput } from './role-input';

export function AddStaffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const createMutation = useCreateStaffMutation();
  const form = useSchemaForm({
    schema: staffInputSchema,
    initialValues: { name: '', email: '', role: 'provider' },
    onSubmit: async (input) => {
      const staff = await createMutation.mutateAsync(input);
      showToast(`${staff.name} can now sign in`);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Add staff member"
      description="They get no invitation, so send them this portal’s link."
      icon={IoPersonAdd}
      form={form}
      submitLabel="Add"
      onClose={onClose}
    >
      <ContactFields form={form} emailHint="They’ll sign in with a code sent to this address." />
      <RoleInput {...form.getInputProps('role')} />
    </FormDialog>
  );
}
