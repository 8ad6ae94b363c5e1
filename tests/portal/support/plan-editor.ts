import { expect } from '@playwright/test';
import { addDays, formatDate, getWeekStart } from '@sorrel/domain';

import { buildPlanItem, getClinicDate } from '../../support/builders';

/** A Monday whose week is in the future at any hour of any weekday. */
export const MONDAY = addDays(getWeekStart(getClinicDate()), 14);
export const TUESDAY = addDays(MONDAY, 1);

export function buildLunch(fields = {}) {
  return buildPlanItem({ date: MONDAY, slot: 'lunch', title: 'Lentil soup', kcal: 520, ...fields });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getCell(page, rowLabel, date) {
  return page.getByRole('gridcell', { name: `${rowLabel}, ${formatDate(date, 'medium')}` });
}

export function getCard(scope, title) {
  return scope.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function openPlan(page, patient, date = MONDAY) {
  await page.goto(`/patients/${patient.id}/plan`);
  await page.getByLabel('Week', { exact: true }).selectOption(getWeekStart(date));
}

/** `values` maps the labels of the open dialog's fields to their text. */
export async function submitDialog(page, values, submitLabel) {
  const dialog = page.getByRole('dialog');
  for (const [label, text] of Object.entries(values)) {
    await dialog.getByLabel(label, { exact: true }).fill(text);
  }
  await getButton(dialog, submitLabel).click();
}

export async function addItem(cell, values) {
  await cell.getByRole('button', { name: 'Add' }).click();
  await submitDialog(cell.page(), values, 'Add');
}

export async function editItem(page, title, values) {
  await getCard(page, title).click();
  await submitDialog(page, values, 'Save');
}

export async function waitUntilSaved(page) {
  await expect(page.getByText('Draft · saved')).toBeVisible();
}

export async function getSavedDraft({ page, staff, patient }) {
  await waitUntilSaved(page);
  return staff.api.getDraft(patient.id);
}

export async function openReview(page) {
  await getButton(page, 'Review and publish').click();
  return page.getByRole('dialog', { name: 'Review and publish' });
}

export async function confirmPublish(page, version) {
  await getButton(page, `Publish version ${version}`).click();
  await expect(page.getByText(`Version ${version} is live`)).toBeVisible();
}

/** dnd-kit starts a drag only after intermediate pointer moves. */
export async function dragWithMouse(source, target) {
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await source.dragTo(target, { steps: 10 });
}
