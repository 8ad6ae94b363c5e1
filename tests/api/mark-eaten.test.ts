import { addDays } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import {
  buildEatenEntry,
  buildPlanItem,
  getClinicDate,
  publishPlan,
  saveDraft,
} from '../support/builders';
import { getDayTotals } from '../support/records';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
const meal = buildPlanItem({ kcal: 350 });
const pastMeal = buildPlanItem({ date: addDays(getClinicDate(), -1), kcal: 410 });
const futureMeal = buildPlanItem({ date: addDays(getClinicDate(), 2) });
let patient;

beforeEach(async () => {
  patient = await app.createPatient();
  await publishPlan(admin, patient.id, {
    startDate: pastMeal.date,
    items: [pastMeal, meal, futureMeal],
  });
});

function markEaten(item, fields = {}) {
  return patient.api.putLogEntry(item.id, { ...buildEatenEntry(item), ...fields });
}

async function getKcalEaten(date = meal.date) {
  return (await getDayTotals(admin, patient.id, date)).kcalEaten;
}

test('twenty simultaneous requests all succeed and count once', async () => {
  const entries = await Promise.all(Array.from({ length: 20 }, () => markEaten(meal)));

  expect(entries.map((entry) => entry.id)).toEqual(Array(20).fill(meal.id));
  expect(await getKcalEaten()).toBe(350);
});

test('undo removes the calories', async () => {
  await markEaten(meal);

  await markEaten(meal, { deletedAt: new Date().toISOString() });

  expect(await getKcalEaten()).toBeNull();
});

test('a meal can be marked again after undo', async () => {
  await markEaten(meal, { deletedAt: new Date().toISOString() });

  await markEaten(meal);

  expect(await getKcalEaten()).toBe(350);
});

test('an entry keeps its calories when staff change the meal', async () => {
  await markEaten(meal);

  await publishPlan(admin, patient.id, { items: [{ ...meal, kcal: 500 }] });

  expect(await getKcalEaten()).toBe(350);
});

test('an entry stays editable after staff remove the meal', async () => {
  await markEaten(meal);
  await publishPlan(admin, patient.id, { items: [] });

  await markEaten(meal, { values: { name: meal.title, kcal: 175, portionFactor: 0.5 } });

  expect(await getKcalEaten()).toBe(175);
});

test('a past meal counts on its plan date', async () => {
  await markEaten(pastMeal);

  expect(await getKcalEaten(pastMeal.date)).toBe(410);
});

test('a future meal cannot be marked', async () => {
  await expect(markEaten(futureMeal)).rejects.toMatchObject({
    fieldErrors: { localDate: 'future_time' },
  });
});

test('a meal cannot be logged on another date', async () => {
  await expect(markEaten(futureMeal, { localDate: meal.date })).rejects.toMatchObject({
    fieldErrors: { localDate: 'plan_date_mismatch' },
  });
});

test('a meal that is only in the draft cannot be marked', async () => {
  const draftMeal = buildPlanItem();
  await saveDraft(admin, patient.id, { items: [draftMeal] });

  await expect(markEaten(draftMeal)).rejects.toMatchObject({
    fieldErrors: { planItemId: 'unknown_item' },
  });
});

test("another patient's meal cannot be marked", async () => {
  const otherPatient = await app.createPatient();

  await expect(otherPatient.api.putLogEntry(meal.id, buildEatenEntry(meal))).rejects.toMatchObject({
    fieldErrors: { planItemId: 'unknown_item' },
  });
});
