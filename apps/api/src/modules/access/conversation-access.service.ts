import { Inject, Injectable } from '@nestjs/common';
import type { AuditAction, Staff } from '@sorrel/contracts';
import { eq, sql } from 'drizzle-orm';

import { DATABASE, type Database, type Transaction } from '../../database/database';
import { lockPatientRow } from '../patients/patient-rows';
import { patients, type PatientRow } from '../patients/patients.table';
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
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly patientAccessService: PatientAccessService,
  ) {}

  /** Checks access and, for staff, appends the audit event. */
  async authorizeAction(
    participant: Participant,
    patientId: string,
    action: AuditAction,
  ): Promise<void> {
    if ('patient' in participant) assertOwnConversation(participant.patient, patientId);
    else await this.patientAccessService.authorizeRead(participant.staff, patientId, action);
  }

  /** Checks access without an audit event, for an action that reads and stores nothing. */
  async assertAccess(participant: Participant, patientId: string): Promise<void> {
    if ('patient' in participant) {
      assertOwnConversation(participant.patient, patientId);
      return;
    }
    const staffIds = await this.listAuthorizedStaffIds([participant.staff], patientId);
    if (staffIds.length === 0) throw createPatientNotFoundException(patientId);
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

  /** Evaluates the access rule for all of `staffMembers` in one query, with a column for each. */
  async listAuthorizedStaffIds(staffMembers: Staff[], patientId: string): Promise<string[]> {
    if (staffMembers.length === 0) return [];
    const columns = Object.fromEntries(
      staffMembers.map((staff) => [staff.id, createPatientAccessFilter(staff) ?? sql`true`]),
    );
    const [hasAccessByStaffId] = await this.database
      .select(columns)
      .from(patients)
      .where(eq(patients.id, patientId));
    return Object.keys(columns).filter((staffId) => hasAccessByStaffId?.[staffId] === true);
  }
}
