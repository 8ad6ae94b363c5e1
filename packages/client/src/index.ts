export { ApiError, type ApiErrorReason } from './api-error';
export { createPatientApi, type PatientApi } from './patient-api';
export { createStaffApi, type StaffApi } from './staff-api';
