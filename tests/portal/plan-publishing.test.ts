import { randomUUID } from 'node:crypto';

import {
  addDays,
  createMealEntry,
  createTemplateItems,
  getDateInTimeZone,
  getWeekRange,
  listDates,
} from '@sorrel/domain';

import { buildEatenEntry, getClinicDate, publishPlan, saveDraft } from '../support/builders';
import { dropNextResponse, expect, expectNoAxeViolations, openMenuDialog, test } from './support';
import {
  addItem,
  buildLunch,
  confirmPublish,
  editItem,
  getButton,
  getCard,
  getCell,
  getSavedDraft,
  MONDAY,
  openPlan,
  openReview,
  submitDialog,
  TUESDAY,
  waitUntilSaved,
} from './support/plan-editor';

async function getPatientPlan(patient) {
  return (await patient.api.getChanges()).plan;
}

test('acceptance check 3: a breakfast published for today reaches the patient and shows as eaten', async ({
  page,
  staff,
  patient,
}) => {
  const date = getClinicDate();
  // A saved start date keeps `date` in the first version if midnight passes during the test.
  await saveDraft(staff, patient.id, { startDate: date });
  await openPlan(page, patient, date);

  await addItem(getCell(page, 'Breakfast', date), { Name: 'Oatmeal', 'Calories (kcal)': '350' });
  await openReview(page);
  await confirmPublish(page, 1);

  const [meal] = (await getPatientPlan(patient)).items;
  expect(meal).toMatchObject({ date, slot: 'breakfast', title: 'Oatmeal', kcal: 350 });
  await patient.api.putLogEntry(meal.id, buildEatenEntry(meal));
  await openPlan(page, patient, date);
  await expect(getCard(page, 'Oatmeal')).toHaveAccessibleName('Oatmeal 350 kcal Eaten');
});

test('applies a four-week template, changes one lunch and publishes in at most 12 interactions', async ({
  page,
  server,
  patient,
}) => {
  const meals = listDates({ fromDate: MONDAY, toDate: addDays(MONDAY, 27) }).flatMap((date) =>
    ['breakfast', 'lunch', 'dinner'].map((slot) =>
      buildLunch({ date, slot, title: `Usual ${slot}` }),
    ),
  );
  const name = `Four weeks ${patient.id}`;
  await server.admin.api.saveTemplate(randomUUID(), {
    name,
    items: createTemplateItems(meals, MONDAY),
    revision: 0,
  });
  await saveDraft(server.admin, patient.id, { startDate: getClinicDate() });
  await page.goto(`/patients/${patient.id}/plan`);
  // A click and a filled field are one interaction each.
  await page.evaluate(() => {
    window.interactionCount = 0;
    for (const type of ['click', 'input']) {
      window.addEventListener(type, () => window.interactionCount++, { capture: true });
    }
  });

  await getButton(page, `Add ${name}`).click();
  await getButton(page, 'Apply template').click();
  await getCard(page, 'Usual lunch').first().click();
  await submitDialog(page, { Name: 'Salmon bowl', 'Calories (kcal)': '540' }, 'Save');
  await openReview(page);
  await confirmPublish(page, 1);

  expect(await page.evaluate(() => window.interactionCount)).toBe(8);
  const { items } = await getPatientPlan(patient);
  expect(items).toHaveLength(84);
  expect(items.filter((item) => item.title === 'Salmon bowl')).toMatchObject([
    { slot: 'lunch', kcal: 540 },
  ]);
});

test('a breakfast keeps its date through repeated saves from America/Chicago', async ({
  page,
  staff,
  patient,
}) => {
  const date = '2027-01-12';
  // A first version is editable from its start date, even when that date has passed.
  await saveDraft(staff, patient.id, { startDate: date });
  await openPlan(page, patient, date);
  await addItem(getCell(page, 'Breakfast', date), { Name: 'Oatmeal', 'Calories (kcal)': '350' });

  for (const kcal of ['360', '370']) {
    await waitUntilSaved(page);
    await openPlan(page, patient, date);
    await editItem(page, 'Oatmeal', { 'Calories (kcal)': kcal });
  }
  await openReview(page);
  await confirmPublish(page, 1);

  await expect(getCell(page, 'Breakfast', date)).toContainText('Oatmeal');
  const deliveredPlan = await staff.api.getResolvedPlan(patient.id, getWeekRange(date));
  expect(deliveredPlan).toMatchObject({ items: [{ date, kcal: 370 }] });
});

test('publishes the note to the patient', async ({ page, staff, patient }) => {
  await saveDraft(staff, patient.id, { items: [buildLunch()] });
  await openPlan(page, patient);
  const review = await openReview(page);

  await review.getByLabel('Note to').fill('Tell me how the week feels.');
  await confirmPublish(page, 1);

  expect(await getPatientPlan(patient)).toMatchObject({
    notes: [{ note: 'Tell me how the week feels.' }],
  });
});

test('a lost publish response is reported as published', async ({ page, staff, patient }) => {
  await saveDraft(staff, patient.id, { items: [buildLunch()] });
  await openPlan(page, patient);
  await dropNextResponse(page, '**/plan/publish');
  await openReview(page);

  await confirmPublish(page, 1);

  await expect(page.getByText('Published version 1')).toBeVisible();
});

