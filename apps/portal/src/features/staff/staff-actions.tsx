import { Flex } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Staff } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import {
  IoCreateOutline,
  IoPersonAdd,
  IoPersonAddOutline,
  IoPersonRemove,
  IoPersonRemoveOutline,
} from 'react-icons/io5';

import { useDeactivateStaffMutation, useReactivateStaffMutation } from '../../api/staff';
import { ActionMenu } from '../../components/action-menu';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { EditStaffDialog } from './edit-staff-dialog';
import { STAFF_ROLES } from './staff-roles';

export function StaffActions({ staff }: { staff: Staff }): ReactNode {
  const [isEditOpen, editDialog] = useDisclosure();
  const [isRemoveOpen, removeDialog] = useDisclosure();
  const [isRestoreOpen, restoreDialog] = useDisclosure();
  const deactivateMutation = useDeactivateStaffMutation(staff.id);
  const reactivateMutation = useReactivateStaffMutation(staff.id);

  return (
    <Flex>
      <ActionMenu
        label={`Manage ${staff.name}`}
        actions={[
          { label: 'Edit name or role', icon: IoCreateOutline, onSelect: editDialog.open },
          staff.active
            ? { label: 'Remove', icon: IoPersonRemoveOutline, onSelect: removeDialog.open }
            : { label: 'Restore', icon: IoPersonAddOutline, onSelect: restoreDialog.open },
        ]}
      />
      {isEditOpen && <EditStaffDialog staff={staff} onClose={editDialog.close} />}
      {isRemoveOpen && (
        <ConfirmDialog
          title="Remove staff member?"
          icon={IoPersonRemove}
          tone="danger"
          confirmLabel="Remove"
          onConfirm={deactivateMutation.mutateAsync}
          onClose={removeDialog.close}
        >
          <strong>{staff.name}</strong> will be signed out and lose access to every patient. Their
          name stays on past plans, comments and messages.
        </ConfirmDialog>
      )}
      {isRestoreOpen && (
        <ConfirmDialog
          title="Restore staff member?"
          icon={IoPersonAdd}
          confirmLabel="Restore"
          onConfirm={reactivateMutation.mutateAsync}
          onClose={restoreDialog.close}
        >
          <strong>{staff.name}</strong> will be able to sign in again with the{' '}
          {STAFF_ROLES[staff.role].label} role.
        </ConfirmDialog>
      )}
    </Flex>
  );
}
