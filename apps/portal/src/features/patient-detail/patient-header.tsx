import { ActionIcon, Group, Text, Title } from '@mantine/core';
import type { Patient } from '@sorrel/contracts';
import { useState, type ReactNode } from 'react';
import { IoArrowBack, IoWarning } from 'react-icons/io5';
import { Link, useLocation } from 'react-router';

import { Avatar } from '../../components/avatar';
import { Pill } from '../../components/pill';
import { StatusPill } from '../patients/status-pill';
import { describePatient } from './describe-patient';
import { PatientActions } from './patient-actions';
import classes from './patient-header.module.css';
import { PatientTabs } from './patient-tabs';

/** The list passes its query string as location state, which a later tab change would drop. */
function useListPath(): string {
  const [listSearch] = useState<unknown>(useLocation().state);
  return typeof listSearch === 'string' ? `/patients${listSearch}` : '/patients';
}

export function PatientHeader({ patient }: { patient: Patient }): ReactNode {
  const listPath = useListPath();
  return (
    <div className={classes.header}>
      <div className={classes.identity}>
        <ActionIcon component={Link} to={listPath} aria-label="Back to patients">
          <IoArrowBack />
        </ActionIcon>
        <Avatar
          name={patient.name}
          tone={patient.status === 'inactive' ? 'neutral' : undefined}
          size={48}
        />
        <div>
          <Group gap="2px 8px">
            <Title size="h2" mr={4} lineClamp={2}>
              {patient.name}
            </Title>
            <StatusPill status={patient.status} />
            {patient.allergens.length > 0 && (
              <Pill tone="danger" icon={IoWarning}>
                Allergy: {patient.allergens.join(', ')}
              </Pill>
            )}
          </Group>
          <Text c="dimmed">{describePatient(patient)}</Text>
        </div>
      </div>
      <div className={classes.navigation}>
        <PatientTabs unreadMessageCount={patient.unreadMessageCount} />
        <PatientActions patient={patient} />
      </div>
    </div>
  );
}
