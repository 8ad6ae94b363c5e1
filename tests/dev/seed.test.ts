import {
  buildShoppingList,
  findAllergenConflicts,
  getMissingPublishField,
  getTrailingRange,
  groupBy,
  listDates,
} from '@sorrel/domain';
import { pino } from 'pino';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createDatabase } from '../../apps/api/src/database/database';
import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../../dev/seed/content/accounts';
import { seedHistoryPatient } from '../../dev/seed/history/seed-history-patient';
import { seedClinic } from '../../dev/seed/seed-clinic';
import { startTestApp } from '../api/support/test-app';
import { publishPlan } from '../support/builders';

// Noon on Wednesday, January 13.
const SEED_TIME = { now: new Date('2027-01-13T17:00:00Z'), timeZone: 'America/New_York' };

const app = await startTestApp({ now: SEED_TIME.now });
const database = createDatabase(app.database.url, pino({ enabled: false }));
afterAll(() => database.$client.end());

// The seed needs a database without the clinic that startTestApp creates.
beforeEach(() =>
  app.database.queryRows(
    'truncate clinics, staff_members, patients, templates, sign_in_codes cascade',
  ),
);

async function pullChanges(account) {
  const patient = await app.signInPatient(account.email);
  return patient.api.getChanges({});
}

async function countRows(tableName) {
  return (await app.database.queryRows(`select from ${tableName}`)).length;
}

test('a seed that fails midway leaves no clinic, so the next run seeds again', async () => {
  const failingSeed = seedClinic(database, { ...SEED_TIME, timeZone: 'Invalid/Zone' });

  await expect(failingSeed).rejects.toThrow('Invalid time zone');
  expect(await countRows('clinics')).toBe(0);
});

describe('the seeded clinic', () => {
  beforeEach(() => seedClinic(database, SEED_TIME));

  test('publishes four weeks from the current week’s Monday', async () => {
    const { plan } = await pullChanges(PATIENT_ACCOUNTS.active);

    expect([...new Set(plan.items.map((item) => item.date))]).toEqual(
      listDates({ fromDate: '2027-01-11', toDate: '2027-02-07' }),
    );
  });

  test('has a plan that passes the publishing checks', async () => {
    const { plan } = await pullChanges(PATIENT_ACCOUNTS.active);

    expect(plan.items.filter(getMissingPublishField)).toEqual([]);
    expect(findAllergenConflicts(plan.items, ['tree nuts'])).toEqual([]);
  });

  test('plans every day within 100 kcal of the target', async () => {
    const { plan } = await pullChanges(PATIENT_ACCOUNTS.active);

    for (const [date, items] of groupBy(plan.items, (item) => item.date)) {
      const plannedKcal = items.reduce((sum, item) => sum + (item.kcal ?? 0), 0);
      expect(Math.abs(plannedKcal - plan.targetPeriods[0].targets.kcal), date).toBeLessThan(100);
    }
  });

  test('gives every meal ingredients for the shopping list', async () => {
    const { plan } = await pullChanges(PATIENT_ACCOUNTS.active);

    expect(buildShoppingList(plan.items).titlesWithoutIngredients).toEqual([]);
  });

  test.each(['log_entries', 'journal_entries', 'messages'])('has no %s', async (tableName) => {
    expect(await countRows(tableName)).toBe(0);
  });

  test('lets the invited patient sign in', async () => {
    const patient = await app.signInPatient(PATIENT_ACCOUNTS.invited.email);

    expect(await patient.api.getProfile()).toMatchObject({ status: 'invited' });
  });

  test('lets the provider publish the next version', async () => {
    const provider = await app.signInStaff(STAFF_ACCOUNTS.provider.email);

    const result = await publishPlan(provider, PATIENT_ACCOUNTS.active.id, {
      targets: { kcal: 1_700 },
    });

    expect(result).toMatchObject({ version: 2, effectiveFrom: '2027-01-13' });
  });

  test('keeps a developer’s changes when it is seeded again', async () => {
    await app.database.queryRows('delete from templates');

    await seedClinic(database, SEED_TIME);

    expect(await countRows('templates')).toBe(0);
  });
});

describe('the seeded history', () => {
  const patientId = PATIENT_ACCOUNTS.history.id;

  beforeEach(async () => {
    await seedClinic(database, SEED_TIME);
    await seedHistoryPatient(database, SEED_TIME);
  });

  test('has meals on 90 days, except for one trip', async () => {
    const coach = await app.signInStaff(STAFF_ACCOUNTS.coach.email);

    const { items } = await coach.api.listDayTotals(patientId, getTrailingRange('2027-01-13', 90));

    expect(items.filter((day) => day.kcalEaten === null).map((day) => day.date)).toEqual(
      listDates({ fromDate: '2026-12-03', toDate: '2026-12-06' }),
    );
  });

  test('has no entry in the future', async () => {
    const rows = await app.database.queryRows('select at from log_entries where at > $1', [
      SEED_TIME.now,
    ]);

    expect(rows).toEqual([]);
  });

  test('has journal comments from the whole care team', async () => {
    const coach = await app.signInStaff(STAFF_ACCOUNTS.coach.email);

    const { items } = await coach.api.listJournalEntries(patientId, {});

    const authors = items.flatMap((entry) => entry.comments.map((comment) => comment.staffName));
    expect(new Set(authors)).toEqual(new Set(['Priya Nair', 'Elena Brooks']));
  });

  test('leaves only the last message unread', async () => {
    const coach = await app.signInStaff(STAFF_ACCOUNTS.coach.email);

    const { items } = await coach.api.listMessages(patientId, {});

    expect(items.filter((message) => message.readAt === null)).toEqual([items.at(-1)]);
    expect(await coach.api.getPatient(patientId)).toMatchObject({ unreadMessageCount: 1 });
  });

  test('adds nothing when it is seeded again', async () => {
    const entryCount = await countRows('log_entries');

    expect(await seedHistoryPatient(database, SEED_TIME)).toBe(false);
    expect(await countRows('log_entries')).toBe(entryCount);
  });
});
