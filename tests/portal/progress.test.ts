import { formatDate } from '@sorrel/domain';

import { getClinicDate, publishPlan } from '../support/builders';
import { addLogEntry, getPastNoon } from '../support/records';
import { expect, expectNoAxeViolations, focusByTabbing, test } from './support';

function getDayRow(page, instant) {
  return page.getByRole('row', { name: formatDate(getClinicDate(instant), 'short') });
}

test('acceptance check 5: 250 ml logged twice shows as 500 ml after a refresh', async ({
  page,
  patient,
}) => {
  await page.goto(`/patients/${patient.id}/progress`);
  await expect(page.getByText('Nothing logged in the last 30 days')).toBeVisible();

  const now = new Date();
  await addLogEntry(patient, { values: { ml: 250 } }, now);
  await addLogEntry(patient, { values: { ml: 250 } }, now);
  await page.reload();

  const card = page.getByRole('region', { name: 'Water' });
  await expect(card.getByText('500 ml', { exact: true })).toBeVisible();
  await expect(card).toContainText('Target 2,000 ml');
});

test('a new target leaves the previous day’s target unchanged', async ({
  page,
  staff,
  patient,
}) => {
  const yesterday = getPastNoon(1);
  await publishPlan(staff, patient.id, {
    startDate: getClinicDate(yesterday),
    targets: { kcal: 1_800 },
  });
  await publishPlan(staff, patient.id, { targets: { kcal: 1_600 } });
  const now = new Date();
  const food = { type: 'food', values: { name: 'Soup', kcal: 400 } };
  await addLogEntry(patient, food, yesterday);
  await addLogEntry(patient, food, now);

  await page.goto(`/patients/${patient.id}/progress?days=7&view=table`);

  await expect(getDayRow(page, yesterday)).toContainText('Target 1,800 kcal');
  await expect(getDayRow(page, now)).toContainText('Target 1,600 kcal');
});

test('the average covers only the period’s days with entries', async ({ page, patient }) => {
  await addLogEntry(patient, { values: { ml: 1_000 } }, getPastNoon(1));
  await addLogEntry(patient, { values: { ml: 2_000 } }, getPastNoon(60));
  await page.goto(`/patients/${patient.id}/progress`);
  const card = page.getByRole('region', { name: 'Water' });
  await expect(card).toContainText('1,000 ml');

  await page.getByText('90 days').click();

  await expect(card).toContainText('1,500 ml');
  await expect(card).toContainText('Daily average of 2 days with entries');
});

test('figures are in her units', async ({ page, patient }) => {
  await patient.api.updateProfile({ unitSystem: 'imperial' });
  await addLogEntry(patient, { type: 'body', values: { weightKg: 68.492 } });

  await page.goto(`/patients/${patient.id}/progress`);

  await expect(page.getByRole('region', { name: 'Weight' })).toContainText('151 lb');
});

test('a bar opens its day’s entries', async ({ page, patient }) => {
  await addLogEntry(patient, { values: { ml: 1_000 }, note: 'Desk bottle' }, getPastNoon(20));
  await page.goto(`/patients/${patient.id}/progress`);

  await page.getByRole('img', { name: 'Water by day' }).locator('.recharts-rectangle').click();

  await expect(page.getByRole('cell', { name: 'Desk bottle' })).toBeVisible();
});

test('the keyboard reaches a day’s entries through the table', async ({ page, patient }) => {
  const noon = getPastNoon(2);
  await addLogEntry(patient, { note: 'Desk bottle' }, noon);
  await page.goto(`/patients/${patient.id}/progress?days=7`);

  await page.getByRole('radio', { name: 'Charts' }).press('ArrowRight');
  await focusByTabbing(getDayRow(page, noon).getByRole('link'));
  await page.keyboard.press('Enter');

  await expect(page.getByRole('cell', { name: 'Desk bottle' })).toBeVisible();
});

for (const view of ['charts', 'table']) {
  test(`the ${view} view passes axe`, async ({ page, patient }) => {
    await addLogEntry(patient, { values: { ml: 250 } });
    await addLogEntry(patient, { type: 'body', values: { bpSys: 122, bpDia: 78 } });

    await page.goto(`/patients/${patient.id}/progress?days=7&view=${view}`);

    await expect(page.getByText('122/78 mmHg').first()).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
