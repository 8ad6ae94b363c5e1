import { Inject, Injectable } from '@nestjs/common';
import type { Profile, ProfileUpdate } from '@sorrel/contracts';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { createFieldException } from '../../common/validation';
import { DATABASE, type Database } from '../../database/database';
import { getPatientDate, lockPatientRow, updatePatientRow } from '../patients/patient-rows';
import { publishEvent } from '../realtime/server-events';
import type { PatientPrincipal } from '../sessions/principals';
import { toProfile } from './to-profile';

@Injectable()
export class ProfileService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async updateProfile(principal: PatientPrincipal, update: ProfileUpdate): Promise<Profile> {
    if (update.birthDate && update.birthDate > getPatientDate(principal.patient, this.clock)) {
      throw createFieldException('birthDate', 'future_time', 'is after the current date');
    }
    const patient = await updatePatientRow(this.database, principal.patient.id, update);
    return toProfile({ ...principal, patient });
  }

  async acceptDisclaimer(principal: PatientPrincipal): Promise<Profile> {
    const patient = await this.database.transaction(async (transaction) => {
      // The status is read under the lock, so that acceptance cannot undo a deactivation.
      const lockedPatient = await lockPatientRow(transaction, principal.patient.id);
      if (lockedPatient.status !== 'invited') return lockedPatient;
      await publishEvent(transaction, { type: 'record.changed', patientId: lockedPatient.id });
      return updatePatientRow(transaction, lockedPatient.id, {
        status: 'active',
        disclaimerAcceptedAt: getTimestamp(this.clock),
      });
    });
    return toProfile({ ...principal, patient });
  }
}
