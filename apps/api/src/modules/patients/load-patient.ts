import type { Patient } from '@sorrel/contracts';
import { and, eq, inArray } from 'drizzle-orm';

import type { Clock } from '../../common/clock';
import type { Database } from '../../database/database';
import { staffMembers } from '../staff/staff.table';
import { getPatientDate, toPatientBase } from './patient-rows';
import { invitationColumns, invitations, type PatientRow } from './patients.table';

/** Completes a patient's row with her care team and invitation. */
export async function loadPatient(
  database: Database,
  clock: Clock,
  patient: PatientRow,
): Promise<Patient> {
  const [careTeam, [invitation = null]] = await Promise.all([
    database
      .select({ id: staffMembers.id, name: staffMembers.name, role: staffMembers.role })
      .from(staffMembers)
      .where(and(inArray(staffMembers.id, patient.assignedStaffIds), eq(staffMembers.active, true)))
      .orderBy(staffMembers.name),
    database
      .select(invitationColumns)
      .from(invitations)
      .where(eq(invitations.patientId, patient.id)),
  ]);
  return {
    ...toPatientBase(patient),
    currentDate: getPatientDate(patient, clock),
    unreadMessageCount: patient.unreadByStaffCount,
    allergens: patient.allergens,
    careTeam,
    invitation: patient.status === 'invited' ? invitation : null,
  };
}
