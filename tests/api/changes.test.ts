import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import {
  buildJournalEntry,
  buildLogEntry,
  buildPlanItem,
  getClinicDate,
  publishPlan,
} from '../support/builders';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
let patient;

beforeEach(async () => {
  patient = await app.createPatient();
});

function logWater(now = new Date()) {
  return patient.api.putLogEntry(randomUUID(), buildLogEntry({}, now));
}

test('a pull with the current cursor returns only the profile', async () => {
  await publishPlan(app.admin, patient.id, { items: [buildPlanItem()] });
  await logWater();
  const { cursor, profile } = await patient.api.getChanges({});

  expect(await patient.api.getChanges({ cursor })).toEqual({
    cursor,
    hasMore: false,
    isReset: false,
    profile,
    plan: null,
    logEntries: [],
    journalEntries: [],
  });
});

test("a pull holds none of another patient's records", async () => {
  await publishPlan(app.admin, patient.id, { items: [buildPlanItem()] });
  await patient.api.putJournalEntry(randomUUID(), buildJournalEntry());
  await logWater();
  const otherPatient = await app.createPatient();
  const ownEntries = await Promise.all(
    [1, 2, 3].map(() => otherPatient.api.putLogEntry(randomUUID(), buildLogEntry())),
  );

  const changes = await otherPatient.api.getChanges({});

  expect(changes).toMatchObject({ plan: null, journalEntries: [] });
  expect(new Set(changes.logEntries)).toEqual(new Set(ownEntries));
});

test('a pull includes deletions', async () => {
  const entry = await logWater();
  const { cursor } = await patient.api.getChanges({});

  const deletedEntry = await patient.api.putLogEntry(entry.id, {
    ...entry,
    deletedAt: entry.updatedAt,
  });

  expect((await patient.api.getChanges({ cursor })).logEntries).toEqual([deletedEntry]);
});

test('a first pull omits logs older than 90 days', async () => {
  await logWater(new Date(Date.now() - 92 * DAY_MS));
  const recentEntry = await logWater(new Date(Date.now() - 88 * DAY_MS));

  expect((await patient.api.getChanges({})).logEntries).toEqual([recentEntry]);
});

test('a cursor ahead of the server restarts the feed', async () => {
  const entry = await logWater();

  expect(await patient.api.getChanges({ cursor: '999' })).toMatchObject({
    isReset: true,
    logEntries: [entry],
  });
});

test('a page does not split the rows of one write', async () => {
  await logWater();
  await patient.api.putHealthConsent('water', { granted: true });
  await patient.api.importHealthEntries({
    type: 'water',
    healthStoreType: 'healthkit',
    fromDate: getClinicDate(),
    toDate: getClinicDate(),
    entries: Array.from({ length: 1_000 }, (_, index) =>
      buildLogEntry({ externalId: `sample-${index}` }),
    ),
  });
  const lastEntry = await logWater();

  const firstPage = await patient.api.getChanges({});
  const secondPage = await patient.api.getChanges({ cursor: firstPage.cursor });

  expect(firstPage.logEntries).toHaveLength(1_001);
  expect(firstPage.hasMore).toBe(true);
  expect(secondPage).toMatchObject({ hasMore: false, logEntries: [lastEntry] });
});

test('a pull during an open write transaction skips no row', async () => {
  // The table lock suspends the journal write after it has taken its sequence value.
  const unlockTable = await app.database.lockTable('journal_entries');
  const openWrite = patient.api.putJournalEntry(randomUUID(), buildJournalEntry());
  await app.database.waitForBlockedQueries(1);
  const laterWrite = logWater();
  await app.database.waitForBlockedQueries(2);

  const { cursor } = await patient.api.getChanges({});
  await unlockTable();

  const expectedChanges = { journalEntries: [await openWrite], logEntries: [await laterWrite] };
  expect(await patient.api.getChanges({ cursor })).toMatchObject(expectedChanges);
});
