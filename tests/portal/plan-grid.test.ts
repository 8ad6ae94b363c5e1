import { randomUUID } from 'node:crypto';

import { addDays, createMealEntry } from '@sorrel/domain';

import { getClinicDate, publishPlan, saveDraft } from '../support/builders';
import { TEST_CLINIC } from '../support/test-clinic';
import { expect, expectNoAxeViolations, focusByTabbing, openMenuDialog, test } from './support';
import {
  buildLunch,
  confirmPublish,
  dragWithMouse,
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
} from './support/plan-editor';

test.describe('with a published lunch', () => {
  const lunch = buildLunch();

  test.beforeEach(async ({ page, staff, patient }) => {
    await publishPlan(staff, patient.id, { items: [lunch] });
    await openPlan(page, patient);
  });

  test('moves it to another day and slot by keyboard', async ({ page, staff, patient }) => {
    await focusByTabbing(getCell(page, 'Breakfast', MONDAY).getByRole('button'));

    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Shift+ArrowRight');
    await page.keyboard.press('Shift+ArrowDown');

    await expect(getCard(getCell(page, 'Dinner', TUESDAY), 'Lentil soup')).toBeFocused();
    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ date: TUESDAY, slot: 'dinner' }]);
  });

  test('keeps its id after a move to another day and back', async ({ page, staff, patient }) => {
    await getCard(page, 'Lentil soup').press('Shift+ArrowRight');
    await page.keyboard.press('Shift+ArrowLeft');

    await expect(getCard(page, 'Lentil soup')).toBeFocused();
    expect(await getSavedDraft({ page, staff, patient })).toMatchObject({ items: [lunch] });
  });

  test('moves it by dragging', async ({ page, staff, patient }) => {
    await dragWithMouse(getCard(page, 'Lentil soup'), getCell(page, 'Dinner', TUESDAY));

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ date: TUESDAY, slot: 'dinner' }]);
  });

  test('moves it from its menu', async ({ page, staff, patient }) => {
    await getCard(page, 'Lentil soup').hover();
    const dialog = await openMenuDialog(page, 'Actions for Lentil soup', 'Move to');

    await dialog.getByText('Snack').click();
    await dialog.getByLabel('Tuesday').first().check();
    await expectNoAxeViolations(page);
    await getButton(dialog, 'Move').click();

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ date: TUESDAY, slot: 'snack' }]);
  });

  for (const source of ['Lentil soup', 'Monday']) {
    test(`copies ${source} to another day`, async ({ page, staff, patient }) => {
      await getCard(page, 'Lentil soup').hover();
      const dialog = await openMenuDialog(page, `Actions for ${source}`, 'Copy');

      await dialog.getByLabel('Tuesday').first().check();
      await getButton(dialog, 'Copy').click();

      const { items } = await getSavedDraft({ page, staff, patient });
      expect(items).toMatchObject([lunch, { title: 'Lentil soup', date: TUESDAY }]);
    });
  }

  test('marks it after an edit', async ({ page }) => {
    await editItem(page, 'Lentil soup', { 'Calories (kcal)': '480' });

    await expect(getCard(page, 'Lentil soup')).toContainText('Changed');
    await expectNoAxeViolations(page);
  });

  test('restores it with its id after a deletion', async ({ page, staff, patient }) => {
    await getCard(page, 'Lentil soup').click();
    await getButton(page, 'Delete').click();

    await page.getByRole('button', { name: 'Restore' }).click();

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toEqual([lunch]);
  });

  test('undoes and redoes edits one at a time', async ({ page, staff, patient }) => {
    await editItem(page, 'Lentil soup', { Name: 'Bean soup' });
    await editItem(page, 'Bean soup', { Name: 'Pea soup' });

    await getButton(page, 'Undo').click();
    await page.keyboard.press('ControlOrMeta+Z');
    await expect(getCard(page, 'Lentil soup')).toBeVisible();
    await getButton(page, 'Redo').click();

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ title: 'Bean soup' }]);
  });
});

