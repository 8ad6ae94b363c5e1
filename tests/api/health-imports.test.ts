import { getEntryTime } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import { startTestApp } from './support/test-app';

const NOW = '2027-01-20T17:00:00.000Z';
const RANGE = { fromDate: '2027-01-17', toDate: '2027-01-20' };

const app = await startTestApp({ now: NOW });
let patient;

beforeEach(async () => {
  patient = await app.createPatient();
  await patient.api.putHealthConsent('steps', { granted: true });
  await patient.api.putHealthConsent('water', { granted: true });
});

function buildSample(externalId, values, at = '2027-01-20T12:00:00Z') {
  return { externalId, values, ...getEntryTime(new Date(at), 'America/New_York') };
}

function importEntries(type, entries, range = RANGE) {
  return patient.api.importHealthEntries({ type, healthStoreType: 'healthkit', ...range, entries });
}

function importSteps(count) {
  return importEntries('steps', [buildSample('steps:2027-01-20', { count })]);
}

async function shareWaterFromNewPhone() {
  patient.api = (await app.signInPatient(patient.email)).api;
  await patient.api.putHealthConsent('water', { granted: true });
}

async function listStoredValues() {
  const { items } = await app.admin.api.listLogEntries(patient.id, RANGE);
  return items.map((entry) => entry.values);
}

test.each([6_000, 4_000])('a daily total of 4200 is updated in place to %i', async (count) => {
  await importSteps(4_200);

  await importSteps(count);

  expect(await listStoredValues()).toEqual([{ count }]);
});

test('an unchanged total does not advance the change feed', async () => {
  await importSteps(4_200);
  const { cursor } = await patient.api.getChanges({});

  await importSteps(4_200);

  expect(await patient.api.getChanges({ cursor })).toMatchObject({ cursor, logEntries: [] });
});

test('a zero aggregate keeps the stored total', async () => {
  await importSteps(4_200);

  await importSteps(0);

  expect(await listStoredValues()).toEqual([{ count: 4_200 }]);
});

test('an empty read keeps the stored samples', async () => {
  await importEntries('water', [buildSample('a', { ml: 250 })]);

  await importEntries('water', []);

  expect(await listStoredValues()).toEqual([{ ml: 250 }]);
});

test('a sample that was deleted at the source is removed', async () => {
  await importEntries('water', [
    buildSample('a', { ml: 250 }, '2027-01-18T12:00:00Z'),
    buildSample('b', { ml: 500 }),
  ]);

  await importEntries('water', [buildSample('b', { ml: 500 })]);

  expect(await listStoredValues()).toEqual([{ ml: 500 }]);
});

test('a read keeps the samples outside its range', async () => {
  await importEntries('water', [buildSample('a', { ml: 250 }, '2027-01-17T12:00:00Z')]);

  await importEntries('water', [buildSample('b', { ml: 500 })], {
    ...RANGE,
    fromDate: '2027-01-18',
  });

  expect(await listStoredValues()).toEqual([{ ml: 500 }, { ml: 250 }]);
});

test('a read after travel keeps a sample that the new time zone moves out of its range', async () => {
  const tokyoMorning = getEntryTime(new Date('2027-01-17T07:00:00+09:00'), 'Asia/Tokyo');
  await importEntries('water', [{ externalId: 'a', values: { ml: 250 }, ...tokyoMorning }]);

  await importEntries('water', [buildSample('b', { ml: 500 })]);

  expect(await listStoredValues()).toEqual([{ ml: 500 }, { ml: 250 }]);
});

test("a new phone keeps the previous phone's samples on dates for which it has none", async () => {
  await importEntries('water', [buildSample('a', { ml: 250 }, '2027-01-18T12:00:00Z')]);
  await shareWaterFromNewPhone();

  await importEntries('water', [buildSample('b', { ml: 500 })]);

  expect(await listStoredValues()).toEqual([{ ml: 500 }, { ml: 250 }]);
});

test('a sample that a new phone restored under another id is not counted twice', async () => {
  await importEntries('water', [buildSample('a', { ml: 250 })]);
  await shareWaterFromNewPhone();

  await importEntries('water', [buildSample('restored-a', { ml: 250 })]);

  expect(await listStoredValues()).toEqual([{ ml: 250 }]);
});

test('a sample outside the limits is skipped without failing the others', async () => {
  const result = await importEntries('water', [
    buildSample('a', { ml: 10 }),
    buildSample('b', { ml: 500 }),
  ]);

  expect(result.skippedCount).toBe(1);
  expect(await listStoredValues()).toEqual([{ ml: 500 }]);
});

test('a sample that is repeated in one import is stored once', async () => {
  await importEntries('water', [buildSample('a', { ml: 250 }), buildSample('a', { ml: 250 })]);

  expect(await listStoredValues()).toEqual([{ ml: 250 }]);
});

test.each([
  ['2027-01-20', NOW],
  ['2027-01-18', '2027-01-19T05:00:00.000Z'],
])('an import through %s sets lastSyncAt to %s', async (toDate, lastSyncAt) => {
  await importEntries('water', [], { ...RANGE, toDate });

  expect((await patient.api.getProfile()).healthConsents).toContainEqual({
    type: 'water',
    granted: true,
    isGrantedByThisSession: true,
    lastSyncAt,
  });
});

test('turning a type off stops its imports', async () => {
  await patient.api.putHealthConsent('steps', { granted: false });

  await expect(importSteps(4_200)).rejects.toMatchObject({ reason: 'consent_required' });
});

test('only the session that last granted a type may import it', async () => {
  const tablet = await app.signInPatient(patient.email);

  await tablet.api.putHealthConsent('steps', { granted: true });

  await expect(importSteps(4_200)).rejects.toMatchObject({ reason: 'consent_required' });
});

test('an imported entry cannot be overwritten as a manual one', async () => {
  await importSteps(4_200);
  const [entry] = (await patient.api.getChanges({})).logEntries;

  const edit = patient.api.putLogEntry(entry.id, {
    ...entry,
    source: 'manual',
    values: { count: 1 },
  });

  await expect(edit).rejects.toMatchObject({ reason: 'forbidden' });
  expect(await listStoredValues()).toEqual([{ count: 4_200 }]);
});

test('sign-out turns off only the types that its session granted', async () => {
  const tablet = await app.signInPatient(patient.email);
  await tablet.api.putHealthConsent('weight', { granted: true });

  await patient.api.signOut();

  const { healthConsents } = await tablet.api.getProfile();
  expect(healthConsents.filter((consent) => consent.granted)).toMatchObject([{ type: 'weight' }]);
});
