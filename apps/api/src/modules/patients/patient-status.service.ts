import { Inject, Injectable } from '@nestjs/common';
import type { Patient, Staff } from '@sorrel/contracts';
import { eq } from 'drizzle-orm';

import { CLOCK, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import { PatientAccessService } from '../access/patient-access.service';
import { SignInCodesService } from '../auth/sign-in-codes.service';
import { deviceTokens } from '../notifications/device-tokens.table';
import { publishEvent } from '../realtime/server-events';
import { SessionsService } from '../sessions/sessions.service';
import { InvitationsService } from './invitations.service';
import { loadPatient } from './load-patient';
import { updatePatientRow } from './patient-rows';

@Injectable()
export class PatientStatusService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: PatientAccessService,
    private readonly codesService: SignInCodesService,
    private readonly invitationsService: InvitationsService,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Keeps the sessions, so that their tokens get `not_patient` instead of `session_expired`. */
  async deactivatePatient(staff: Staff, patientId: string): Promise<Patient> {
    const patient = await this.accessService.runTransaction(
      staff,
      patientId,
      'patient.deactivate',
      async (transaction) => {
        await transaction.delete(deviceTokens).where(eq(deviceTokens.ownerId, patientId));
        await this.codesService.deleteCodes(transaction, patientId);
        await this.invitationsService.expireInvitation(transaction, patientId);
        await publishEvent(transaction, { type: 'account.changed', accountId: patientId });
        await publishEvent(transaction, { type: 'record.changed', patientId });
        return updatePatientRow(transaction, patientId, { status: 'inactive' });
      },
    );
    return loadPatient(this.database, this.clock, patient);
  }

  async reactivatePatient(staff: Staff, patientId: string): Promise<Patient> {
    const patient = await this.accessService.runTransaction(
      staff,
      patientId,
      'patient.reactivate',
      async (transaction, lockedPatient) => {
        if (lockedPatient.status !== 'inactive') return lockedPatient;
        await this.sessionsService.deleteAccountSessions(transaction, patientId);
        await publishEvent(transaction, { type: 'record.changed', patientId });
        const status = lockedPatient.disclaimerAcceptedAt ? 'active' : 'invited';
        return updatePatientRow(transaction, patientId, { status, healthConsents: {} });
      },
    );
    return loadPatient(this.database, this.clock, patient);
  }
}
