import { randomUUID } from 'node:crypto';

import type { Transaction } from '../../../apps/api/src/database/database';
import {
  journalComments,
  journalEntries,
} from '../../../apps/api/src/modules/journal/journal.table';
import { incrementChangeSequence } from '../../../apps/api/src/modules/patients/patient-rows';
import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../content/accounts';
import { JOURNAL_ENTRIES } from '../content/journal';
import { getPastTimestamp, type SeedTime } from '../seed-time';

export async function insertJournal(transaction: Transaction, seedTime: SeedTime): Promise<void> {
  const patientId = PATIENT_ACCOUNTS.history.id;
  for (const { daysAgo, comments = [], ...entry } of JOURNAL_ENTRIES) {
    const entryId = randomUUID();
    const createdAt = getPastTimestamp(seedTime, daysAgo, '20:45');
    await transaction.insert(journalEntries).values({
      ...entry,
      id: entryId,
      patientId,
      createdAt,
      updatedAt: createdAt,
      changeSequence: await incrementChangeSequence(transaction, patientId),
    });
    for (const [index, { role, body }] of comments.entries()) {
      await transaction.insert(journalComments).values({
        patientId,
        entryId,
        body,
        staffId: STAFF_ACCOUNTS[role].id,
        createdAt: getPastTimestamp(seedTime, daysAgo - 1, `${10 + index}:20`),
      });
    }
  }
}
