import {
  expect,
  expectNoAxeViolations,
  getSignInHeading,
  requestCode,
  signInWithCode,
  submitCode,
  test,
} from './support';

test.use({ isSignedIn: false });

test('signs in by keyboard with an emailed code', async ({ page, server, staff }) => {
  await page.goto('/');

  await expect(page.getByLabel('Work email')).toBeFocused();
  await page.keyboard.type(`${staff.email}\n`);
  await expect(page.getByLabel('One-time code')).toBeFocused();
  await page.keyboard.type(`${await server.inbox.waitForCode(staff.email)}\n`);

  await expect(page).toHaveTitle('Patients · Sorrel');
});

test('accepts an address and a code in any case and spacing', async ({ page, server, staff }) => {
  await page.goto('/');

  await requestCode(page, ` ${staff.email.toUpperCase()} `);
  const code = (await server.inbox.waitForCode(staff.email)).toLowerCase();
  await submitCode(page, ` ${code.slice(0, 4)}-${code.slice(4)} `);

  await expect(page).toHaveTitle('Patients · Sorrel');
});

test('opens the requested page after signing in', async ({ page, server, staff, patient }) => {
  await page.goto(`/patients/${patient.id}`);

  await signInWithCode(page, server, staff.email);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(patient.name);
});

test('reports a malformed address at its field', async ({ page }) => {
  await page.goto('/');

  await requestCode(page, 'priya@');

  await expect(page.getByLabel('Work email')).toHaveAccessibleDescription(/Enter an email address/);
});

test('reports a wrong code at its field', async ({ page, staff }) => {
  await page.goto('/');

  await requestCode(page, staff.email);
  await submitCode(page, 'AAAAAAAA');

  await expect(page.getByLabel('One-time code')).toHaveAccessibleDescription(/didn’t work/);
});

test('both sign-in steps pass axe', async ({ page, staff }) => {
  await page.goto('/');
  await expect(getSignInHeading(page)).toBeVisible();
  await expectNoAxeViolations(page);

  await requestCode(page, staff.email);
  await expect(page.getByLabel('One-time code')).toBeVisible();
  await expectNoAxeViolations(page);
});
