import { createMealEntry, getEntryTime } from '@sorrel/domain';

import { buildEatenEntry, buildPlanItem, publishPlan } from '../support/builders';
import { addLogEntry, getPastNoon, markDeleted } from '../support/records';
import { TEST_CLINIC } from '../support/test-clinic';
import { expect, expectNoAxeViolations, openWithLiveUpdates, test } from './support';

function getTotal(scope, label) {
  return scope
    .getByRole('list', { name: 'Totals' })
    .getByRole('listitem')
    .filter({ hasText: label });
}

async function chooseDates(page, fromDate, toDate) {
  await page.getByRole('button', { name: 'Choose dates' }).click();
  await page.getByLabel('First day').fill(fromDate);
  await page.getByLabel('Last day').fill(toDate);
  await page.getByRole('button', { name: 'Show logs' }).click();
}

test('acceptance check 3: a meal marked eaten adds its calories to Logs', async ({
  page,
  staff,
  patient,
}) => {
  const meal = buildPlanItem({ kcal: 350 });
  await publishPlan(staff, patient.id, { items: [meal] });
  await patient.api.putLogEntry(meal.id, buildEatenEntry(meal));

  await page.goto(`/patients/${patient.id}/logs`);

  await expect(getTotal(page, 'Calories eaten')).toContainText('350 kcal');
  await expect(page.getByRole('row', { name: /Berry yogurt bowl.*350 kcal Plan/ })).toBeVisible();
});

test('printed logs name the patient', async ({ page, patient }) => {
  await page.emulateMedia({ media: 'print' });

  await page.goto(`/patients/${patient.id}/logs`);

  await expect(page.getByRole('heading', { name: patient.name })).toBeVisible();
});

test('a partly eaten meal shows its portion', async ({ page, staff, patient }) => {
  const meal = buildPlanItem({ kcal: 350 });
  await publishPlan(staff, patient.id, { items: [meal] });
  const options = { now: new Date(), timeZone: TEST_CLINIC.timeZone, portionFactor: 0.5 };
  await patient.api.putLogEntry(meal.id, createMealEntry(meal, options));

  await page.goto(`/patients/${patient.id}/logs`);

  await expect(page.getByRole('row', { name: 'Breakfast · 0.5 portion 175 kcal' })).toBeVisible();
});

test('acceptance check 12: a deleted entry leaves the open tab and its total', async ({
  page,
  patient,
}) => {
  const noon = getPastNoon(1);
  await addLogEntry(patient, { type: 'food', values: { name: 'Apple', kcal: 100 } }, noon);
  const entry = await addLogEntry(
    patient,
    { type: 'food', values: { name: 'Soup', kcal: 400 } },
    noon,
  );
  await openWithLiveUpdates(page, `/patients/${patient.id}/logs`);
  await expect(getTotal(page, 'Calories eaten')).toContainText('500 kcal');

  await patient.api.putLogEntry(entry.id, markDeleted(entry));

  await expect(getTotal(page, 'Calories eaten')).toContainText('100 kcal');
  await expect(page.getByText('Soup')).toBeHidden();
});

test('a late entry in Los Angeles keeps her date and time', async ({ page, patient }) => {
  await addLogEntry(patient, getEntryTime(new Date('2025-01-16T07:00:00Z'), 'America/Los_Angeles'));

  await page.goto(`/patients/${patient.id}/logs?fromDate=2025-01-15&toDate=2025-01-16`);

  const day = page.getByRole('region', { name: 'January 15' });
  await expect(getTotal(day, 'Water')).toContainText('250 ml');
  await expect(day.getByRole('cell', { name: '11:00 PM' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'January 16' })).toBeHidden();
});

test('the dates and the type survive a reload', async ({ page, patient }) => {
  const noon = new Date('2025-03-04T17:00:00Z');
  await addLogEntry(patient, { type: 'water', values: { ml: 250 } }, noon);
  await addLogEntry(patient, { type: 'steps', values: { count: 4_200 } }, noon);
  await page.goto(`/patients/${patient.id}/logs`);

  await chooseDates(page, '2025-03-01', '2025-03-31');
  await page.getByLabel('Type').selectOption('Steps');
  await page.reload();

  await expect(page.getByRole('row', { name: '4,200 steps' })).toBeVisible();
  await expect(page.getByRole('row', { name: '250 ml' })).toBeHidden();
});

test('a reversed range gets an inline error', async ({ page, patient }) => {
  await page.goto(`/patients/${patient.id}/logs`);

  await chooseDates(page, '2025-03-31', '2025-03-01');

  await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(/from the first day/);
});

test('a day that spans two pages shows its full total, then every entry', async ({
  page,
  patient,
}) => {
  const noon = getPastNoon(1);
  for (let index = 0; index < 201; index++)
    await addLogEntry(patient, { values: { ml: 50 } }, noon);
  await page.goto(`/patients/${patient.id}/logs`);
  await expect(getTotal(page, 'Water')).toContainText('10,050 ml');

  await page.getByRole('button', { name: 'Load earlier entries' }).click();

  await expect(page.getByText('Manual', { exact: true })).toHaveCount(201);
});

test('script text in a name and a note stays text', async ({ page, patient }) => {
  const text = '<script>throw new Error("executed")</script>';
  await addLogEntry(patient, { type: 'food', values: { name: text, kcal: 90 }, note: text });

  await page.goto(`/patients/${patient.id}/logs`);

  await expect(page.getByText(text, { exact: true })).toHaveCount(2);
});

test('Logs passes axe, empty and with entries', async ({ page, patient }) => {
  await page.goto(`/patients/${patient.id}/logs`);
  await expect(page.getByText('No entries for these dates')).toBeVisible();
  await expectNoAxeViolations(page);

  await addLogEntry(patient, { note: 'Herbal tea' });
  await page.reload();

  await expect(page.getByText('Herbal tea')).toBeVisible();
  await expectNoAxeViolations(page);
});
