import type { StaffRole } from '@sorrel/contracts';

import type { Tone } from '../../theme/tones';

export const STAFF_ROLES: Record<StaffRole, { label: string; tone: Tone; access: string }> = {
  provider: { label: 'Provider', tone: 'water', access: 'Assigned patients' },
  coach: { label: 'Coach', tone: 'activity', access: 'Assigned patients' },
  admin: {
    label: 'Admin',
    tone: 'accent',
    access: 'All patients, staff, templates and the audit log',
  },
};
