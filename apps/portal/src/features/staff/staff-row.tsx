import { Text } from '@mantine/core';
import type { Staff } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { PersonSummary } from '../../components/person-summary';
import { Pill } from '../../components/pill';
import { useSession } from '../session/use-session';
import { RolePill } from './role-pill';
import { StaffActions } from './staff-actions';
import { STAFF_ROLES } from './staff-roles';

export function StaffRow({ staff }: { staff: Staff }): ReactNode {
  const isCurrentUser = useSession().staff.id === staff.id;
  return (
    <tr>
      <td>
        <PersonSummary person={staff} isInactive={!staff.active}>
          {staff.name}{' '}
          {isCurrentUser && (
            <Text span size="md" c="dimmed">
              (you)
            </Text>
          )}
        </PersonSummary>
      </td>
      <td>{staff.active ? <Pill tone="food">Active</Pill> : <Pill>Removed</Pill>}</td>
      <td>
        <RolePill role={staff.role} />
      </td>
      <td>
        <Text c="dimmed">{staff.active ? STAFF_ROLES[staff.role].access : 'None'}</Text>
      </td>
      <td>
        <StaffActions staff={staff} />
      </td>
    </tr>
  );
}
