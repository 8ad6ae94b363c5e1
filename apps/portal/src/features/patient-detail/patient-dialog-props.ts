import type { Patient } from '@sorrel/contracts';

export interface PatientDialogProps {
  patient: Patient;
  onClose: () => void;
}
