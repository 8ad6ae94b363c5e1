import type { PatientStatus } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { Pill } from '../../components/pill';
import type { Tone } from '../../theme/tones';
import { STATUS_LABELS } from './patient-statuses';

const STATUS_TONES: Record<PatientStatus, Tone> = {
  active: 'food',
  invited: 'sleep',
  inactive: 'neutral',
};

export function StatusPill({ status }: { status: PatientStatus }): ReactNode {
  return <Pill tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Pill>;
}
