import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../seed/content/accounts';
import type { Service } from './services';

const LABEL_WIDTH = 22;

const TEST_LOGINS = {
  Admin: STAFF_ACCOUNTS.admin.email,
  Provider: STAFF_ACCOUNTS.provider.email,
  Coach: STAFF_ACCOUNTS.coach.email,
  'Patient with a plan': PATIENT_ACCOUNTS.active.email,
  'Invited patient': PATIENT_ACCOUNTS.invited.email,
};

function formatRows(valuesByLabel: Record<string, string>): string[] {
  return Object.entries(valuesByLabel).map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`,
  );
}

export function formatSummary(services: Service[]): string {
  return [
    '',
    'Sorrel is running. Ctrl+C stops everything.',
    ...services.flatMap((service) => formatRows(service.urls)),
    '',
    'Test logins: enter an address, request a code, and read it in the mail inbox.',
    ...formatRows(TEST_LOGINS),
    '',
    '`npm run dev:seed-history` adds a patient with 90 days of records.',
    'The sample plans are not clinical advice.',
    '',
  ].join('\n');
}
