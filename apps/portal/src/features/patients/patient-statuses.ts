import type { PatientStatus } from '@sorrel/contracts';

/** In display order. */
export const PATIENT_STATUSES: readonly PatientStatus[] = ['active', 'invited', 'inactive'];

export const STATUS_LABELS: Record<PatientStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  inactive: 'Inactive',
};
