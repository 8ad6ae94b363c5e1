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

for (const [resourceName, urlPattern] of [
  ['the session', '**/sessions/current'],
  ["a page's data", '**/v1/patients/*'],
  ["a page's script", '**/patient-layout-*.js'],
]) {
  test(`Retry recovers after ${resourceName} fails to load`, async ({ page, patient }) => {
    await page.route(urlPattern, (route) => route.abort());
    await page.goto(`/patients/${patient.id}/logs`);
    await expect(page.getByRole('heading', { name: 'didn’t load' })).toBeVisible();
    await expectNoAxeViolations(page);
    await page.unroute(urlPattern);

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('heading', { name: patient.name })).toBeVisible();
  });
}

test('a list requested offline loads on reconnect', async ({ page, context, patient }) => {
  await page.goto('/patients');
  await expect(page.getByRole('link', { name: patient.name })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();

  await page.getByRole('combobox', { name: 'Status' }).selectOption('Inactive');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('No matching patients')).toBeVisible();
});
