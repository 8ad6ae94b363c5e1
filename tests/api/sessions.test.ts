import { DAY_MS } from '@sorrel/domain';
import { beforeEach, expect, test } from 'vitest';

import { connectSocket } from '../support/test-socket';
import { startTestApp } from './support/test-app';

const NOW = '2027-01-13T17:00:00Z';

const app = await startTestApp({ now: NOW });

beforeEach(() => app.setTime(NOW));

async function signInInvitedPatient() {
  const { email, code } = await app.invitePatient();
  return app.signInPatient(email, code);
}

test('a patient cannot pull before accepting the disclaimer', async () => {
  const patient = await signInInvitedPatient();

  await expect(patient.api.getChanges({})).rejects.toMatchObject({ reason: 'disclaimer_required' });
});

test('accepting the disclaimer makes the patient active', async () => {
  const patient = await signInInvitedPatient();

  await patient.api.acceptDisclaimer();

  expect((await app.admin.api.getPatient(patient.id)).status).toBe('active');
});

test('accepting the disclaimer is announced to staff', async () => {
  const patient = await signInInvitedPatient();
  const staffSocket = await connectSocket(app.url, app.admin);

  await patient.api.acceptDisclaimer();

  await expect
    .poll(() => staffSocket.listData('changes.available'))
    .toContainEqual({ patientId: patient.id });
});

test('a patient session expires after 90 days without use', async () => {
  const patient = await app.createPatient();

  app.clock.advanceBy(90 * DAY_MS);

  await expect(patient.api.getProfile()).rejects.toMatchObject({ reason: 'session_expired' });
});

test('use extends a patient session', async () => {
  const patient = await app.createPatient();
  app.clock.advanceBy(60 * DAY_MS);
  await patient.api.getProfile();

  app.clock.advanceBy(60 * DAY_MS);

  expect((await patient.api.getProfile()).id).toBe(patient.id);
});

test('sign-out ends only the current session', async () => {
  const phone = await app.createPatient();
  const tablet = await app.signInPatient(phone.email);

  await phone.api.signOut();

  await expect(phone.api.getProfile()).rejects.toMatchObject({ reason: 'session_expired' });
  expect((await tablet.api.getProfile()).id).toBe(phone.id);
});

test("sign-out deletes the session's device token", async () => {
  const patient = await app.createPatient();
  await patient.api.registerDeviceToken({ token: 'device-1', platform: 'ios' });

  await patient.api.signOut();

  expect(await app.database.queryRows('select * from device_tokens')).toEqual([]);
});

test('a device token that arrives during sign-out is rejected as an ended session', async () => {
  const patient = await app.createPatient();
  const unlockTable = await app.database.lockTable('device_tokens');
  const signOutRequest = patient.api.signOut();
  await app.database.waitForBlockedQueries(1);
  const registration = patient.api.registerDeviceToken({ token: 'device-2', platform: 'ios' });
  await app.database.waitForBlockedQueries(2);

  const results = Promise.allSettled([signOutRequest, registration]);
  await unlockTable();

  expect(await results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: { reason: 'session_expired' } },
  ]);
});

test("a sign-in turns off the health types of the patient's expired session", async () => {
  const patient = await app.createPatient();
  await patient.api.putHealthConsent('steps', { granted: true });
  app.clock.advanceBy(90 * DAY_MS);

  const { api } = await app.signInPatient(patient.email);

  expect((await api.getProfile()).healthConsents.filter(({ granted }) => granted)).toEqual([]);
});

test('the staff cookie is HttpOnly, Secure and SameSite=Strict', async () => {
  const { email, api } = await app.createStaff();
  await api.requestCode({ email });
  const code = await app.inbox.waitForCode(email);

  const response = await app
    .sendRequest(null, 'POST', '/auth/staff/sessions')
    .send({ email, code });

  expect(response.headers['set-cookie'][0]).toMatch(/HttpOnly; Secure; SameSite=Strict/);
});

test('a staff session expires after 12 hours', async () => {
  const staff = await app.createStaff();

  app.clock.advanceBy(DAY_MS / 2);

  await expect(staff.api.getSession()).rejects.toMatchObject({ reason: 'session_expired' });
});

test('a staff write from another origin is forbidden', async () => {
  const headers = { ...app.admin.headers, Origin: 'https://blog.clinic.example.com' };

  const response = await app
    .sendRequest({ headers }, 'POST', '/patients')
    .send({ name: 'Dana', email: 'dana@example.com' });

  expect(response.status).toBe(403);
});

test('a staff token is not accepted as a bearer token', async () => {
  const headers = { Authorization: `Bearer ${app.admin.cookie.split('=')[1]}` };

  expect((await app.sendRequest({ headers }, 'GET', '/me')).status).toBe(401);
});

test('a patient token is not accepted as a cookie', async () => {
  const { token } = await app.createPatient();
  const headers = { Cookie: `sorrel_session=${token}` };

  expect((await app.sendRequest({ headers }, 'GET', '/patients')).status).toBe(401);
});
