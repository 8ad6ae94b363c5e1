export async function requestCode(page, email) {
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export async function submitCode(page, code) {
  await page.getByLabel('One-time code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Completes the sign-in page that `page` shows. */
export async function signInWithCode(page, server, email) {
  await requestCode(page, email);
  await submitCode(page, await server.inbox.waitForCode(email));
}

export async function signOut(page) {
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}

export function getSignInHeading(page) {
  return page.getByRole('heading', { name: 'Sign in to your clinic' });
}
