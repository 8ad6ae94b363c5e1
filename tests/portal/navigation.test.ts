import { expect, expectNoAxeViolations, focusByTabbing, test } from './support';

test('the account page opens from the user menu by keyboard', async ({ page, staff }) => {
  await page.goto('/patients');

  await focusByTabbing(page.getByRole('button', { name: 'Account menu' }));
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('region', { name: 'Profile' })).toContainText(staff.email);
  await expectNoAxeViolations(page);
});

for (const path of ['/unknown', '/patients/unknown']) {
  test(`${path} shows the not-found page`, async ({ page }) => {
    await page.goto(path);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Page not found');
    await expectNoAxeViolations(page);
  });
}

for (const path of ['/staff', '/audit']) {
  test(`${path} tells a provider that it is for admins`, async ({ page }) => {
    await page.goto(path);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('This page is for admins');
  });
}

for (const [resourceName, path, urlPattern] of [
  ['the session', '/patients', '**/sessions/current'],
  ['the patient list', '/patients', '**/v1/patients?*'],
  ['a patient', '/patients/:id/logs', '**/v1/patients/*'],
  ["a page's script", '/patients/:id/logs', '**/patient-layout-*.js'],
]) {
  test(`Retry recovers after ${resourceName} fails to load`, async ({ page, patient }) => {
    await page.route(urlPattern, (route) => route.abort());
    await page.goto(path.replace(':id', patient.id));
    await expect(page.getByRole('heading', { name: 'didn’t load' })).toBeVisible();
    await expectNoAxeViolations(page);
    await page.unroute(urlPattern);

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText(patient.name, { exact: true })).toBeVisible();
  });
}

test.describe('while offline', () => {
  test.beforeEach(async ({ page, context, patient }) => {
    await page.goto('/patients');
    await expect(page.getByRole('link', { name: patient.name })).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText('You’re offline')).toBeVisible();
  });

  test('a requested list loads on reconnect', async ({ page, context }) => {
    await page.getByRole('combobox', { name: 'Status' }).selectOption('Inactive');
    await expect(page.getByText('Waiting for a connection')).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByText('No matching patients')).toBeVisible();
  });

  test('a requested page opens on reconnect', async ({ page, context, patient }) => {
    await page.getByRole('link', { name: patient.name }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Waiting for a connection');

    await context.setOffline(false);

    await expect(page.getByRole('heading', { name: patient.name })).toBeVisible();
  });
});
