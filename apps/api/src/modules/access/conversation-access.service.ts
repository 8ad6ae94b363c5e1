import { Inject, Injectable } from '@nestjs/common';
import type { AuditAction } from '@sorrel/contracts';
import { and, eq, sql } from 'drizzle-orm';

import { DATABASE, type Database, type Transaction } from '../../database/database';
import { lockPatientRow } from '../patients/patient-rows';
import { patients, type PatientRow } from '../patients/patients.table';
import { staffMembers } from '../staff/staff.table';
import type { Participant } from './participant';
import {
  createPatientAccessFilter,
  createPatientNotFoundException,
  PatientAccessService,
} from './patient-access.service';

function assertOwnConversation(patient: PatientRow, patientId: string): void {
  if (patient.id !== patientId) throw createPatientNotFoundException(patientId);
}

/** Admits a patient to her own conversation, and staff by the rule of `PatientAccessService`. */
@Injectable()
export class ConversationAccessService {
  // Prepared, because every instance runs it for every event.
  private readonly authorizedStaffQuery;

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly patientAccessService: PatientAccessService,
  ) {
    this.authorizedStaffQuery = database
      .select({ id: staffMembers.id })
      .from(patients)
      .innerJoin(staffMembers, createPatientAccessFilter(staffMembers))
      .where(and(eq(patients.id, sql.placeholder('patientId')), eq(staffMembers.active, true)))
      .prepare('list_authorized_staff');
  }

  /** Checks access and, for staff, appends the audit event. */
  async authorizeAction(
    participant: Participant,
    patientId: string,
    action: AuditAction,
  ): Promise<void> {
    if ('patient' in participant) assertOwnConversation(participant.patient, patientId);
    else await this.patientAccessService.authorizeRead(participant.staff, patientId, action);
  }

  /** Checks access without appending an audit event. */
  async assertAccess(participant: Participant, patientId: string): Promise<void> {
    if ('patient' in participant) {
      assertOwnConversation(participant.patient, patientId);
      return;
    }
    const staffIds = await this.listAuthorizedStaffIds(patientId);
    if (!staffIds.includes(participant.staff.id)) throw createPatientNotFoundException(patientId);
  }

  /** Checks access, then runs `runQueries` under the patient's row lock. */
  runTransaction<Result>(
    participant: Participant,
    patientId: string,
    action: AuditAction,
    runQueries: (transaction: Transaction, patient: PatientRow) => Promise<Result>,
  ): Promise<Result> {
    if ('staff' in participant) {
      const { staff } = participant;
      return this.patientAccessService.runTransaction(staff, patientId, action, runQueries);
    }
    assertOwnConversation(participant.patient, patientId);
    return this.database.transaction(async (transaction) =>
      runQueries(transaction, await lockPatientRow(transaction, patientId)),
    );
  }

  async listAuthorizedStaffIds(patientId: string): Promise<string[]> {
    return (await this.authorizedStaffQuery.execute({ patientId })).map(({ id }) => id);
  }
}
