import { expect, openMenuDialog, test } from './support';

const MARKUP = '<script>alert(1)</script><img src=x onerror=alert(1)><b>Dana</b>';

test.use({ staffRole: 'admin' });

test.beforeEach(async ({ staff, patient }) => {
  await staff.api.updateStaff(staff.id, { name: MARKUP });
  await staff.api.updatePatient(patient.id, { name: MARKUP });
});

test('markup stays text in the patient list', async ({ page, patient }) => {
  await page.goto(`/patients?search=${patient.email}`);

  await expect(page.getByRole('table').getByRole('link')).toHaveText(MARKUP);
});

test("markup stays text in the patient's header", async ({ page, patient }) => {
  await page.goto(`/patients/${patient.id}/journal`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
  await expect(page.getByText(`Care team: ${MARKUP}`)).toBeVisible();
});

test('markup stays text in a confirmation', async ({ page, patient }) => {
  await page.goto(`/patients/${patient.id}/journal`);

  const dialog = await openMenuDialog(page, 'Manage patient', 'Deactivate');

  await expect(dialog).toContainText(MARKUP);
});

test('markup stays text in the staff list', async ({ page, staff }) => {
  await page.goto('/staff');

  await expect(page.getByRole('row', { name: staff.email })).toContainText(MARKUP);
});

test('markup stays text in the audit log', async ({ page, patient }) => {
  await page.goto(`/audit?patientId=${patient.id}`);

  await expect(page.getByRole('row', { name: 'Edited details' }).getByText(MARKUP)).toHaveCount(2);
});
