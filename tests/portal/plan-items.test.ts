import { saveDraft } from '../support/builders';
import { expect, expectNoAxeViolations, test } from './support';
import {
  addItem,
  buildLunch,
  getButton,
  getCard,
  getCell,
  getSavedDraft,
  MONDAY,
  openPlan,
  submitDialog,
  TUESDAY,
} from './support/plan-editor';

test('adds an exercise, a tip and a motivation item', async ({ page, staff, patient }) => {
  await openPlan(page, patient);

  await addItem(getCell(page, 'Exercise', MONDAY), { Name: 'Brisk walk', Minutes: '30' });
  await addItem(getCell(page, 'Tip', MONDAY), { Name: 'Dress in layers' });
  await addItem(getCell(page, 'Motivation', MONDAY), { Name: 'Small steps count' });

  const { items } = await getSavedDraft({ page, staff, patient });
  expect(items).toMatchObject([
    { kind: 'exercise', title: 'Brisk walk', durationMin: 30 },
    { kind: 'tip', title: 'Dress in layers' },
    { kind: 'motivation', title: 'Small steps count' },
  ]);
});

test('saves an alternative with its allergens', async ({ page, staff, patient }) => {
  await saveDraft(staff, patient.id, { items: [buildLunch()] });
  await openPlan(page, patient);
  await getCard(page, 'Lentil soup').click();

  await getButton(page, 'Add an alternative').click();
  const alternative = page.getByRole('group', { name: 'Alternative 1' });
  await alternative.getByLabel('Name').fill('Tofu bowl');
  await alternative.getByLabel('Allergens').fill('Soy');
  await alternative.getByLabel('Calories').fill('480');
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();

  const { items } = await getSavedDraft({ page, staff, patient });
  expect(items[0].alternatives).toMatchObject([
    { title: 'Tofu bowl', kcal: 480, allergens: ['soy'] },
  ]);
});

test('keeps the form open with an error beside an invalid value', async ({ page, patient }) => {
  await openPlan(page, patient);

  await addItem(getCell(page, 'Lunch', MONDAY), { Name: 'Feast', 'Calories (kcal)': '5200' });

  await expect(page.getByLabel('Calories (kcal)')).toHaveAccessibleDescription(
    'Enter 5,000 or less.',
  );
});

test('changes a meal together with its later repeats', async ({ page, staff, patient }) => {
  const lunches = [buildLunch(), buildLunch({ date: TUESDAY })];
  await saveDraft(staff, patient.id, { items: lunches });
  await openPlan(page, patient);

  await getCard(getCell(page, 'Lunch', MONDAY), 'Lentil soup').click();
  await page.getByLabel('Apply to 1 later repeat too').check();
  await submitDialog(page, { Name: 'Bean soup' }, 'Save');

  const { items } = await getSavedDraft({ page, staff, patient });
  expect(items).toEqual(lunches.map((lunch) => ({ ...lunch, title: 'Bean soup' })));
});

test('totals a day against its edited targets', async ({ page, staff, patient }) => {
  const items = [buildLunch({ fiberG: 12 }), buildLunch({ slot: 'dinner', kcal: 600, fiberG: 9 })];
  await saveDraft(staff, patient.id, { items });
  await openPlan(page, patient);

  await getButton(page, 'Edit targets').click();
  await expectNoAxeViolations(page);
  await submitDialog(page, { 'Calories (kcal)': '1,600', 'Fiber (g)': '25' }, 'Save');

  await expect(getCell(page, 'Totals', MONDAY)).toContainText('1,120 / 1,600 kcal');
  await expect(getCell(page, 'Totals', MONDAY)).toContainText('21 / 25 g fiber');
});

test('marks a total as incomplete when a meal lacks the nutrient', async ({
  page,
  staff,
  patient,
}) => {
  await saveDraft(staff, patient.id, {
    items: [buildLunch({ proteinG: 30 }), buildLunch({ slot: 'dinner' })],
  });

  await openPlan(page, patient);

  await expect(getCell(page, 'Totals', MONDAY)).toContainText(/30\+ g protein.*Incomplete/);
});

test.describe('the Markdown preview', () => {
  async function pasteRecipe(page, markdown) {
    await page.getByLabel('Ingredients and instructions').click();
    await page.evaluate((text) => navigator.clipboard.writeText(text), markdown);
    await page.keyboard.press('ControlOrMeta+V');
    return page.getByRole('group', { name: 'Preview' });
  }

  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ page, patient }) => {
    await openPlan(page, patient);
    await getCell(page, 'Lunch', MONDAY).getByRole('button').click();
  });

  test("moves a pasted recipe's front matter into the form", async ({ page }) => {
    const preview = await pasteRecipe(page, '---\ntitle: "Bean stew"\n---\nServings: 4');

    await expect(preview).toHaveText('Servings: 4');
    await expect(page.getByLabel('Name')).toHaveValue('Bean stew');
    await expect(page.getByLabel('Recipe serves')).toHaveValue('4');
  });

  test('shows script and HTML text as text', async ({ page }) => {
    const html = '<script>alert(1)</script> <img src="x" onerror="alert(1)">';

    const preview = await pasteRecipe(page, html);

    await expect(preview).toHaveText(html);
    await expect(preview.locator('script, img')).toHaveCount(0);
  });

  test('has only https links and no images', async ({ page }) => {
    const preview = await pasteRecipe(
      page,
      '[secure](https://example.com) [plain](http://example.com) [script](javascript:alert(1)) [relative](/staff) ![photo](/mark.svg)',
    );

    await expect(preview.locator('a, img')).toHaveText(['secure']);
  });
});
