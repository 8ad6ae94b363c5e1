import { addDays } from '@sorrel/domain';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { buildPlanItem, publishPlan, saveDraft } from '../support/builders';
import { startTestApp } from './support/test-app';

const START_DATE = '2027-01-09';

const app = await startTestApp();
const { admin } = app;
let patient;

function setDate(date) {
  return app.setTime(`${date}T17:00:00Z`);
}

function buildMeals(title, dates = ['2027-01-09', '2027-01-10', '2027-01-11']) {
  return dates.map((date) => buildPlanItem({ title, date }));
}

async function listPulledTitles() {
  const { plan } = await patient.api.getChanges({});
  return plan.items.map((item) => item.title);
}

beforeEach(async () => {
  await setDate(START_DATE);
  patient = await app.createPatient();
});

test('the first version takes effect on an earlier start date', async () => {
  const version = await publishPlan(admin, patient.id, {
    startDate: '2027-01-04',
    items: buildMeals('First'),
  });

  expect(version.effectiveFrom).toBe('2027-01-04');
});

test('a later version leaves past days to the earlier one', async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });
  await setDate('2027-01-10');

  await publishPlan(admin, patient.id, { items: buildMeals('Second') });

  expect(await listPulledTitles()).toEqual(['First', 'Second', 'Second']);
});

test('new targets do not rewrite past days', async () => {
  await publishPlan(admin, patient.id, { targets: { kcal: 1_800 } });
  await setDate('2027-01-10');

  await publishPlan(admin, patient.id, { targets: { kcal: 1_600 } });

  const { items } = await admin.api.listDayTotals(patient.id, {
    fromDate: '2027-01-09',
    toDate: '2027-01-10',
  });
  expect(items.map((day) => day.targets.kcal)).toEqual([1_800, 1_600]);
});

test('a draft reports the days that have passed since it was saved', async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });
  await saveDraft(admin, patient.id, { items: buildMeals('Second') });

  await setDate('2027-01-11');

  expect(await admin.api.getDraft(patient.id)).toMatchObject({
    fromDate: '2027-01-09',
    effectiveFrom: '2027-01-11',
  });
});

test("a version takes effect on the patient's date, not the clinic's", async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });
  await patient.api.updateProfile({ timeZone: 'Pacific/Auckland' });

  const version = await publishPlan(admin, patient.id, { items: buildMeals('Second') });

  expect(version.effectiveFrom).toBe('2027-01-10');
});

test('a date that recurs after westward travel keeps its meals', async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });
  await patient.api.updateProfile({ timeZone: 'Pacific/Auckland' });
  const loadedDraft = await admin.api.getDraft(patient.id);
  await patient.api.updateProfile({ timeZone: 'America/New_York' });

  await admin.api.publishPlan(patient.id, await admin.api.saveDraft(patient.id, loadedDraft));

  expect(await listPulledTitles()).toEqual(['First', 'First', 'First']);
});

test('a pull after several versions starts at the earliest date that they changed', async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });
  const { cursor } = await patient.api.getChanges({});
  await setDate('2027-01-10');
  await publishPlan(admin, patient.id, { items: buildMeals('Second') });
  await setDate('2027-01-11');
  await publishPlan(admin, patient.id, { items: buildMeals('Third') });

  const { plan } = await patient.api.getChanges({ cursor });

  expect(plan).toMatchObject({
    version: 3,
    fromDate: '2027-01-10',
    items: [{ title: 'Second' }, { title: 'Third' }],
  });
});

test('a pull holds at most 90 past days of the plan', async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });

  await setDate(addDays('2027-01-11', 90));

  expect(await listPulledTitles()).toEqual(['First']);
});

test('a version without items ends the plan on the day before', async () => {
  await publishPlan(admin, patient.id, { items: buildMeals('First') });
  await setDate('2027-01-10');

  await publishPlan(admin, patient.id, { items: [] });

  expect((await patient.api.getChanges({})).plan.endDate).toBe('2027-01-09');
});

const planStepArbitrary = fc.record({
  elapsedDayCount: fc.nat(2),
  startOffset: fc.integer({ min: -5, max: 5 }),
  itemOffsets: fc.array(fc.integer({ min: -5, max: 5 }), { maxLength: 6 }),
  kcal: fc.integer({ min: 1_200, max: 2_400 }),
  isPublished: fc.boolean(),
});

async function readPastDays(patientId, currentDate) {
  const range = { fromDate: addDays(START_DATE, -7), toDate: addDays(currentDate, -1) };
  const { items } = await admin.api.getResolvedPlan(patientId, range);
  return { items, dayTotals: await admin.api.listDayTotals(patientId, range) };
}

test('no sequence of edits and publishes changes a past day', async () => {
  const property = fc.asyncProperty(
    fc.array(planStepArbitrary, { minLength: 3, maxLength: 8 }),
    async (steps) => {
      let currentDate = START_DATE;
      await setDate(currentDate);
      const { id } = await app.invitePatient();
      await publishPlan(admin, id, { items: buildMeals('First') });

      for (const step of steps) {
        currentDate = addDays(currentDate, step.elapsedDayCount);
        await setDate(currentDate);
        const expectedPastDays = await readPastDays(id, currentDate);

        const draft = await saveDraft(admin, id, {
          startDate: addDays(currentDate, step.startOffset),
          targets: { kcal: step.kcal },
          items: buildMeals(
            'Edited',
            step.itemOffsets.map((offset) => addDays(currentDate, offset)),
          ),
        });
        if (step.isPublished) await admin.api.publishPlan(id, draft);

        expect(await readPastDays(id, currentDate)).toEqual(expectedPastDays);
      }
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 12 });
});
