import { Group } from '@mantine/core';
import type { PatientFlag, PatientSummary } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlertCircleOutline,
  IoCalendarOutline,
  IoCreateOutline,
  IoDocumentOutline,
  IoMailOutline,
  IoPeopleOutline,
  IoTimeOutline,
} from 'react-icons/io5';

import { Pill } from '../../components/pill';
import type { Tone } from '../../theme/tones';
import { formatFlag } from './patient-summary-formats';

const FLAG_STYLES: Record<PatientFlag, { tone: Tone; icon: IconType }> = {
  invitation_failed: { tone: 'danger', icon: IoAlertCircleOutline },
  invitation_expired: { tone: 'warning', icon: IoMailOutline },
  no_logs: { tone: 'warning', icon: IoTimeOutline },
  no_plan: { tone: 'neutral', icon: IoDocumentOutline },
  plan_ending: { tone: 'water', icon: IoCalendarOutline },
  unpublished_draft: { tone: 'accent', icon: IoCreateOutline },
  unassigned: { tone: 'activity', icon: IoPeopleOutline },
};

export function PatientFlags({ patient }: { patient: PatientSummary }): ReactNode {
  if (patient.flags.length === 0) return <span>–</span>;

  return (
    <Group gap="4px 8px" miw={0}>
      {patient.flags.map((flag) => (
        <Pill key={flag} {...FLAG_STYLES[flag]}>
          {formatFlag(flag, patient)}
        </Pill>
      ))}
    </Group>
  );
}
