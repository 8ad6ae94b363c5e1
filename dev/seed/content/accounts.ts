import type { Patient, Staff, StaffRole } from '@sorrel/contracts';

export const CLINIC_NAME = 'Lakeview Women’s Clinic';

// Fixed ids keep portal URLs valid after the database is recreated.
function createAccountId(digit: number): string {
  return `00000000-0000-4000-8000-00000000000${digit}`;
}

export const STAFF_ACCOUNTS: Record<StaffRole, Omit<Staff, 'active'>> = {
  admin: {
    id: createAccountId(1),
    name: 'Grace Lindgren',
    email: 'admin@example.com',
    role: 'admin',
  },
  provider: {
    id: createAccountId(2),
    name: 'Priya Nair',
    email: 'provider@example.com',
    role: 'provider',
  },
  coach: {
    id: createAccountId(3),
    name: 'Elena Brooks',
    email: 'coach@example.com',
    role: 'coach',
  },
};

export const CARE_TEAM_IDS = [STAFF_ACCOUNTS.provider.id, STAFF_ACCOUNTS.coach.id];

export const PATIENT_ACCOUNTS = {
  active: { id: createAccountId(4), name: 'Dana Whitfield', email: 'dana@example.com' },
  invited: { id: createAccountId(5), name: 'Lorraine Hughes', email: 'lorraine@example.com' },
  history: { id: createAccountId(6), name: 'Marisol Vega', email: 'marisol@example.com' },
} satisfies Record<string, Pick<Patient, 'id' | 'name' | 'email'>>;
