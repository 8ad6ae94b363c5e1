import { publishPlan, saveDraft } from '../support/builders';
import {
  expect,
  expectNoAxeViolations,
  expectWarningOnClose,
  getSignInHeading,
  signInWithCode,
  test,
} from './support';
import {
  buildLunch,
  editItem,
  getButton,
  getCard,
  getSavedDraft,
  openPlan,
  waitUntilSaved,
} from './support/plan-editor';

test.beforeEach(async ({ page, staff, patient }) => {
  await publishPlan(staff, patient.id, { items: [buildLunch()] });
  await openPlan(page, patient);
});

test.describe('after a second editor saved first', () => {
  test.beforeEach(async ({ context, page, patient }) => {
    const otherPage = await context.newPage();
    await openPlan(otherPage, patient);
    await editItem(otherPage, 'Lentil soup', { Name: 'Their soup' });
    await waitUntilSaved(otherPage);
    await otherPage.close();

    await editItem(page, 'Lentil soup', { Name: 'My soup' });
    await expect(page.getByRole('alert')).toContainText('changed this plan while you had it open');
  });

  test('neither edit is lost before a choice', async ({ page, staff, patient }) => {
    await expect(getCard(page, 'My soup')).toBeVisible();
    expect(await staff.api.getDraft(patient.id)).toMatchObject({
      items: [{ title: 'Their soup' }],
    });
    await expectNoAxeViolations(page);
  });

  test('reloading shows their edit', async ({ page }) => {
    await getButton(page, 'Reload theirs').click();

    await expect(getCard(page, 'Their soup')).toBeVisible();
  });

  test('overwriting saves mine', async ({ page, staff, patient }) => {
    await getButton(page, 'Overwrite with mine').click();

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ title: 'My soup' }]);
  });
});

test("the review does not publish a second editor's unseen edits", async ({
  page,
  server,
  patient,
}) => {
  await editItem(page, 'Lentil soup', { Name: 'My soup' });
  await getButton(page, 'Review and publish').click();
  await waitUntilSaved(page);
  await saveDraft(server.admin, patient.id, { items: [buildLunch({ title: 'Their soup' })] });

  await getButton(page, 'Publish version 2').click();

  await expect(page.getByRole('dialog')).toContainText('changed this plan while you had it open');
  expect(await server.admin.api.getDraft(patient.id)).toMatchObject({ publishedVersion: 1 });
});

test('leaving right after an edit saves it first', async ({ page, staff, patient }) => {
  await editItem(page, 'Lentil soup', { Name: 'Bean soup' });

  await page.getByRole('link', { name: 'Back to patients' }).click();

  await expect(page).toHaveURL('/patients');
  expect(await staff.api.getDraft(patient.id)).toMatchObject({ items: [{ title: 'Bean soup' }] });
});

test('an edit survives an expired session', async ({ page, server, staff, patient }) => {
  // Ending the session any earlier could fail a page load request instead of the save.
  await page.route(
    '**/plan/draft',
    async (route) => {
      await staff.api.signOut();
      await route.continue();
    },
    { times: 1 },
  );
  await getCard(page, 'Lentil soup').press('Shift+ArrowDown');
  await expect(getSignInHeading(page)).toBeVisible();

  await signInWithCode(page, server, staff.email);

  const { items } = await getSavedDraft({ page, staff: server.admin, patient });
  expect(items).toMatchObject([{ slot: 'dinner' }]);
});

test.describe('with an edit made offline', () => {
  test.beforeEach(async ({ context, page }) => {
    await context.setOffline(true);
    await editItem(page, 'Lentil soup', { Name: 'Bean soup' });
    await expect(page.getByText('Your latest edits aren’t saved yet')).toBeVisible();
  });

  test('reconnecting saves it', async ({ context, page, staff, patient }) => {
    await context.setOffline(false);

    const { items } = await getSavedDraft({ page, staff, patient });
    expect(items).toMatchObject([{ title: 'Bean soup' }]);
  });

  test('leaving the page asks first', async ({ page }) => {
    await page.getByRole('link', { name: 'Back to patients' }).click();

    await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
  });

  test('closing the tab warns', async ({ page }) => {
    await expectWarningOnClose(page);
  });
});