test.describe('the review', () => {
  test('lists changes by day and changed targets', async ({ page, staff, patient }) => {
    const lunch = buildLunch();
    await publishPlan(staff, patient.id, { items: [lunch, buildLunch({ date: TUESDAY })] });
    const items = [{ ...lunch, title: 'Bean soup' }, buildLunch({ slot: 'snack', title: 'Pear' })];
    await saveDraft(staff, patient.id, { items, targets: { kcal: 1_600 } });
    await openPlan(page, patient);

    const review = await openReview(page);

    const getRows = (name) => review.getByRole('list', { name }).getByRole('listitem');
    await expect(getRows('Daily targets')).toHaveText([/Calories.*1,800 kcal.*1,600 kcal/]);
    await expect(getRows('Monday')).toHaveText([/Changed.*Lentil soup.*Bean soup/, /Added.*Pear/]);
    await expect(getRows('Tuesday')).toHaveText([/Removed.*Lentil soup/]);
    await expect(review).toContainText(/4 changes.*1 added.*2 changed.*1 removed/);
    await expectNoAxeViolations(page);
  });

  test('warns about empty days and a day far from target', async ({ page, staff, patient }) => {
    await saveDraft(staff, patient.id, {
      startDate: MONDAY,
      items: [buildLunch({ date: TUESDAY })],
    });
    await openPlan(page, patient);

    const review = await openReview(page);

    await expect(review.getByRole('status')).toContainText([
      '1 day without meals',
      '520 of 1,800 kcal',
    ]);
  });

  test("requires acknowledging an alternative's allergen", async ({ page, staff, patient }) => {
    await staff.api.updatePatient(patient.id, { allergens: ['tree nuts'] });
    const alternative = buildLunch({ title: 'Walnut salad', allergens: ['Tree nut'] });
    await saveDraft(staff, patient.id, { items: [buildLunch({ alternatives: [alternative] })] });
    await openPlan(page, patient);

    const review = await openReview(page);

    await expect(review.getByRole('alert')).toContainText(/Walnut salad.*contains tree nuts/);
    await expect(getButton(review, 'Publish version 1')).toBeDisabled();
    await review.getByLabel('I have reviewed the allergen conflict').check();
    await confirmPublish(page, 1);
  });

  test('blocks a meal without calories and links to its form', async ({ page, staff, patient }) => {
    await saveDraft(staff, patient.id, { items: [buildLunch({ kcal: null })] });
    await openPlan(page, patient);
    const review = await openReview(page);
    await expect(getButton(review, 'Publish version 1')).toBeDisabled();

    await getButton(review, 'Complete this lunch').click();
    await submitDialog(page, { 'Calories (kcal)': '520' }, 'Save');

    await openReview(page);
    await confirmPublish(page, 1);
  });
});

test.describe('removing a meal that she ate today', () => {
  test.beforeEach(async ({ page, staff, patient }) => {
    // It is daytime in this zone, so her date cannot change during the test.
    const timeZone = new Date().getUTCHours() < 12 ? 'Asia/Dhaka' : 'America/Regina';
    await patient.api.updateProfile({ timeZone });
    const now = new Date();
    const lunch = buildLunch({ date: getDateInTimeZone(now, timeZone) });
    await publishPlan(staff, patient.id, { items: [lunch] });
    const entry = createMealEntry(lunch, { now, timeZone });
    await patient.api.putLogEntry(entry.id, { ...entry, updatedAt: now.toISOString() });
    await saveDraft(staff, patient.id, { items: [] });
    await openPlan(page, patient, lunch.date);
  });

  test('is a warning in the review', async ({ page }) => {
    const review = await openReview(page);

    await expect(review).toContainText('already logged “Lentil soup”');
  });

  test('leaves what she ate in the grid', async ({ page }) => {
    await openReview(page);
    await confirmPublish(page, 2);

    await expect(page.getByRole('grid')).toContainText(/Lentil soup.*No longer planned.*Eaten/);
  });
});

test.describe('with two versions', () => {
  const lunch = buildLunch();

  test.beforeEach(async ({ page, staff, patient }) => {
    await publishPlan(staff, patient.id, { items: [lunch] });
    await publishPlan(staff, patient.id, {
      items: [{ ...lunch, title: 'Bean soup' }],
      note: 'More fiber.',
    });
    await openPlan(page, patient);
  });

  test("history shows a version's author, note and changes", async ({ page, staff }) => {
    await getButton(page, 'History').click();

    const history = page.getByRole('dialog', { name: 'History' });
    await expect(history.getByRole('button', { name: /^Version 2/ })).toContainText(staff.name);
    await expect(history).toContainText('More fiber.');
    await expect(history.getByRole('listitem')).toHaveText([/Lentil soup.*Bean soup/]);
    await expectNoAxeViolations(page);
  });

  test('restoring a version changes only the draft', async ({ page, staff, patient }) => {
    await getButton(page, 'History').click();
    await page.getByRole('button', { name: /^Version 1/ }).click();

    await getButton(page, 'Restore version 1').click();

    expect(await getSavedDraft({ page, staff, patient })).toMatchObject({
      items: [lunch],
      publishedVersion: 2,
    });
  });

  test.describe('discarding the draft', () => {
    test.beforeEach(async ({ page }) => {
      await editItem(page, 'Bean soup', { Name: 'Pea soup' });
      const dialog = await openMenuDialog(page, 'More plan actions', 'Discard draft');
      await getButton(dialog, 'Discard draft').click();
      await expect(dialog).toBeHidden();
    });

    test('returns to the published version', async ({ page, staff, patient }) => {
      await expect(getCard(page, 'Bean soup')).toBeVisible();
      expect(await staff.api.getDraft(patient.id)).toMatchObject({ savedAt: null });
    });

    test('can be undone', async ({ page, staff, patient }) => {
      await getButton(page, 'Undo').click();

      const { items } = await getSavedDraft({ page, staff, patient });
      expect(items).toMatchObject([{ title: 'Pea soup' }]);
    });
  });
});
