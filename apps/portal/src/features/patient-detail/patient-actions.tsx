import type { Patient } from '@sorrel/contracts';
import { useState, type ReactNode } from 'react';
import {
  IoCreateOutline,
  IoPeopleOutline,
  IoPersonAddOutline,
  IoPersonRemoveOutline,
} from 'react-icons/io5';

import { ActionMenu } from '../../components/action-menu';
import { useIsAdmin } from '../session/use-session';
import { CareTeamDialog } from './care-team-dialog';
import { EditPatientDialog } from './edit-patient-dialog';
import { DeactivatePatientDialog, ReactivatePatientDialog } from './patient-status-dialogs';

type DialogName = 'edit' | 'careTeam' | 'deactivate' | 'reactivate';

export function PatientActions({ patient }: { patient: Patient }): ReactNode {
  const isAdmin = useIsAdmin();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const isInactive = patient.status === 'inactive';
  const dialogProps = { patient, onClose: (): void => setDialogName(null) };

  return (
    <>
      <ActionMenu
        label="Manage patient"
        actions={[
          {
            label: 'Edit details and allergens',
            icon: IoCreateOutline,
            onSelect: () => setDialogName('edit'),
          },
          {
            label: 'Change care team',
            icon: IoPeopleOutline,
            isHidden: !isAdmin,
            onSelect: () => setDialogName('careTeam'),
          },
          {
            label: 'Deactivate',
            icon: IoPersonRemoveOutline,
            isHidden: isInactive,
            onSelect: () => setDialogName('deactivate'),
          },
          {
            label: 'Reactivate',
            icon: IoPersonAddOutline,
            isHidden: !isInactive,
            onSelect: () => setDialogName('reactivate'),
          },
        ]}
      />
      {dialogName === 'edit' && <EditPatientDialog {...dialogProps} />}
      {dialogName === 'careTeam' && <CareTeamDialog {...dialogProps} />}
      {dialogName === 'deactivate' && <DeactivatePatientDialog {...dialogProps} />}
      {dialogName === 'reactivate' && <ReactivatePatientDialog {...dialogProps} />}
    </>
  );
}
