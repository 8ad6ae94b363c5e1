import type { PatientInput, StaffInput, StaffRole } from '@sorrel/contracts';

export const CLINIC_NAME = 'Lakeview Women’s Clinic';

export const STAFF_ACCOUNTS: Record<StaffRole, StaffInput> = {
  admin: { name: 'Grace Lindgren', email: 'admin@example.com', role: 'admin' },
  provider: { name: 'Priya Nair', email: 'provider@example.com', role: 'provider' },
  coach: { name: 'Elena Brooks', email: 'coach@example.com', role: 'coach' },
};

export const PATIENT_ACCOUNTS = {
  active: { name: 'Dana Whitfield', email: 'dana@example.com' },
  invited: { name: 'Lorraine Hughes', email: 'lorraine@example.com' },
  history: { name: 'Marisol Vega', email: 'marisol@example.com' },
} satisfies Record<string, PatientInput>;
