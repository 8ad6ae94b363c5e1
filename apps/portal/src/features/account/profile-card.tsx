import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { PersonSummary } from '../../components/person-summary';
import { IDLE_TIMEOUT_MINUTES } from '../session/idle-timer';
import { useSession } from '../session/use-session';
import { RolePill } from '../staff/role-pill';
import { STAFF_ROLES } from '../staff/staff-roles';

export function ProfileCard(): ReactNode {
  const { staff, clinic } = useSession();
  const details = [
    { label: 'Role', value: <RolePill role={staff.role} /> },
    { label: 'Access', value: STAFF_ROLES[staff.role].access },
    { label: 'Clinic', value: clinic.name },
    { label: 'Clinic time zone', value: clinic.timeZone.replaceAll('_', ' ') },
    {
      label: 'Automatic sign-out',
      value: `After ${IDLE_TIMEOUT_MINUTES} minutes without activity`,
    },
  ];

  return (
    <Card aria-label="Profile" pb="xs">
      <PersonSummary person={staff} />
      <Box component="dl" mt={20} mb={0}>
        {details.map(({ label, value }) => (
          <Group key={label} wrap="nowrap" mih={52} py="xs" style={{ borderTop: 'var(--divider)' }}>
            <Text component="dt" c="dimmed" w={180} flex="none">
              {label}
            </Text>
            <Text component="dd" miw={0}>
              {value}
            </Text>
          </Group>
        ))}
      </Box>
    </Card>
  );
}