for (const [modeLabel, expectedTitles] of [
  ['Replace what’s there', ['Lentil soup', 'Lentil soup', 'Lentil soup']],
  ['Add to what’s there', ['Lentil soup', 'Turkey wrap', 'Lentil soup', 'Lentil soup']],
]) {
  test(`copies a week onto the next two with "${modeLabel}"`, async ({ page, staff, patient }) => {
    const nextWeekLunch = buildLunch({ title: 'Turkey wrap', date: addDays(MONDAY, 7) });
    await saveDraft(staff, patient.id, { items: [buildLunch(), nextWeekLunch] });
    await openPlan(page, patient);

    await getButton(page, 'Copy week').click();
    await page.getByLabel(modeLabel).check();
    await submitDialog(page, { 'Number of weeks': '2' }, 'Copy');

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items.map((item) => item.title)).toEqual(expectedTitles);
  });
}

test('refuses a copy that exceeds the item limit', async ({ page, staff, patient }) => {
  await saveDraft(staff, patient.id, { items: Array.from({ length: 60 }, () => buildLunch()) });
  await openPlan(page, patient);

  await getButton(page, 'Copy week').click();
  await submitDialog(page, { 'Number of weeks': '52' }, 'Copy');

  await expect(page.getByRole('alert')).toContainText('3,180 items, and the limit is 3,000');
});

test('reorders the items of a cell by keyboard', async ({ page, staff, patient }) => {
  await saveDraft(staff, patient.id, {
    items: [buildLunch(), buildLunch({ title: 'Rye toast', order: 1 })],
  });
  await openPlan(page, patient);

  await getCard(page, 'Rye toast').press('Shift+ArrowUp');

  const { items } = await getSavedDraft({ page, staff, patient });
  expect(items).toMatchObject([{ title: 'Rye toast', slot: 'lunch' }, { title: 'Lentil soup' }]);
});

test('prints a week with each recipe once, without the editor or its toasts', async ({
  page,
  staff,
  patient,
}) => {
  const items = [MONDAY, TUESDAY].map((date) => buildLunch({ date, bodyMd: 'Rinse the lentils.' }));
  await saveDraft(staff, patient.id, { items });
  await openPlan(page, patient);
  await openReview(page);
  await confirmPublish(page, 1);

  await page.emulateMedia({ media: 'print' });
  await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));

  const printedWeek = page.getByRole('article', { name: 'Printed week' });
  await expect(printedWeek.getByRole('definition')).toHaveCount(2);
  await expect(printedWeek.getByText('Rinse the lentils.')).toHaveCount(1);
  // A retrying assertion would pass once the toast closes.
  expect(await page.getByRole('button').count()).toBe(0);
});

test.describe('a past day', () => {
  const date = addDays(getClinicDate(), -3);
  const alternative = { id: randomUUID(), title: 'Tofu bowl', kcal: 480 };
  const meals = ['breakfast', 'lunch', 'dinner', 'snack', 'any'].map((slot) =>
    buildLunch({ date, slot, alternatives: [alternative] }),
  );

  test.beforeEach(({ staff, patient }) =>
    publishPlan(staff, patient.id, { startDate: date, items: meals }),
  );

  test('shows what she ate', async ({ page, patient }) => {
    const choices = [
      {},
      { portionFactor: 0.5 },
      { alternativeId: alternative.id },
      { portionFactor: 0 },
    ];
    for (const [index, choice] of choices.entries()) {
      const entry = createMealEntry(meals[index], {
        now: new Date(),
        timeZone: TEST_CLINIC.timeZone,
        ...choice,
      });
      await patient.api.putLogEntry(entry.id, { ...entry, updatedAt: new Date().toISOString() });
    }

    await openPlan(page, patient, date);

    await expect(getCard(page, 'Lentil soup')).toContainText([
      'Eaten',
      'Ate part (50%)',
      'Swapped: Tofu bowl',
      'Skipped',
      'Not logged',
    ]);
    await expectNoAxeViolations(page);
  });

  test('opens its meals read-only', async ({ page, patient }) => {
    await openPlan(page, patient, date);

    await getCard(getCell(page, 'Lunch', date), 'Lentil soup').click();

    const dialog = page.getByRole('dialog', { name: 'Lentil soup' });
    await expect(dialog).toContainText('520 kcal');
    await expect(dialog.getByRole('textbox')).toHaveCount(0);
  });
});
