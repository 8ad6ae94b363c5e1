import { randomUUID } from 'node:crypto';

import { createTemplateItems } from '@sorrel/domain';

import { saveDraft } from '../support/builders';
import {
  dropNextResponse,
  expect,
  expectNoAxeViolations,
  openMenuDialog,
  test as base,
} from './support';
import {
  addItem,
  buildLunch,
  dragWithMouse,
  editItem,
  getButton,
  getCard,
  getCell,
  getSavedDraft,
  MONDAY,
  openPlan,
  submitDialog,
  TUESDAY,
} from './support/plan-editor';

const test = base.extend({
  /** A dinner template. Its name is unique, because the tests of a worker share their clinic. */
  template: async ({ server }, use) => {
    const items = createTemplateItems([buildLunch({ title: 'Baked cod', slot: 'dinner' })], MONDAY);
    const id = randomUUID();
    await use(await server.admin.api.saveTemplate(id, { name: `Cod ${id}`, items, revision: 0 }));
  },
});

async function findTemplate(staff, name) {
  const { items } = await staff.api.listTemplates({ search: name });
  return staff.api.getTemplate(items[0].id);
}

test.describe('a provider', () => {
  test('searches for a template and adds it to a chosen day and meal', async ({
    page,
    staff,
    patient,
    template,
  }) => {
    await openPlan(page, patient);
    const panel = page.getByRole('region', { name: 'Templates' });

    await panel.getByLabel('Search templates').fill(template.name.toUpperCase());
    await expect(panel.getByRole('button', { name: 'Add' })).toHaveCount(1);
    await panel.getByLabel('Day to add to').selectOption(TUESDAY);
    await panel.getByLabel('Meal to add to').selectOption('Lunch');
    await getButton(panel, `Add ${template.name}`).click();

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ title: 'Baked cod', date: TUESDAY, slot: 'lunch' }]);
  });

  test('drags a template onto a cell', async ({ page, staff, patient, template }) => {
    await openPlan(page, patient);
    await page.getByLabel('Search templates').fill(template.name);

    await dragWithMouse(page.getByText(template.name), getCell(page, 'Breakfast', TUESDAY));

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ title: 'Baked cod', date: TUESDAY, slot: 'breakfast' }]);
  });

  test('replaces a meal with a template in its form', async ({
    page,
    staff,
    patient,
    template,
  }) => {
    const lunch = buildLunch();
    await saveDraft(staff, patient.id, { items: [lunch] });
    await openPlan(page, patient);
    await getCard(page, 'Lentil soup').click();

    await page.getByRole('combobox', { name: 'Fill from a template' }).click();
    await page.getByRole('option', { name: template.name }).click();
    await expect(page.getByLabel('Name')).toHaveValue('Baked cod');
    await getButton(page, 'Save').click();

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toEqual([{ ...lunch, title: 'Baked cod' }]);
  });

  test('can read a template but not edit it', async ({ page, template }) => {
    await page.goto('/templates');

    await page.getByRole('link', { name: template.name }).click();

    await expect(page.getByRole('grid').getByRole('button')).toHaveText([/Baked cod/]);
    await expect(getButton(page, 'Save template')).toBeHidden();
    await expectNoAxeViolations(page);
  });
});

test.describe('an admin', () => {
  test.use({ staffRole: 'admin' });

  test('creates a template of several weeks', async ({ page, staff }) => {
    const name = `Program ${staff.id}`;
    await page.goto('/templates');
    await page.getByRole('link', { name: 'New template' }).click();

    await page.getByLabel('Template name').fill(name);
    await addItem(page.getByRole('gridcell', { name: 'Lunch, Day 2' }), { Name: 'Lentil soup' });
    await expectNoAxeViolations(page);
    await getButton(page, 'Copy week').click();
    await submitDialog(page, { 'Number of weeks': '2' }, 'Copy');
    await getButton(page, 'Save template').click();

    await expect(page).toHaveURL(/templates\/[\da-f-]{36}$/);
    const { items } = await findTemplate(staff, name);
    expect(items.map((item) => item.dayOffset)).toEqual([1, 8, 15]);
  });

  test('edits a template', async ({ page, staff, template }) => {
    await page.goto(`/templates/${template.id}`);

    await editItem(page, 'Baked cod', { 'Calories (kcal)': '610' });
    await getButton(page, 'Save template').click();

    await expect(page.getByText('Template saved.')).toBeVisible();
    expect(await staff.api.getTemplate(template.id)).toMatchObject({ kcal: 610 });
  });

  test("overwrites another admin's edit only on request", async ({ page, server, template }) => {
    await page.goto(`/templates/${template.id}`);
    await editItem(page, 'Baked cod', { 'Calories (kcal)': '610' });
    await server.admin.api.saveTemplate(template.id, { ...template, name: 'Renamed' });

    await getButton(page, 'Save template').click();
    await getButton(page, 'Overwrite with mine').click();

    await expect(page.getByText('Template saved.')).toBeVisible();
    expect(await server.admin.api.getTemplate(template.id)).toMatchObject({
      name: template.name,
      kcal: 610,
    });
  });

  test('deletes a template', async ({ page, staff, template }) => {
    await page.goto('/templates');
    await expect(page.getByRole('link', { name: template.name })).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, `Delete ${template.name}`).click();
    await getButton(page, 'Delete template').click();

    await expect(page.getByText(template.name)).toHaveCount(0);
    await expect(staff.api.getTemplate(template.id)).rejects.toMatchObject({ reason: 'not_found' });
  });

  test("saves a plan's week as a template", async ({ page, staff, patient }) => {
    const name = `Week ${staff.id}`;
    await saveDraft(staff, patient.id, { items: [buildLunch(), buildLunch({ date: TUESDAY })] });
    await openPlan(page, patient);

    await openMenuDialog(page, 'More plan actions', 'Save week as template');
    await submitDialog(page, { 'Template name': name }, 'Save template');

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await findTemplate(staff, name)).toMatchObject({
      items: [{ dayOffset: 0 }, { dayOffset: 1 }],
    });
  });

  test('gets one template when saving again after a lost response', async ({
    page,
    staff,
    patient,
  }) => {
    await saveDraft(staff, patient.id, { items: [buildLunch()] });
    await openPlan(page, patient);
    const dialog = await openMenuDialog(page, 'More plan actions', 'Save week as template');
    await dropNextResponse(page, '**/v1/templates/*');
    await submitDialog(page, { 'Template name': `First ${staff.id}` }, 'Save template');
    await expect(dialog.getByRole('alert')).toBeVisible();

    await submitDialog(page, { 'Template name': `Second ${staff.id}` }, 'Save template');

    await expect(dialog).toBeHidden();
    const { items } = await staff.api.listTemplates({ search: staff.id });
    expect(items).toMatchObject([{ name: `Second ${staff.id}` }]);
  });
});
