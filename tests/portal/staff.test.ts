import { createUniqueEmail } from '../support/test-clinic';
import {
  addSessionCookie,
  expect,
  expectNoAxeViolations,
  focusByTabbing,
  openMenuDialog,
  test,
} from './support';

test.use({ staffRole: 'admin' });

function getRow(page, email) {
  return page.getByRole('row', { name: email });
}

async function openStaffDialog(page, staff, itemName) {
  await page.goto('/staff');
  return openMenuDialog(page, `Manage ${staff.name}`, itemName);
}

test('an admin adds a coach by keyboard', async ({ page, server }) => {
  const email = createUniqueEmail();
  await page.goto('/staff');
  await focusByTabbing(page.getByRole('button', { name: 'Add staff member' }));
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Full name')).toBeFocused();
  await page.keyboard.type('Sam Rivera');
  await page.keyboard.press('Tab');
  await page.keyboard.type(email);
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowDown');
  await focusByTabbing(page.getByRole('button', { name: 'Add', exact: true }));
  await page.keyboard.press('Enter');

  await expect(getRow(page, email)).toContainText('Sam Rivera');
  expect(await server.signInStaff(email)).toMatchObject({ role: 'coach' });
});

test('an admin changes a role', async ({ page, server }) => {
  const provider = await server.createStaff({ name: 'Hana Kim' });
  const dialog = await openStaffDialog(page, provider, 'Edit name or role');

  await dialog.getByRole('radio', { name: 'Coach' }).click();
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(getRow(page, provider.email)).toContainText('Coach');
});

test('a removed staff member loses access', async ({ page, server }) => {
  const provider = await server.createStaff({ name: 'Omar Farouk' });
  const dialog = await openStaffDialog(page, provider, 'Remove');

  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expect(getRow(page, provider.email)).toContainText('Removed');
  await expect(provider.api.listPatients({})).rejects.toMatchObject({ reason: 'session_expired' });
});

test('a removed staff member can be restored', async ({ page, server, staff }) => {
  const provider = await server.createStaff({ name: 'Ines Duarte' });
  await staff.api.deactivateStaff(provider.id);
  const dialog = await openStaffDialog(page, provider, 'Restore');

  await dialog.getByRole('button', { name: 'Restore' }).click();

  await expect(getRow(page, provider.email)).toContainText('Active');
});

test('the last admin cannot be removed', async ({ page, context, server: { admin } }) => {
  const { items } = await admin.api.listStaff({});
  const otherAdmins = items.filter(({ id, role }) => role === 'admin' && id !== admin.id);
  await Promise.all(otherAdmins.map(({ id }) => admin.api.deactivateStaff(id)));
  await addSessionCookie(context, admin);
  const dialog = await openStaffDialog(page, admin, 'Remove');

  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expect(dialog.getByRole('alert')).toContainText('needs at least one admin');
});

test('an admin who gives up the role loses the admin pages', async ({ page, staff }) => {
  const renamedStaff = await staff.api.updateStaff(staff.id, { name: 'Grace Adeyemi' });
  const dialog = await openStaffDialog(page, renamedStaff, 'Edit name or role');

  await dialog.getByRole('radio', { name: 'Provider' }).click();
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('This page is for admins');
});

test('the staff page and its form pass axe', async ({ page, staff }) => {
  await page.goto('/staff');
  await expect(getRow(page, staff.email)).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Add staff member' }).click();
  await expectNoAxeViolations(page);
});
