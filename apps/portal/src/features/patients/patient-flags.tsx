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
import { getInvitationState } from './invitation-state';
import { formatFlag } from './patient-summary-formats';

const FLAG_STYLES: Record<PatientFlag, { tone: Tone; icon: IconType }> = {
  no_logs: { tone: 'warning', icon: IoTimeOutline },
  no_plan: { tone: 'neutral', icon: IoDocumentOutline },
  plan_ending: { tone: 'water', icon: IoCalendarOutline },
  unpublished_draft: { tone: 'accent', icon: IoCreateOutline },
  unassigned: { tone: 'activity', icon: IoPeopleOutline },
};

export function PatientFlags({ patient }: { patient: PatientSummary }): ReactNode {
  const invitationState = patient.invitation && getInvitationState(patient.invitation);
  const hasInvitationFlag = invitationState === 'failed' || invitationState === 'expired';
  if (patient.flags.length === 0 && !hasInvitationFlag) return <span>–</span>;

  return (
    <Group gap="4px 8px" miw={0}>
      {invitationState === 'failed' && (
        <Pill tone="danger" icon={IoAlertCircleOutline}>
          Invitation not sent
        </Pill>
      )}
      {invitationState === 'expired' && (
        <Pill tone="warning" icon={IoMailOutline}>
          Invitation expired
        </Pill>
      )}
      {patient.flags.map((flag) => (
        <Pill key={flag} {...FLAG_STYLES[flag]}>
          {formatFlag(flag, patient)}
        </Pill>
      ))}
    </Group>
  );
}
