import { expect, expectNoAxeViolations, focusByTabbing, openMenuDialog, test } from './support';

async function openPatientDialog(page, patient, itemName) {
  await page.goto(`/patients/${patient.id}/journal`);
  return openMenuDialog(page, 'Manage patient', itemName);
}

async function saveDialog(dialog) {
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();
}

test('acceptance check 11: after deactivation, her next request is refused as not a patient', async ({
  page,
  patient,
}) => {
  const dialog = await openPatientDialog(page, patient, 'Deactivate');

  await dialog.getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByText('Inactive', { exact: true })).toBeVisible();
  await expect(patient.api.getChanges({})).rejects.toMatchObject({ reason: 'not_patient' });
});

test('canceling the confirmation leaves her active', async ({ page, staff, patient }) => {
  const dialog = await openPatientDialog(page, patient, 'Deactivate');

  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await expect(dialog).toBeHidden();
  expect(await staff.api.getPatient(patient.id)).toMatchObject({ status: 'active' });
});

test('reactivation restores her status', async ({ page, staff, patient }) => {
  await staff.api.deactivatePatient(patient.id);
  const dialog = await openPatientDialog(page, patient, 'Reactivate');

  await dialog.getByRole('button', { name: 'Reactivate' }).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test("correcting a name keeps a colleague's change to the allergens", async ({
  page,
  server,
  patient,
}) => {
  const dialog = await openPatientDialog(page, patient, 'Edit details');
  await server.admin.api.updatePatient(patient.id, { allergens: ['sesame'] });

  await dialog.getByLabel('Full name').fill('Dana Okafor');
  await saveDialog(dialog);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dana Okafor');
  await expect(page.getByText('Allergy: sesame')).toBeVisible();
});

test('an allergen is saved without pressing Enter', async ({ page, patient }) => {
  const dialog = await openPatientDialog(page, patient, 'Edit details');

  await dialog.getByLabel('Allergens').pressSequentially('Tree nuts, Lupin');
  await saveDialog(dialog);

  await expect(page.getByText('Allergy: tree nuts, lupin')).toBeVisible();
});

test('the edit form opens by keyboard and passes axe', async ({ page, staff, patient }) => {
  await staff.api.updatePatient(patient.id, { allergens: ['sesame'] });
  await page.goto(`/patients/${patient.id}/journal`);

  await focusByTabbing(page.getByRole('button', { name: 'Manage patient' }));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Edit details' })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Full name')).toBeFocused();
  await expectNoAxeViolations(page);
});

test('a provider is not offered the care team', async ({ page, patient }) => {
  await page.goto(`/patients/${patient.id}/journal`);

  await page.getByRole('button', { name: 'Manage patient' }).click();

  await expect(page.getByRole('menuitem')).toHaveText(['Edit details and allergens', 'Deactivate']);
});

test("another care team's patient is not found", async ({ page, server }) => {
  const otherPatient = await server.invitePatient();

  await page.goto(`/patients/${otherPatient.id}/journal`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Patient not found');
});

test.describe('the care team', () => {
  test.use({ staffRole: 'admin' });

  test('gives a newly assigned coach access', async ({ page, server, patient }) => {
    const coach = await server.createStaff({ name: 'Noor Haddad', role: 'coach' });
    const dialog = await openPatientDialog(page, patient, 'Change care team');

    await dialog.getByRole('checkbox', { name: coach.name }).check();
    await saveDialog(dialog);

    expect(await coach.api.getPatient(patient.id)).toMatchObject({ name: patient.name });
  });

  test('passes axe', async ({ page, patient }) => {
    const dialog = await openPatientDialog(page, patient, 'Change care team');

    await expect(dialog.getByRole('checkbox', { checked: true })).toHaveCount(1);
    await expectNoAxeViolations(page);
  });
});
