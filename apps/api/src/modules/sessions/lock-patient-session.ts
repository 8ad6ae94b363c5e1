import { eq } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import type { Transaction } from '../../database/database';
import { lockPatientRow } from '../patients/patient-rows';
import type { PatientRow } from '../patients/patients.table';
import { assertNotDeactivated, type PatientPrincipal } from './principals';
import { sessions } from './sessions.table';

/**
 * Locks the patient's row for a write that refers to her session. Whatever ends a session takes
 * the same lock, so the write can neither outlive the session nor deadlock with its deletion.
 */
export async function lockPatientSession(
  transaction: Transaction,
  principal: PatientPrincipal,
): Promise<PatientRow> {
  const patient = await lockPatientRow(transaction, principal.patient.id);
  assertNotDeactivated(patient);
  if ((await transaction.$count(sessions, eq(sessions.id, principal.sessionId))) === 0) {
    throw new ApiException('session_expired', 'The session ended during the request');
  }
  return patient;
}
