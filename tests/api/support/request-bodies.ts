import { randomUUID } from 'node:crypto';

import {
  buildJournalEntry,
  buildLogEntry,
  buildPlanItem,
  getClinicDate,
} from '../../support/builders';
import { createUniqueEmail } from '../../support/test-clinic';

/** A body that passes the route's schema, or an empty object for a route that is not listed. */
export function buildRequestBody({ method, path }) {
  const account = { name: 'Mei Tanaka', email: createUniqueEmail() };
  const template = {
    name: 'Breakfast',
    revision: 1,
    items: [{ ...buildPlanItem(), dayOffset: 0 }],
  };
  const range = { fromDate: getClinicDate(), toDate: getClinicDate() };
  const passkey = { name: 'Phone', challengeId: randomUUID(), credential: { id: 'AAAA' } };
  const bodies = {
    'POST /auth/patient/passkey-sessions': passkey,
    'POST /auth/staff/passkey-sessions': passkey,
    'POST /me/passkeys': passkey,
    'POST /account/passkeys': passkey,
    'POST /auth/patient/codes': account,
    'POST /auth/staff/codes': account,
    'POST /auth/patient/sessions': { email: account.email, code: 'AAAAAAAA' },
    'POST /auth/staff/sessions': { email: account.email, code: 'AAAAAAAA' },
    'PATCH /me': {
      name: 'Dana',
      birthDate: '1972-04-09',
      heightCm: 168,
      unitSystem: 'metric',
      timeZone: 'UTC',
    },
    'PUT /me/device-token': { token: 'device-1', platform: 'ios' },
    'PUT /me/log-entries/:entryId': buildLogEntry({
      type: 'food',
      values: { name: 'Soup', kcal: 400 },
      note: 'Lunch',
      deletedAt: null,
    }),
    'PUT /me/journal-entries/:entryId': buildJournalEntry({ deletedAt: null }),
    'PUT /me/health-consents/:type': { granted: true },
    'POST /me/health-imports': {
      type: 'water',
      healthStoreType: 'healthkit',
      ...range,
      entries: [buildLogEntry({ externalId: 'a' })],
    },
    'POST /patients': account,
    'PATCH /patients/:patientId': { ...account, allergens: ['milk'] },
    'PUT /patients/:patientId/care-team': { staffIds: [] },
    'PUT /patients/:patientId/plan/draft': {
      revision: 0,
      startDate: range.fromDate,
      targets: { kcal: 1_800 },
      items: [buildPlanItem()],
    },
    'POST /patients/:patientId/plan/discard': { revision: 0 },
    'POST /patients/:patientId/plan/publish': { revision: 0, note: 'Welcome' },
    'POST /patients/:patientId/journal-entries/:entryId/comments': { body: 'Thank you.' },
    'POST /staff': { ...account, role: 'coach' },
    'PATCH /staff/:staffId': { name: account.name, role: 'coach' },
    'PUT /templates/:templateId': template,
  };
  return bodies[`${method} ${path}`] ?? {};
}
