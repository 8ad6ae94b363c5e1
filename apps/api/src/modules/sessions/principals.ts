import type { Staff } from '@sorrel/contracts';

import { ApiException } from '../../common/api-exception';
import type { PatientRow } from '../patients/patients.table';

export type AccountType = 'patient' | 'staff';

export interface PatientPrincipal {
  sessionId: string;
  patient: PatientRow;
  clinicName: string;
}

export interface StaffPrincipal {
  sessionId: string;
  staff: Staff;
  clinic: { name: string; timeZone: string };
}

export function assertDisclaimerAccepted({ patient }: PatientPrincipal): void {
  if (patient.disclaimerAcceptedAt === null) {
    throw new ApiException('disclaimer_required', 'The patient has not accepted the disclaimer');
  }
}

export function assertNotDeactivated(patient: PatientRow): void {
  if (patient.status === 'inactive') {
    throw new ApiException('not_patient', "The patient's status is inactive");
  }
}
