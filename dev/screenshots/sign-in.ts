import { expect, type Page } from '@playwright/test';
import { createStaffApi, type StaffApi } from '@sorrel/client';
import * as z from 'zod';

import { getDevSettings } from '../server/dev-settings';

const CODE_PATTERN = /^[A-Z0-9]{8}$/m;
const MAIL_TIMEOUT_MS = 30_000;
const inboxSchema = z.array(z.object({ text: z.string() }));

/** Calls `requestCode` and returns the code that then arrives in the dev inbox. */
async function receiveCode(requestCode: () => Promise<unknown>): Promise<string> {
  const inboxUrl = `${getDevSettings().urls.inbox}/api/email`;
  async function readCode(): Promise<string> {
    const [email] = inboxSchema.parse(await (await fetch(inboxUrl)).json());
    return email?.text.match(CODE_PATTERN)?.[0] ?? '';
  }

  await fetch(`${inboxUrl}/all`, { method: 'DELETE' });
  await requestCode();
  await expect.poll(readCode, { timeout: MAIL_TIMEOUT_MS }).toMatch(CODE_PATTERN);
  return readCode();
}

/** Completes the sign-in form that `page` shows, in the phone app or the portal. */
export async function submitSignInForm(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'email' }).fill(email);
  const code = await receiveCode(() =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  await page.getByRole('textbox', { name: 'code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signInToStaffApi(email: string): Promise<StaffApi> {
  const { portal } = getDevSettings().urls;
  const signedOutApi = createStaffApi({ baseUrl: portal, headers: { Origin: portal } });
  const code = await receiveCode(() => signedOutApi.requestCode({ email }));
  // The typed client does not expose the Set-Cookie header.
  const response = await fetch(`${portal}/v1/auth/staff/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Origin: portal },
    body: JSON.stringify({ email, code }),
  });
  const cookie = response.headers.get('set-cookie')?.split(';')[0];
  if (!cookie) throw new Error(`Sign-in as ${email} failed with status ${response.status}`);
  return createStaffApi({ baseUrl: portal, headers: { Cookie: cookie, Origin: portal } });
}
