import { DAY_MS, DAYS_PER_WEEK, getTemplateOverview, getWeekStart } from '@sorrel/domain';

import type { Database, Transaction } from '../../apps/api/src/database/database';
import { clinics } from '../../apps/api/src/modules/clinic/clinic.table';
import { invitations, patients } from '../../apps/api/src/modules/patients/patients.table';
import { staffMembers } from '../../apps/api/src/modules/staff/staff.table';
import { templates } from '../../apps/api/src/modules/templates/templates.table';
import { CARE_TEAM_IDS, CLINIC_NAME, PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from './content/accounts';
import { PROGRAM_TARGETS } from './content/program';
import { TEMPLATES } from './content/templates';
import { insertPlanVersion } from './insert-plan-version';
import { getSeedDate, type SeedTime } from './seed-time';

async function insertInvitedPatient(
  transaction: Transaction,
  { now, timeZone }: SeedTime,
): Promise<void> {
  const account = PATIENT_ACCOUNTS.invited;
  await transaction
    .insert(patients)
    .values({ ...account, timeZone, assignedStaffIds: CARE_TEAM_IDS });
  await transaction.insert(invitations).values({
    patientId: account.id,
    createdAt: now.toISOString(),
    expiresAt: new Date(now.getTime() + DAYS_PER_WEEK * DAY_MS).toISOString(),
    deliveryStatus: 'sent',
  });
}

async function insertActivePatient(transaction: Transaction, seedTime: SeedTime): Promise<void> {
  const account = PATIENT_ACCOUNTS.active;
  await transaction.insert(patients).values({
    ...account,
    timeZone: seedTime.timeZone,
    assignedStaffIds: CARE_TEAM_IDS,
    status: 'active',
    disclaimerAcceptedAt: seedTime.now.toISOString(),
    birthDate: '1972-06-14',
    heightCm: 166,
    allergens: ['tree nuts'],
  });
  await insertPlanVersion(transaction, {
    patientId: account.id,
    staffId: STAFF_ACCOUNTS.provider.id,
    startDate: getWeekStart(getSeedDate(seedTime)),
    version: 1,
    targets: PROGRAM_TARGETS,
    note: 'Welcome, Dana. Here are your first four weeks, with no tree nuts. Tell us what you’d like to swap.',
  });
}

/**
 * Does nothing when the database holds a clinic. Rows are inserted directly because each service
 * commits on its own, and one transaction leaves nothing behind if the seed is interrupted.
 */
export function seedClinic(database: Database, seedTime: SeedTime): Promise<void> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(clinics)
      .values({ name: CLINIC_NAME, timeZone: seedTime.timeZone })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    await transaction.insert(staffMembers).values(Object.values(STAFF_ACCOUNTS));
    await insertInvitedPatient(transaction, seedTime);
    await insertActivePatient(transaction, seedTime);
    await transaction.insert(templates).values(
      TEMPLATES.map((template) => ({
        ...template,
        overview: getTemplateOverview(template.items),
        updatedAt: seedTime.now.toISOString(),
      })),
    );
  });
}
