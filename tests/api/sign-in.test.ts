import { DAY_MS, MINUTE_MS } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import { FAILED_SIGN_IN_DURATION_MS } from '../../apps/api/src/modules/auth/auth.service';
import { createProxyHeaders } from '../support/test-clinic';
import { startTestApp } from './support/test-app';

const NOW = '2027-01-13T17:00:00Z';

const app = await startTestApp({ now: NOW });
let invitation;

beforeEach(async () => {
  await app.setTime(NOW);
  invitation = await app.invitePatient();
});

function requestCode(email) {
  return app.sendRequest(null, 'POST', '/auth/patient/codes').send({ email });
}

function signIn({ email, code }) {
  return app.sendRequest(null, 'POST', '/auth/patient/sessions').send({ email, code });
}

async function countMails(email) {
  await app.waitForBackgroundTasks();
  return app.inbox.listMails(email).length;
}

test('a code request for an unknown address gets 202 and sends no mail', async () => {
  const response = await requestCode('unknown@example.com');

  expect(response.status).toBe(202);
  expect(await countMails('unknown@example.com')).toBe(0);
});

test('an unknown address and a wrong code get the same response', async () => {
  const unknownResponse = await signIn({ email: 'unknown@example.com', code: 'AAAAAAAA' });
  const wrongCodeResponse = await signIn({ ...invitation, code: 'AAAAAAAA' });

  expect(unknownResponse).toMatchObject({ status: 401, body: { reason: 'sign_in_failed' } });
  expect(wrongCodeResponse.body).toEqual({
    ...unknownResponse.body,
    requestId: expect.any(String),
  });
});

test('a failed sign-in takes the minimum duration for an unknown address too', async () => {
  const startTimeMs = performance.now();

  await signIn({ email: 'unknown@example.com', code: 'AAAAAAAA' });

  // A timer may fire slightly early, because the event loop caches its clock.
  expect(performance.now() - startTimeMs).toBeGreaterThan(0.9 * FAILED_SIGN_IN_DURATION_MS);
});

test('an invitation code signs the patient in', async () => {
  const { body } = await signIn(invitation);

  expect(body).toMatchObject({
    token: expect.any(String),
    profile: { id: invitation.id, status: 'invited' },
  });
});

test.each([' ', '-', ' – '])(
  'a lowercase code is accepted with the separator %j',
  async (separator) => {
    const code = [invitation.code.slice(0, 4), invitation.code.slice(4)].join(separator);

    const response = await signIn({ ...invitation, code: code.toLowerCase() });

    expect(response.ok).toBe(true);
  },
);

test('an address is accepted in uppercase with surrounding spaces', async () => {
  const response = await signIn({ ...invitation, email: ` ${invitation.email.toUpperCase()} ` });

  expect(response.ok).toBe(true);
});

test('simultaneous uses of one code create one session', async () => {
  const responses = await Promise.all(Array.from({ length: 4 }, () => signIn(invitation)));

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

test.each([
  [4, 201],
  [5, 401],
])('after %i failed attempts the right code gets %i', async (length, expectedStatus) => {
  await Promise.all(Array.from({ length }, () => signIn({ ...invitation, code: 'AAAAAAAA' })));

  expect((await signIn(invitation)).status).toBe(expectedStatus);
});

test('a new code leaves the earlier one valid', async () => {
  await app.signInPatient(invitation.email);

  expect((await signIn(invitation)).ok).toBe(true);
});

test('a sign-in code expires after 10 minutes', async () => {
  await requestCode(invitation.email);
  const code = await app.inbox.waitForCode(invitation.email);

  app.clock.advanceBy(10 * MINUTE_MS);

  expect((await signIn({ ...invitation, code })).status).toBe(401);
});

test('an invitation expires after 7 days', async () => {
  app.clock.advanceBy(7 * DAY_MS);

  expect((await signIn(invitation)).status).toBe(401);
});

test('a patient with an expired invitation receives no code', async () => {
  app.clock.advanceBy(7 * DAY_MS);

  await requestCode(invitation.email);

  expect(await countMails(invitation.email)).toBe(1);
});

test('an address receives at most 5 codes an hour', async () => {
  await Promise.all(Array.from({ length: 8 }, () => requestCode(invitation.email).expect(202)));

  expect(await countMails(invitation.email)).toBe(5);
});

test("a patient's code does not sign in a staff member with the same address", async () => {
  await app.admin.api.createStaff({ name: 'Same Address', email: invitation.email, role: 'admin' });

  const response = await app.sendRequest(null, 'POST', '/auth/staff/sessions').send(invitation);

  expect(response.status).toBe(401);
});

test('codes and session tokens are not stored in plain text', async () => {
  const { body } = await signIn(invitation);

  const storedText = JSON.stringify([
    await app.database.queryRows('select * from sign_in_codes'),
    await app.database.queryRows('select * from sessions'),
  ]);

  expect(storedText).not.toContain(invitation.code);
  expect(storedText).not.toContain(body.token);
});

test('sign-in attempts from one IP address are rate limited', async () => {
  const client = { headers: createProxyHeaders() };
  const attemptSignIn = () =>
    app
      .sendRequest(client, 'POST', '/auth/patient/sessions')
      .send({ email: 'unknown@example.com', code: 'AAAAAAAA' });
  await Promise.all(Array.from({ length: 60 }, attemptSignIn));

  expect(await attemptSignIn()).toMatchObject({ status: 429, body: { reason: 'rate_limited' } });
});
