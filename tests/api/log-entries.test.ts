import { randomUUID } from 'node:crypto';

import { getEntryTime } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import { buildLogEntry } from '../support/builders';
import { getDayTotals } from '../support/records';
import { startTestApp } from './support/test-app';

const NOW = new Date('2027-01-20T17:00:00Z');
const CURRENT_DAY = { fromDate: '2027-01-20', toDate: '2027-01-20' };

const app = await startTestApp({ now: NOW });
const { admin } = app;
const entryId = randomUUID();
let patient;

beforeEach(async () => {
  patient = await app.createPatient();
});

function putEntry(fields = {}, id = entryId) {
  return patient.api.putLogEntry(id, buildLogEntry(fields, NOW));
}

test('an omitted optional field becomes null', async () => {
  await putEntry({ note: 'Desk bottle' });

  expect((await putEntry()).note).toBeNull();
});

test('an older edit returns the stored entry', async () => {
  await putEntry({ values: { ml: 500 } });

  const entry = await putEntry({ values: { ml: 100 }, updatedAt: '2027-01-20T16:59:59Z' });

  expect(entry.values).toEqual({ ml: 500 });
});

test('the incoming edit wins a tie', async () => {
  await putEntry({ values: { ml: 500 } });

  expect((await putEntry({ values: { ml: 100 } })).values).toEqual({ ml: 100 });
});

test("reusing another patient's entry id does not change her entry", async () => {
  await putEntry({ values: { ml: 500 } });
  const otherPatient = await app.createPatient();

  await otherPatient.api.putLogEntry(entryId, buildLogEntry({ values: { ml: 100 } }, NOW));

  expect((await getDayTotals(admin, patient.id, '2027-01-20')).waterMl).toBe(500);
});

test('totals group by the local date, not the UTC date', async () => {
  await putEntry(getEntryTime(new Date('2027-01-16T07:00:00Z'), 'America/Los_Angeles'));

  const { items } = await admin.api.listDayTotals(patient.id, {
    fromDate: '2027-01-15',
    toDate: '2027-01-16',
  });

  expect(items.map((day) => day.waterMl)).toEqual([250, null]);
});

test('an entry keeps its date after a time zone change', async () => {
  const entryTime = getEntryTime(new Date('2027-01-11T03:00:00Z'), 'America/New_York');
  await putEntry({ type: 'food', values: { name: 'Soup', kcal: 400 }, ...entryTime });

  await patient.api.updateProfile({ timeZone: 'Europe/Berlin' });

  expect((await getDayTotals(admin, patient.id, '2027-01-10')).kcalEaten).toBe(400);
});

test('staff do not see a deleted entry', async () => {
  await putEntry();

  await putEntry({ deletedAt: NOW.toISOString() });

  expect((await admin.api.listLogEntries(patient.id, CURRENT_DAY)).items).toEqual([]);
});

test('staff filter entries by type', async () => {
  await putEntry();
  await putEntry({ type: 'body', values: { weightKg: 68.492 } }, randomUUID());

  const { items } = await admin.api.listLogEntries(patient.id, { ...CURRENT_DAY, type: 'body' });

  expect(items).toMatchObject([{ values: { weightKg: 68.492 } }]);
});

test('pages hold every entry once when times are equal', async () => {
  await Promise.all(Array.from({ length: 205 }, () => putEntry({}, randomUUID())));

  const firstPage = await admin.api.listLogEntries(patient.id, CURRENT_DAY);
  const secondPage = await admin.api.listLogEntries(patient.id, {
    ...CURRENT_DAY,
    cursor: firstPage.nextCursor,
  });

  expect(secondPage.items).toHaveLength(5);
  expect(new Set([...firstPage.items, ...secondPage.items].map((entry) => entry.id)).size).toBe(
    205,
  );
});

test.each([
  [{ type: 'body', values: { weightKg: 20 } }, { 'values.weightKg': 'too_small' }],
  [{ type: 'body', values: {} }, { 'values.weightKg': 'value_required' }],
  [{ type: 'body', values: { bpSys: 120 } }, { 'values.bpDia': 'pair_required' }],
  [{ type: 'body', values: { bpSys: 80, bpDia: 120 } }, { 'values.bpSys': 'not_above_diastolic' }],
  [{ type: 'food', values: { name: 'Soup', kcal: 5_001 } }, { 'values.kcal': 'too_big' }],
  [{ at: '2027-01-20T17:05:01Z' }, { at: 'future_time' }],
  [{ at: '1900-01-01T00:00:00+05:00' }, { at: 'invalid_format' }],
  [{ updatedAt: '2027-01-20T17:05:01Z' }, { updatedAt: 'clock_ahead' }],
  [{ source: 'health' }, { source: 'read_only' }],
  [{ note: '\ud83d' }, { note: 'invalid_character' }],
])('the entry %j is rejected with %j', async (fields, fieldErrors) => {
  await expect(putEntry(fields)).rejects.toMatchObject({ fieldErrors });
});

test.each(['2026-12-31', '2028-01-02'])(
  'a range from 2027-01-01 to %s is rejected',
  async (toDate) => {
    await expect(
      admin.api.listDayTotals(patient.id, { fromDate: '2027-01-01', toDate }),
    ).rejects.toMatchObject({ fieldErrors: { toDate: 'invalid_range' } });
  },
);
