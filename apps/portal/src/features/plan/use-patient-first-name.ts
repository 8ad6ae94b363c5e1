import { usePatient } from '../patient-detail/use-patient';

export function usePatientFirstName(): string {
  return usePatient().name.replace(/\s.*/, '');
}
