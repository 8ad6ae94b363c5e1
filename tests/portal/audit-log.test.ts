import { expect, expectNoAxeViolations, focusByTabbing, test } from './support';

const AUDIT_PAGE_SIZE = 50;

test.use({ staffRole: 'admin' });

function getEventRows(page) {
  return page.getByRole('row').filter({ has: page.getByRole('cell') });
}

test('filters by patient with the keyboard, newest first', async ({ page, staff, patient }) => {
  await staff.api.deactivatePatient(patient.id);
  await page.goto('/audit');

  await focusByTabbing(page.getByLabel('Filter by patient'));
  await page.keyboard.insertText(patient.email);
  await expect(page.getByRole('option', { name: patient.email })).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(getEventRows(page)).toHaveText([/Deactivated the patient/, /Sent an invitation/]);
});

test('filters by staff member', async ({ page, server }) => {
  const coach = await server.createStaff({ name: 'Elena Brooks', role: 'coach' });
  await server.invitePatient({ staff: coach, name: 'Mei Tanaka' });
  await server.invitePatient({ name: 'Carol Bennett' });
  await page.goto('/audit');

  await page.getByRole('combobox', { name: 'Staff member' }).selectOption(coach.id);

  await expect(getEventRows(page)).toHaveText([/Elena Brooks.*Sent an invitation.*Mei Tanaka/]);
});

test('loads older events on request', async ({ page, staff, patient }) => {
  await Promise.all(
    Array.from({ length: AUDIT_PAGE_SIZE }, () => staff.api.getPatient(patient.id)),
  );
  await page.goto(`/audit?patientId=${patient.id}`);

  await page.getByRole('button', { name: 'Load more' }).click();

  await expect(getEventRows(page).last()).toContainText('Sent an invitation');
});

test('passes axe with the patient search open', async ({ page, patient }) => {
  await page.goto(`/audit?patientId=${patient.id}`);

  await page.getByLabel('Filter by patient').fill(patient.email);

  await expect(page.getByRole('option', { name: patient.email })).toBeVisible();
  await expectNoAxeViolations(page);
});
