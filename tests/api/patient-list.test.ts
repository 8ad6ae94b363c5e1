import { randomUUID } from 'node:crypto';

import { addDays } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import { buildLogEntry, buildPlanItem, publishPlan, saveDraft } from '../support/builders';
import { startTestApp } from './support/test-app';

// 22:00 on January 13 in the clinic, and January 14 in UTC.
const NOW = '2027-01-14T03:00:00Z';
const CURRENT_DATE = '2027-01-13';

const app = await startTestApp({ now: NOW });
let staff;
let patient;

beforeEach(async () => {
  staff = await app.createStaff();
  patient = await app.createPatient({ staff });
});

async function getSummary() {
  const { items } = await app.admin.api.listPatients({ search: patient.email });
  return items[0];
}

async function listNames(query) {
  const { items } = await staff.api.listPatients(query);
  return items.map((item) => item.name);
}

function buildWaterEntry(date) {
  return buildLogEntry({}, new Date(`${date}T17:00:00Z`));
}

function publishPlanThrough(dayCount) {
  return publishPlan(staff, patient.id, {
    items: [buildPlanItem({ date: addDays(CURRENT_DATE, dayCount) })],
  });
}

test('a provider sees only assigned patients', async () => {
  await app.invitePatient({ name: 'Unassigned Patient' });

  expect(await listNames({})).toEqual([patient.name]);
});

test('a new patient is flagged only for having no plan', async () => {
  expect(await getSummary()).toMatchObject({ flags: ['no_plan'], lastLog: null, invitation: null });
});

test.each([
  ['2027-01-10', true],
  ['2027-01-11', false],
])('a last log on %s sets the no-logs flag to %s', async (date, isFlagExpected) => {
  await patient.api.putLogEntry(randomUUID(), buildWaterEntry(date));

  expect((await getSummary()).flags.includes('no_logs')).toBe(isFlagExpected);
});

test('an imported entry does not count as the last log', async () => {
  await patient.api.putLogEntry(randomUUID(), buildWaterEntry('2027-01-09'));
  await patient.api.putHealthConsent('water', { granted: true });

  await patient.api.importHealthEntries({
    type: 'water',
    healthStoreType: 'healthkit',
    fromDate: CURRENT_DATE,
    toDate: CURRENT_DATE,
    entries: [{ ...buildWaterEntry(CURRENT_DATE), externalId: 'sample-1' }],
  });

  expect((await getSummary()).lastLog.localDate).toBe('2027-01-09');
});

test('a deleted entry does not count as the last log', async () => {
  const entryId = randomUUID();
  await patient.api.putLogEntry(entryId, buildWaterEntry(CURRENT_DATE));

  await patient.api.putLogEntry(entryId, { ...buildWaterEntry(CURRENT_DATE), deletedAt: NOW });

  expect((await getSummary()).lastLog).toBeNull();
});

test.each([
  [7, ['plan_ending']],
  [8, []],
])('a plan that ends in %i days has the flags %j', async (dayCount, expectedFlags) => {
  await publishPlanThrough(dayCount);

  expect((await getSummary()).flags).toEqual(expectedFlags);
});

test('a saved draft is flagged', async () => {
  await publishPlanThrough(28);

  await saveDraft(staff, patient.id, { targets: { kcal: 1_600 } });

  expect((await getSummary()).flags).toEqual(['unpublished_draft']);
});

test('a patient whose only staff member was removed is flagged', async () => {
  await app.admin.api.deactivateStaff(staff.id);

  expect((await getSummary()).flags).toContain('unassigned');
});

test('the flagged filter includes a patient whose only flag is an expired invitation', async () => {
  patient = await app.invitePatient({ staff, name: 'Lorraine Hughes' });
  await publishPlanThrough(28);
  await app.database.queryRows('update invitations set expires_at = $1', [NOW]);

  expect(await listNames({ filter: 'flagged' })).toContain('Lorraine Hughes');
});

test("an active patient's expired invitation is not flagged", async () => {
  await app.database.queryRows('update invitations set expires_at = $1', [NOW]);

  expect((await getSummary()).flags).not.toContain('invitation_expired');
});

test('an inactive patient has no flags', async () => {
  await staff.api.deactivatePatient(patient.id);

  expect((await getSummary()).flags).toEqual([]);
});

test('search ignores letter case and extra spaces', async () => {
  await app.invitePatient({ staff, name: 'Mei Tanaka' });

  expect(await listNames({ search: ' mei  TAN ' })).toEqual(['Mei Tanaka']);
});

test.each([
  ['nunez', 'María José Núñez'],
  ['Núñez, María', 'María José Núñez'],
  ['Renée', 'Renee Carter'],
  ["o'brien", 'Maureen O’Brien'],
])('a search for %j finds %j', async (search, name) => {
  await app.invitePatient({ staff, name });

  expect(await listNames({ search })).toEqual([name]);
});

test('search treats SQL wildcards as text', async () => {
  expect(await listNames({ search: '%' })).toEqual([]);
});

test('the flagged filter narrows the items but not the counts', async () => {
  await publishPlanThrough(28);
  await app.invitePatient({ staff, name: 'Mei Tanaka' });

  expect(await staff.api.listPatients({ filter: 'flagged' })).toMatchObject({
    items: [{ name: 'Mei Tanaka' }],
    counts: { all: 2, flagged: 1, unread: 0, active: 1, invited: 1, inactive: 0 },
  });
});

test.each(['name', 'status', 'flags'])(
  'descending %s order lists the invited patient first',
  async (sort) => {
    await publishPlanThrough(28);
    await app.invitePatient({ staff, name: 'Mei Tanaka' });

    expect(await listNames({ sort, direction: 'desc' })).toEqual(['Mei Tanaka', patient.name]);
  },
);

test.each(['plan', 'lastLog'])('ascending %s order lists a missing value first', async (sort) => {
  await publishPlanThrough(28);
  await patient.api.putLogEntry(randomUUID(), buildWaterEntry(CURRENT_DATE));
  await app.invitePatient({ staff, name: 'Mei Tanaka' });

  expect(await listNames({ sort })).toEqual(['Mei Tanaka', patient.name]);
});

test('pages hold every patient once', async () => {
  await app.database.queryRows(
    `insert into patients (name, email, time_zone, assigned_staff_ids)
     select 'Same Name', 'page' || index || '@example.com', 'UTC', $1 from generate_series(1, 60) as index`,
    [[staff.id]],
  );

  const firstPage = await staff.api.listPatients({});
  const secondPage = await staff.api.listPatients({ cursor: firstPage.nextCursor });

  const patientIds = [...firstPage.items, ...secondPage.items].map((item) => item.id);
  expect(new Set(patientIds).size).toBe(61);
  expect(secondPage.nextCursor).toBeNull();
});
