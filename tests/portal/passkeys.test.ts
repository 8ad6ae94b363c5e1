import { expect, expectNoAxeViolations, getSignInHeading, signOut, test } from './support';

async function addVirtualAuthenticator(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function addPasskey(page, name) {
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByLabel('Passkey name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function signInAgainWithPasskey(page) {
  await signOut(page);
  await page.waitForURL('/');
  await page.getByRole('button', { name: 'Use a passkey' }).click();
}

test.beforeEach(async ({ page }) => {
  await addVirtualAuthenticator(page);
  await page.goto('/account');
  await addPasskey(page, 'Work laptop');
  await expect(page.getByRole('listitem')).toContainText('Work laptop');
});

test('an enrolled passkey signs in without an address', async ({ page, staff }) => {
  await signInAgainWithPasskey(page);

  await expect(page.getByRole('button', { name: staff.name })).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page }) => {
  await page.getByRole('button', { name: 'Remove Work laptop' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('listitem')).toHaveCount(0);

  await signInAgainWithPasskey(page);

  await expect(page.getByRole('alert')).toContainText('Sign in with a code instead');
  await expect(getSignInHeading(page)).toBeVisible();
});

test('a second passkey on the same device is refused with the reason', async ({ page }) => {
  await addPasskey(page, 'Same laptop');

  await expect(page.getByRole('alert')).toContainText('already has a passkey');
});

test('the passkey list passes axe', async ({ page }) => {
  await expectNoAxeViolations(page);
});
