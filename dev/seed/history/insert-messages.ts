import { randomUUID } from 'node:crypto';

import type { Transaction } from '../../../apps/api/src/database/database';
import { messages } from '../../../apps/api/src/modules/messages/messages.table';
import { updatePatientRow } from '../../../apps/api/src/modules/patients/patient-rows';
import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../content/accounts';
import { MESSAGES } from '../content/messages';
import { getPastTimestamp, type SeedTime } from '../seed-time';

export async function insertMessages(transaction: Transaction, seedTime: SeedTime): Promise<void> {
  const patientId = PATIENT_ACCOUNTS.history.id;
  const rows = MESSAGES.map(({ daysAgo, time, role, text }, index) => ({
    id: randomUUID(),
    patientId,
    sequence: index + 1,
    staffId: role === 'patient' ? null : STAFF_ACCOUNTS[role].id,
    text,
    sentAt: getPastTimestamp(seedTime, daysAgo, time),
  }));
  // A message is read when the next one is sent. The last one, the patient's, stays unread.
  await transaction
    .insert(messages)
    .values(rows.map((row, index) => ({ ...row, readAt: rows[index + 1]?.sentAt })));
  await updatePatientRow(transaction, patientId, {
    messageSequence: rows.length,
    unreadByStaffCount: 1,
  });
}
