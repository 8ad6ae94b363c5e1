import {
  expect,
  expectNoAxeViolations,
  getSignInHeading,
  signInWithCode,
  signOut,
  test,
} from './support';

const UNSAVED_NAME = 'Ruth Lindqvist';

async function openPatientList(page) {
  await page.goto('/patients');
  await expect(page.getByText(/\d active/)).toBeVisible();
  return page;
}

async function startInvitation(page) {
  await page.getByRole('button', { name: 'Invite patient' }).click();
  await page.getByLabel('Full name').fill(UNSAVED_NAME);
  await page.getByLabel('Email', { exact: true }).fill('ruth@example.com');
}

function getIdleWarning(page) {
  return page.getByRole('dialog', { name: 'Are you still there?' });
}

async function expectEndedSession(staff) {
  await expect
    .poll(() => staff.api.getSession().catch((error) => error.reason))
    .toBe('session_expired');
}

test.describe('manual sign-out', () => {
  test.beforeEach(({ page }) => openPatientList(page));

  test('ends the session on the server', async ({ page, staff }) => {
    await signOut(page);

    await expect(getSignInHeading(page)).toBeVisible();
    await expectEndedSession(staff);
  });

  test('signs out other tabs', async ({ page, context }) => {
    const otherPage = await openPatientList(await context.newPage());

    await signOut(page);

    await expect(getSignInHeading(otherPage)).toBeVisible();
  });

  test('reports a failure and stays signed in while offline', async ({ page, context }) => {
    await context.setOffline(true);

    await signOut(page);

    await expect(page.getByRole('alert')).toContainText('Can’t reach Sorrel');
    await expect(getSignInHeading(page)).toBeHidden();
  });
});

test.describe('an expired session', () => {
  test.beforeEach(async ({ page, context }) => {
    await startInvitation(await openPatientList(page));
    await context.clearCookies();
    await page.getByRole('button', { name: 'Send invitation' }).click();
    await expect(page.getByText('Your session has ended')).toBeVisible();
  });

  test('restores unsaved input for the same person', async ({ page, server, staff }) => {
    await signInWithCode(page, server, staff.email);

    await expect(page.getByLabel('Full name')).toHaveValue(UNSAVED_NAME);
  });

  test('discards unsaved input for another person', async ({ page, server }) => {
    const colleague = await server.createStaff({ name: 'Elena Brooks' });

    await signInWithCode(page, server, colleague.email);

    await expect(page.getByRole('button', { name: colleague.name })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test.describe('idle sign-out', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openPatientList(page);
  });

  test('shows an accessible warning after 28 minutes', async ({ page }) => {
    await page.clock.fastForward('28:00');

    await expect(getIdleWarning(page).getByRole('timer')).toHaveText(/^1:\d\d$/);
    await expectNoAxeViolations(page);
  });

  test('restarts when the warning is answered', async ({ page }) => {
    await page.clock.fastForward('28:00');
    await page.getByRole('button', { name: 'Stay signed in' }).press('Enter');
    await expect(getIdleWarning(page)).toBeHidden();

    await page.clock.fastForward('28:00');

    await expect(getIdleWarning(page).getByRole('timer')).toHaveText(/^1:\d\d$/);
  });

  test('counts input in another tab', async ({ page, context }) => {
    const otherPage = await openPatientList(await context.newPage());
    await page.clock.fastForward('20:00');
    await otherPage.keyboard.press('Shift');

    await page.clock.fastForward('28:00');

    await expect(getIdleWarning(page).getByRole('timer')).toHaveText(/^1:\d\d$/);
  });

  test('ends the session after 30 minutes', async ({ page, staff }) => {
    await page.clock.fastForward('30:00');

    await expect(page.getByText('Signed out after 30 idle minutes')).toBeVisible();
    await expectEndedSession(staff);
  });

  test('ends the session when a tab is reopened after 30 minutes', async ({ page, staff }) => {
    await page.goto('about:blank');
    await page.clock.fastForward('31:00');

    await page.goto('/patients');

    await expect(getSignInHeading(page)).toBeVisible();
    await expectEndedSession(staff);
  });

  test('locks the page while offline', async ({ page, context }) => {
    await context.setOffline(true);

    await page.clock.fastForward('30:00');

    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('removes pages and dialogs from the document', async ({ page, patient }) => {
    await startInvitation(await openPatientList(page));
    await expect(page.getByText(patient.name)).toBeVisible();

    await page.clock.fastForward('30:00');

    await expect(getSignInHeading(page)).toBeVisible();
    expect(await page.content()).not.toMatch(new RegExp(`${patient.name}|${UNSAVED_NAME}`));
  });

  test('keeps unsaved input', async ({ page, server, staff }) => {
    await startInvitation(page);
    await page.clock.fastForward('30:00');

    await signInWithCode(page, server, staff.email);

    await expect(page.getByLabel('Full name')).toBeVisible();
    await expect(page.getByLabel('Full name')).toHaveValue(UNSAVED_NAME);
  });
});
