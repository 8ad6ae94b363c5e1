import type { Patient } from '@sorrel/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { staffApi } from './staff-api';

export const patientKeys = {
  lists: ['patient-lists'] as const,
  detail: (patientId: string) => ['patients', patientId, 'detail'] as const,
};

export function usePatientQuery(patientId: string): UseQueryResult<Patient> {
  return useQuery({
    queryKey: patientKeys.detail(patientId),
    queryFn: () => staffApi.getPatient(patientId),
  });
}
