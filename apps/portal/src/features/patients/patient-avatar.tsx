import type { Patient } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/avatar';

interface PatientAvatarProps {
  patient: Pick<Patient, 'name' | 'status'>;
  size?: number;
}

export function PatientAvatar({ patient, size }: PatientAvatarProps): ReactNode {
  const tone = patient.status === 'inactive' ? 'neutral' : undefined;
  return <Avatar name={patient.name} tone={tone} size={size} />;
}
