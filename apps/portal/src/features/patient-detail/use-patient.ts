import type { Patient } from '@sorrel/contracts';
import { useOutletContext } from 'react-router';

/** The patient whose tab is open. */
export function usePatient(): Patient {
  return useOutletContext<Patient>();
}

export function usePatientFirstName(): string {
  return usePatient().name.replace(/\s.*/, '');
}
