import { ActionIcon, Group, Text, Title } from '@mantine/core';
import type { Patient } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoArrowBack, IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';

import { Pill } from '../../components/pill';
import { PatientAvatar } from '../patients/patient-avatar';
import { StatusPill } from '../patients/status-pill';
import { describePatient } from './describe-patient';
import classes from './patient-header.module.css';
import { PatientTabs } from './patient-tabs';

export function PatientHeader({ patient }: { patient: Patient }): ReactNode {
  return (
    <div className={classes.header}>
      <div className={classes.identity}>
        <ActionIcon component={Link} to="/patients" aria-label="Back to patients">
          <IoArrowBack />
        </ActionIcon>
        <PatientAvatar patient={patient} size={48} />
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
      <PatientTabs unreadMessageCount={patient.unreadMessageCount} />
    </div>
  );
}
