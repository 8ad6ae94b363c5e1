import type {
  CareTeamInput,
  Patient,
  PatientInput,
  PatientListQuery,
  PatientPage,
  PatientUpdate,
} from '@sorrel/contracts';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { staffApi } from './staff-api';

type PatientMutation<Input = void> = UseMutationResult<Patient, Error, Input>;

export const patientKeys = {
  /** The prefix of every query about one patient. Her id follows it. */
  all: ['patients'] as const,
  lists: ['patient-lists'] as const,
  detail: (patientId: string) => ['patients', patientId, 'detail'] as const,
};

export function usePatientListQuery(
  query: Partial<PatientListQuery>,
  { isEnabled = true } = {},
): UseQueryResult<PatientPage> {
  return useQuery({
    queryKey: [...patientKeys.lists, query],
    queryFn: () => staffApi.listPatients(query),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

export function usePatientQuery(patientId: string): UseQueryResult<Patient> {
  return useQuery({
    queryKey: patientKeys.detail(patientId),
    queryFn: () => staffApi.getPatient(patientId),
  });
}

function usePatientMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Patient>,
): PatientMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (patient) => {
      queryClient.setQueryData(patientKeys.detail(patient.id), patient);
      void queryClient.invalidateQueries({ queryKey: patientKeys.lists });
    },
  });
}

export function useInvitePatientMutation(): PatientMutation<PatientInput> {
  return usePatientMutation(staffApi.invitePatient);
}

export function useUpdatePatientMutation(patientId: string): PatientMutation<PatientUpdate> {
  return usePatientMutation((update) => staffApi.updatePatient(patientId, update));
}

export function useUpdateCareTeamMutation(patientId: string): PatientMutation<CareTeamInput> {
  return usePatientMutation((careTeam) => staffApi.putCareTeam(patientId, careTeam));
}

export function useResendInvitationMutation(patientId: string): PatientMutation {
  return usePatientMutation(() => staffApi.resendInvitation(patientId));
}

export function useDeactivatePatientMutation(patientId: string): PatientMutation {
  return usePatientMutation(() => staffApi.deactivatePatient(patientId));
}

export function useReactivatePatientMutation(patientId: string): PatientMutation {
  return usePatientMutation(() => staffApi.reactivatePatient(patientId));
}
