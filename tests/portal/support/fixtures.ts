import { test as base, expect } from '@playwright/test';

import { createProxyHeaders } from '../../support/test-clinic';
import { startTestServer } from '../../support/test-server';

/** Gives the browser context the session of `staff`. */
export async function addSessionCookie(context, staff) {
  const [name, value] = staff.cookie.split('=');
  await context.addCookies([{ name, value, url: staff.headers.Origin, httpOnly: true }]);
}

export const test = base.extend({
  staffRole: ['provider', { option: true }],
  isSignedIn: [true, { option: true }],

  /** The production build on its own database, shared by the tests of one worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** A new account for each test, so a provider's patient list starts empty. */
  staff: async ({ server, staffRole }, use) => use(await server.createStaff({ role: staffRole })),

  /** An active patient who is assigned to `staff`. */
  patient: async ({ server, staff }, use) => use(await server.createPatient({ staff })),

  context: async ({ context, staff, isSignedIn }, use) => {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await context.setExtraHTTPHeaders(createProxyHeaders());
    if (isSignedIn) await addSessionCookie(context, staff);
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },
});
