import { TextInput } from '@mantine/core';
import { staffUpdateSchema, type Staff } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoCreate } from 'react-icons/io5';

import { useUpdateStaffMutation } from '../../api/staff';
import { FormDialog } from '../../components/form-dialog';
import { useSchemaForm } from '../../forms/use-schema-form';
import { RoleInput } from './role-input';

interface EditStaffDialogProps {
  staff: Staff;
  onClose: () => void;
}

export function EditStaffDialog({ staff, onClose }: EditStaffDialogProps): ReactNode {
  const updateMutation = useUpdateStaffMutation(staff.id);
  const form = useSchemaForm({
    schema: staffUpdateSchema,
    initialValues: { name: staff.name, role: staff.role },
    onSubmit: async (update) => {
      await updateMutation.mutateAsync(update);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Edit staff member"
      description={staff.email}
      icon={IoCreate}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput
        label="Full name"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <RoleInput {...form.getInputProps('role')} />
    </FormDialog>
  );
}
