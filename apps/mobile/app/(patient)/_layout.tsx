export { PatientLayout as default } from '../../src/navigation/patient-layout';
