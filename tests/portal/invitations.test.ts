import { createUniqueEmail } from '../support/test-clinic';
import { expect, expectNoAxeViolations, focusByTabbing, test } from './support';

function getEmailField(page) {
  return page.getByLabel('Email', { exact: true });
}

async function fillInvitation(page, email) {
  await page.goto('/patients');
  await page.getByRole('button', { name: 'Invite patient' }).click();
  await page.getByLabel('Full name').fill('Lorraine Hughes');
  await getEmailField(page).fill(email);
}

async function sendInvitation(page, email) {
  await fillInvitation(page, email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
}

test('acceptance check 2: an invited patient becomes active after accepting the disclaimer', async ({
  page,
  server,
}) => {
  const email = createUniqueEmail();
  await sendInvitation(page, email);
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();

  const patient = await server.signInPatient(email, await server.inbox.waitForCode(email));
  await patient.api.acceptDisclaimer();
  await page.getByRole('link', { name: 'Back to patients' }).click();

  await expect(page.getByRole('row', { name: email })).toContainText('Active');
});

test('an address in use is reported at its field', async ({ page, patient }) => {
  await sendInvitation(page, patient.email.toUpperCase());

  await expect(getEmailField(page)).toHaveAccessibleDescription(/already in use/);
  await expect(getEmailField(page)).toBeFocused();
  await expectNoAxeViolations(page);
});

test('a failed request keeps the input', async ({ page, context }) => {
  await fillInvitation(page, 'lorraine@example.com');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('alert')).toContainText('Can’t reach Sorrel');
  await expect(getEmailField(page)).toHaveValue('lorraine@example.com');
});

test('closing the form asks before discarding input', async ({ page }) => {
  await fillInvitation(page, 'lorraine@example.com');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getEmailField(page)).toHaveValue('lorraine@example.com');
});

test('the form takes focus and returns it to its button', async ({ page }) => {
  const inviteButton = page.getByRole('button', { name: 'Invite patient' });
  await page.goto('/patients');
  await focusByTabbing(inviteButton);

  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(inviteButton).toBeFocused();
});

test.describe('after the email fails', () => {
  let email;

  test.beforeEach(async ({ page, server }) => {
    email = createUniqueEmail();
    await server.inbox.stop();
    await sendInvitation(page, email);
    await expect(page.getByRole('alert')).toContainText('couldn’t be sent');
    await server.inbox.restart();
  });

  test('the list flags the patient', async ({ page }) => {
    await page.getByRole('link', { name: 'Back to patients' }).click();

    await expect(page.getByRole('row', { name: email })).toContainText('Invitation not sent');
  });

  test('resending delivers it', async ({ page, server }) => {
    await page.getByRole('button', { name: 'Resend invitation' }).click();

    await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
    expect(server.inbox.listMails(email)).toHaveLength(1);
  });
});

test('an invitation is shown as expired after seven days', async ({ page, server, staff }) => {
  const { id, email } = await server.invitePatient({ staff });
  const { invitation } = await staff.api.getPatient(id);
  await page.clock.setSystemTime(invitation.expiresAt);

  await page.goto(`/patients/${id}/logs`);

  await expect(page.getByText(`The invitation to ${email} has expired`)).toBeVisible();
});
