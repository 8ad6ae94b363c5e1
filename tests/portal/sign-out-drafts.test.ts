import { expect, getSignInHeading, signInWithCode, signOut, test } from './support';

const DRAFT_URL_PATTERN = '**/plan/draft';
const EDITED_KCAL = 1_650;

async function getSavedKcal(server, patient) {
  return (await server.admin.api.getDraft(patient.id)).targets.kcal;
}

// Each test starts with an edit that autosave has failed to store.
test.beforeEach(async ({ page, patient }) => {
  await page.clock.install();
  await page.goto(`/patients/${patient.id}/plan`);
  await page.getByRole('button', { name: 'Edit targets' }).click();
  await page.getByLabel('Calories (kcal)').fill(String(EDITED_KCAL));
  await page.route(DRAFT_URL_PATTERN, (route) => route.abort());
  const failedSave = page.waitForEvent('requestfailed');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await failedSave;
});

test('signing out saves the draft first', async ({ page, server, patient }) => {
  await page.unroute(DRAFT_URL_PATTERN);

  await signOut(page);

  await expect(getSignInHeading(page)).toBeVisible();
  expect(await getSavedKcal(server, patient)).toBe(EDITED_KCAL);
});

test('signing out asks for confirmation when the draft cannot be saved', async ({ page }) => {
  await signOut(page);

  const dialog = page.getByRole('dialog', { name: 'Sign out without saving?' });
  await dialog.getByRole('button', { name: 'Sign out' }).click();

  await expect(getSignInHeading(page)).toBeVisible();
});

test('a draft left unsaved by an idle sign-out is saved after the next sign-in', async ({
  page,
  server,
  staff,
  patient,
}) => {
  await page.clock.fastForward('30:00');
  await expect(getSignInHeading(page)).toBeVisible();
  await page.unroute(DRAFT_URL_PATTERN);

  await signInWithCode(page, server, staff.email);

  await expect.poll(() => getSavedKcal(server, patient)).toBe(EDITED_KCAL);
});
