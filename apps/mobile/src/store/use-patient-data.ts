import { useStore } from 'zustand';

import type { PatientData } from '../sync/patient-data';
import type { PatientState } from '../sync/patient-store';
import { useStores } from './store-provider';

export function usePatientData(): PatientData {
  const patientData = useStore(useStores().session.store, (state) => state.patientData);
  if (!patientData) throw new Error('usePatientData requires a signed-in patient');
  return patientData;
}

export function usePatientState<Selection>(select: (state: PatientState) => Selection): Selection {
  return useStore(usePatientData().store, select);
}
