import { Checkbox, Group, Text } from '@mantine/core';
import { careTeamInputSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoPeople } from 'react-icons/io5';

import { useUpdateCareTeamMutation } from '../../api/patients';
import { useStaffListQuery } from '../../api/staff';
import { Avatar } from '../../components/avatar';
import { FormDialog } from '../../components/form-dialog';
import { QueryState } from '../../components/query-state';
import { showToast } from '../../components/toast';
import { useSchemaForm } from '../../forms/use-schema-form';
import { RolePill } from '../staff/role-pill';
import type { PatientDialogProps } from './patient-dialog-props';

export function CareTeamDialog({ patient, onClose }: PatientDialogProps): ReactNode {
  const staffQuery = useStaffListQuery();
  const updateMutation = useUpdateCareTeamMutation(patient.id);
  const form = useSchemaForm({
    schema: careTeamInputSchema,
    initialValues: { staffIds: patient.careTeam.map((staff) => staff.id) },
    onSubmit: async (careTeam) => {
      await updateMutation.mutateAsync(careTeam);
      showToast('Care team saved');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Care team"
      description={patient.name}
      icon={IoPeople}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <QueryState query={staffQuery}>
        {(staffList) => (
          <Checkbox.Group
            label="Assigned staff"
            description="Only her care team and admins can see her records."
            {...form.getInputProps('staffIds')}
          >
            {staffList
              .filter((staff) => staff.active)
              .map((staff) => (
                <Checkbox.Card
                  key={staff.id}
                  value={staff.id}
                  aria-label={staff.name}
                  px="md"
                  py={10}
                  mb="xs"
                >
                  <Group gap="sm" wrap="nowrap">
                    <Checkbox.Indicator size="md" radius="xs" />
                    <Avatar name={staff.name} size={36} />
                    <Text fw={600} flex={1} miw={0}>
                      {staff.name}
                    </Text>
                    <RolePill role={staff.role} />
                  </Group>
                </Checkbox.Card>
              ))}
          </Checkbox.Group>
        )}
      </QueryState>
    </FormDialog>
  );
}
