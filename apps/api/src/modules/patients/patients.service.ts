import { Inject, Injectable } from '@nestjs/common';
import type { CareTeamInput, Patient, PatientInput, PatientUpdate, Staff } from '@sorrel/contracts';
import { and, eq, inArray } from 'drizzle-orm';

import { CLOCK, type Clock } from '../../common/clock';
import { createFieldException } from '../../common/validation';
import { DATABASE, type Database, type Transaction } from '../../database/database';
import { rethrowEmailConflict } from '../../database/database-errors';
import { getFirstRow } from '../../database/queries';
import { PatientAccessService } from '../access/patient-access.service';
import { auditEvents } from '../audit/audit.table';
import { SignInCodesService } from '../auth/sign-in-codes.service';
import { passkeys } from '../passkeys/passkeys.table';
import { publishEvent } from '../realtime/server-events';
import type { StaffPrincipal } from '../sessions/principals';
import { SessionsService } from '../sessions/sessions.service';
import { staffMembers } from '../staff/staff.table';
import { InvitationsService } from './invitations.service';
import { loadPatient } from './load-patient';
import { updatePatientRow } from './patient-rows';
import { patients, type PatientRow } from './patients.table';

interface WriteResult {
  patient: PatientRow;
  invitationCode?: string;
}

@Injectable()
export class PatientsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: PatientAccessService,
    private readonly codesService: SignInCodesService,
    private readonly invitationsService: InvitationsService,
    private readonly sessionsService: SessionsService,
  ) {}

  async getPatient(staff: Staff, patientId: string): Promise<Patient> {
    const patient = await this.accessService.authorizeRead(staff, patientId, 'patient.read');
    return loadPatient(this.database, this.clock, patient);
  }

  async invitePatient({ staff, clinic }: StaffPrincipal, input: PatientInput): Promise<Patient> {
    const result = await this.database.transaction(async (transaction) => {
      const patient = await transaction
        .insert(patients)
        .values({ ...input, timeZone: clinic.timeZone, assignedStaffIds: [staff.id] })
        .returning()
        .then(getFirstRow, rethrowEmailConflict);
      await transaction
        .insert(auditEvents)
        .values({ staffId: staff.id, patientId: patient.id, action: 'patient.invite' });
      return this.addInvitation(transaction, patient);
    });
    return this.completeWrite(result);
  }

  async resendInvitation(staff: Staff, patientId: string): Promise<Patient> {
    const result = await this.accessService.runTransaction(
      staff,
      patientId,
      'patient.invite',
      (transaction, patient) => {
        if (patient.status !== 'invited') {
          throw createFieldException('status', 'not_invited', `is ${patient.status}, not invited`);
        }
        return this.addInvitation(transaction, patient);
      },
    );
    return this.completeWrite(result);
  }

  async updatePatient(staff: Staff, patientId: string, update: PatientUpdate): Promise<Patient> {
    const result = await this.accessService.runTransaction(
      staff,
      patientId,
      'patient.update',
      async (transaction, previousPatient) => {
        const patient = await updatePatientRow(transaction, patientId, update).catch(
          rethrowEmailConflict,
        );
        await publishEvent(transaction, { type: 'patient.changed', patientId });
        if (patient.email === previousPatient.email) return { patient };

        // The previous address may belong to another person, so all access gained through it ends.
        await this.sessionsService.deleteAccountSessions(transaction, patientId);
        await updatePatientRow(transaction, patientId, { healthConsents: {} });
        await this.codesService.deleteCodes(transaction, patientId);
        await transaction.delete(passkeys).where(eq(passkeys.accountId, patientId));
        return patient.status === 'invited'
          ? this.addInvitation(transaction, patient)
          : { patient };
      },
    );
    return this.completeWrite(result);
  }

  async putCareTeam(staff: Staff, patientId: string, input: CareTeamInput): Promise<Patient> {
    const assignedStaffIds = [...new Set(input.staffIds)];
    const patient = await this.accessService.runTransaction(
      staff,
      patientId,
      'patient.assign',
      async (transaction) => {
        const activeStaffCount = await transaction.$count(
          staffMembers,
          and(inArray(staffMembers.id, assignedStaffIds), eq(staffMembers.active, true)),
        );
        if (activeStaffCount !== assignedStaffIds.length) {
          throw createFieldException(
            'staffIds',
            'invalid_value',
            'must all be ids of active staff',
          );
        }
        return updatePatientRow(transaction, patientId, { assignedStaffIds });
      },
    );
    return loadPatient(this.database, this.clock, patient);
  }

  private async addInvitation(transaction: Transaction, patient: PatientRow): Promise<WriteResult> {
    const invitationCode = await this.invitationsService.createInvitation(transaction, patient.id);
    return { patient, invitationCode };
  }

  private async completeWrite({ patient, invitationCode }: WriteResult): Promise<Patient> {
    if (invitationCode) await this.invitationsService.deliverInvitation(patient, invitationCode);
    return loadPatient(this.database, this.clock, patient);
  }
}
