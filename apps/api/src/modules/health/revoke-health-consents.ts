import type { Transaction } from '../../database/database';
import { lockPatientRow, updatePatientRow } from '../patients/patient-rows';

/** Turns off the types that an ended session granted, which no device can import any more. */
export async function revokeHealthConsents(
  transaction: Transaction,
  patientId: string,
  sessionId: string,
): Promise<void> {
  const { healthConsents } = await lockPatientRow(transaction, patientId);
  const remainingConsents = Object.entries(healthConsents).filter(
    ([, consent]) => consent.sessionId !== sessionId,
  );
  await updatePatientRow(transaction, patientId, {
    healthConsents: Object.fromEntries(remainingConsents),
  });
}
