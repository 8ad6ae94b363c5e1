import type { Timestamp } from '@sorrel/contracts';
import { and, eq, gt, or } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { invitations, patients } from '../patients/patients.table';
import type { AccountType } from '../sessions/principals';
import { staffMembers } from '../staff/staff.table';

/**
 * Finds the account, if it may sign in, and locks its row, so that a sign-in cannot interleave
 * with a deactivation or a change of address.
 */
export async function lockAccount(
  transaction: Transaction,
  accountType: AccountType,
  key: { email: string } | { id: string },
  now: Timestamp,
): Promise<{ id: string; name: string } | undefined> {
  const table = accountType === 'staff' ? staffMembers : patients;
  const hasKey = 'id' in key ? eq(table.id, key.id) : eq(table.email, key.email);
  if (accountType === 'staff') {
    const [staff] = await transaction
      .select({ id: staffMembers.id, name: staffMembers.name })
      .from(staffMembers)
      .where(and(hasKey, eq(staffMembers.active, true)))
      .for('no key update');
    return staff;
  }
  const hasValidInvitation = and(eq(patients.status, 'invited'), gt(invitations.expiresAt, now));
  const [patient] = await transaction
    .select({ id: patients.id, name: patients.name })
    .from(patients)
    .leftJoin(invitations, eq(invitations.patientId, patients.id))
    .where(and(hasKey, or(eq(patients.status, 'active'), hasValidInvitation)))
    .for('no key update', { of: patients });
  return patient;
}
