import type { ReactNode } from 'react';
import { IoPersonAdd, IoPersonRemove } from 'react-icons/io5';

import { useDeactivatePatientMutation, useReactivatePatientMutation } from '../../api/patients';
import { ConfirmDialog } from '../../components/confirm-dialog';
import type { PatientDialogProps } from './patient-dialog-props';

export function DeactivatePatientDialog({ patient, onClose }: PatientDialogProps): ReactNode {
  const deactivateMutation = useDeactivatePatientMutation(patient.id);
  return (
    <ConfirmDialog
      title="Deactivate patient?"
      icon={IoPersonRemove}
      tone="danger"
      confirmLabel="Deactivate"
      onConfirm={deactivateMutation.mutateAsync}
      onClose={onClose}
    >
      <strong>{patient.name}</strong> will be signed out and can no longer use the app. Her plan,
      logs, journal and messages stay here, and you can reactivate her at any time.
    </ConfirmDialog>
  );
}

export function ReactivatePatientDialog({ patient, onClose }: PatientDialogProps): ReactNode {
  const reactivateMutation = useReactivatePatientMutation(patient.id);
  return (
    <ConfirmDialog
      title="Reactivate patient?"
      icon={IoPersonAdd}
      confirmLabel="Reactivate"
      onConfirm={reactivateMutation.mutateAsync}
      onClose={onClose}
    >
      <strong>{patient.name}</strong> will be able to sign in again and see her plan and records.
    </ConfirmDialog>
  );
}
