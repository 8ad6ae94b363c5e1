import { Group, Text } from '@mantine/core';
import type { PatientSummary } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoChatbubble, IoChevronForward } from 'react-icons/io5';
import { Link, useLocation } from 'react-router';

import { PersonSummary } from '../../components/person-summary';
import { Pill } from '../../components/pill';
import { useSession } from '../session/use-session';
import { PatientFlags } from './patient-flags';
import classes from './patient-row.module.css';
import { formatLastLog, formatPlanDetail } from './patient-summary-formats';
import { StatusPill } from './status-pill';

export function PatientRow({ patient }: { patient: PatientSummary }): ReactNode {
  const { clinic } = useSession();
  // Passed to the patient's page, whose back link restores the list's filters.
  const listSearch = useLocation().search;
  const { id, name, status, planVersion, lastLog, unreadMessageCount } = patient;
  return (
    <tr className={classes.row}>
      <td>
        <PersonSummary person={patient} isInactive={status === 'inactive'}>
          <Link to={`/patients/${id}/plan`} state={listSearch} className={classes.rowLink}>
            {name}
          </Link>
        </PersonSummary>
      </td>
      <td>
        <StatusPill status={status} />
      </td>
      <td>
        {planVersion === null ? 'Not started' : `Version ${planVersion}`}
        <Text size="sm" c="dimmed">
          {formatPlanDetail(patient, clinic.timeZone)}
        </Text>
      </td>
      <td>
        {lastLog ? formatLastLog(lastLog, patient.currentDate) : <Text c="dimmed">None yet</Text>}
      </td>
      <td>
        {unreadMessageCount > 0 ? (
          <Link
            to={`/patients/${id}/messages`}
            state={listSearch}
            className={classes.messagesLink}
            aria-label={`${unreadMessageCount} unread`}
          >
            <Pill tone="accent" isFilled icon={IoChatbubble}>
              {unreadMessageCount}
            </Pill>
          </Link>
        ) : (
          <Text c="dimmed">–</Text>
        )}
      </td>
      <td>
        <Group gap="xs" justify="space-between" wrap="nowrap" c="dimmed" pr={6}>
          <PatientFlags patient={patient} />
          <IoChevronForward size={17} />
        </Group>
      </td>
    </tr>
  );
}
