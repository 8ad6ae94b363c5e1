import { Inject, Injectable } from '@nestjs/common';
import type {
  HealthConsent,
  HealthConsentInput,
  HealthImport,
  HealthImportResult,
  HealthType,
  Timestamp,
} from '@sorrel/contracts';
import { addDays, getInstantInTimeZone } from '@sorrel/domain';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import { lockPatientRow, updatePatientRow } from '../patients/patient-rows';
import type { StoredHealthConsent } from '../patients/patients.table';
import { toHealthConsent } from '../profile/to-profile';
import { lockPatientSession } from '../sessions/lock-patient-session';
import type { PatientPrincipal } from '../sessions/principals';
import { parseHealthImport } from './parse-health-import';
import { storeImportedEntries } from './store-imported-entries';

/** A large import arrives in parts, oldest first, so a part confirms only its own dates. */
function getSyncEnd({ toDate }: HealthImport, timeZone: string, now: Timestamp): Timestamp {
  const rangeEnd = getInstantInTimeZone(addDays(toDate, 1), '00:00', timeZone).toISOString();
  return rangeEnd < now ? rangeEnd : now;
}

@Injectable()
export class HealthService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  putConsent(
    principal: PatientPrincipal,
    type: HealthType,
    { granted }: HealthConsentInput,
  ): Promise<HealthConsent> {
    return this.database.transaction(async (transaction) => {
      const { id, healthConsents, changeSequence } = await lockPatientSession(
        transaction,
        principal,
      );
      const sessionId = granted ? principal.sessionId : null;
      const storedConsent = healthConsents[type];
      // Another session reads another health store, so its import starts as a first sync.
      const consent: StoredHealthConsent =
        storedConsent?.sessionId === sessionId
          ? storedConsent
          : { sessionId, lastSyncAt: null, grantSequence: changeSequence };
      const patient = await updatePatientRow(transaction, id, {
        healthConsents: { ...healthConsents, [type]: consent },
      });
      return toHealthConsent({ ...principal, patient }, type);
    });
  }

  importEntries(
    principal: PatientPrincipal,
    healthImport: HealthImport,
  ): Promise<HealthImportResult> {
    const { type } = healthImport;
    return this.database.transaction(async (transaction) => {
      const patient = await lockPatientRow(transaction, principal.patient.id);
      const consent = patient.healthConsents[type];
      if (consent?.sessionId !== principal.sessionId) {
        throw new ApiException(
          'consent_required',
          `This session has not been granted type ${type}`,
        );
      }
      const now = getTimestamp(this.clock);
      const lastSyncAt = getSyncEnd(healthImport, patient.timeZone, now);
      const parsedImport = parseHealthImport(healthImport, this.clock.getNow());
      const stamp = {
        patientId: patient.id,
        changeSequence: patient.changeSequence + 1,
        updatedAt: now,
      };
      const changedRowCount = await storeImportedEntries(
        transaction,
        parsedImport,
        stamp,
        consent.grantSequence,
      );
      await updatePatientRow(transaction, patient.id, {
        changeSequence: changedRowCount > 0 ? stamp.changeSequence : patient.changeSequence,
        healthConsents: { ...patient.healthConsents, [type]: { ...consent, lastSyncAt } },
      });
      return { lastSyncAt, skippedCount: parsedImport.skippedCount };
    });
  }
}
