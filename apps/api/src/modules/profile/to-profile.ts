import {
  healthTypeSchema,
  type HealthConsent,
  type HealthType,
  type Profile,
} from '@sorrel/contracts';

import { isHealthTypeShared, toPatientBase } from '../patients/patient-rows';
import type { PatientPrincipal } from '../sessions/principals';

export function toHealthConsent(
  { patient, sessionId }: PatientPrincipal,
  type: HealthType,
): HealthConsent {
  const consent = patient.healthConsents[type];
  return {
    type,
    granted: isHealthTypeShared(patient, type),
    isGrantedByThisSession: consent?.sessionId === sessionId,
    lastSyncAt: consent?.lastSyncAt ?? null,
  };
}

export function toProfile(principal: PatientPrincipal): Profile {
  const { patient, clinicName } = principal;
  return {
    clinicName,
    unreadMessageCount: patient.unreadByPatientCount,
    notificationSettings: patient.notificationSettings,
    healthConsents: healthTypeSchema.options.map((type) => toHealthConsent(principal, type)),
    ...toPatientBase(patient),
  };
}
