import type { StaffRole } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { Pill } from '../../components/pill';
import { STAFF_ROLES } from './staff-roles';

export function RolePill({ role }: { role: StaffRole }): ReactNode {
  return <Pill tone={STAFF_ROLES[role].tone}>{STAFF_ROLES[role].label}</Pill>;
}
