import { beforeEach, expect, test } from 'vitest';

import { createUniqueEmail } from '../support/test-clinic';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
let patient;

beforeEach(async () => {
  patient = await app.createPatient();
});

async function inviteWhileSmtpIsDown() {
  await app.inbox.stop();
  const invitedPatient = await admin.api.invitePatient({ name: 'Mei', email: createUniqueEmail() });
  await app.inbox.restart();
  return invitedPatient;
}

test('the inviter is assigned to the patient', async () => {
  expect((await admin.api.getPatient(patient.id)).careTeam).toMatchObject([{ id: admin.id }]);
});

test('inviting an address again in another letter case is a conflict', async () => {
  await expect(
    admin.api.invitePatient({ name: 'Dana', email: patient.email.toUpperCase() }),
  ).rejects.toMatchObject({ reason: 'email_in_use' });
});

test('HTML in a name stays text in the invitation', async () => {
  const { email } = await app.invitePatient({ name: '<script>alert(1)</script>' });

  const [{ html }] = app.inbox.listMails(email);

  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
  expect(html).not.toContain('<script>');
});

test('an invitation that SMTP did not accept is reported as failed', async () => {
  const { invitation } = await inviteWhileSmtpIsDown();

  expect(invitation.deliveryStatus).toBe('failed');
});

test('a failed invitation is flagged', async () => {
  const { email } = await inviteWhileSmtpIsDown();

  const { items } = await admin.api.listPatients({ search: email });

  expect(items[0].flags).toContain('invitation_failed');
});

test('a failed invitation can be sent again', async () => {
  const { id, email } = await inviteWhileSmtpIsDown();

  const { invitation } = await admin.api.resendInvitation(id);

  expect(invitation.deliveryStatus).toBe('sent');
  expect((await app.signInPatient(email, await app.inbox.waitForCode(email))).id).toBe(id);
});

test('correcting the name keeps the session', async () => {
  await admin.api.updatePatient(patient.id, { name: 'Dana Reyes', email: patient.email });

  expect((await patient.api.getProfile()).name).toBe('Dana Reyes');
});

test('a new address ends the sessions', async () => {
  await admin.api.updatePatient(patient.id, { email: createUniqueEmail() });

  await expect(patient.api.getProfile()).rejects.toMatchObject({ reason: 'session_expired' });
});

test('a new address invalidates the code that went to the previous one', async () => {
  const { id, code } = await app.invitePatient();

  const { email } = await admin.api.updatePatient(id, { email: createUniqueEmail() });

  await expect(app.signInPatient(email, code)).rejects.toMatchObject({ reason: 'sign_in_failed' });
});

test("an invited patient's new address receives an invitation", async () => {
  const { id } = await app.invitePatient();

  const { email } = await admin.api.updatePatient(id, { email: createUniqueEmail() });

  expect(app.inbox.listMails(email)).toMatchObject([{ subject: 'Your invitation to Sorrel' }]);
});

test('assignment gives a coach access', async () => {
  const coach = await app.createStaff({ role: 'coach' });

  await admin.api.putCareTeam(patient.id, { staffIds: [coach.id] });

  expect((await coach.api.getPatient(patient.id)).careTeam).toMatchObject([{ id: coach.id }]);
});

test('a care team accepts only staff', async () => {
  await expect(admin.api.putCareTeam(patient.id, { staffIds: [patient.id] })).rejects.toMatchObject(
    { fieldErrors: { staffIds: 'invalid_value' } },
  );
});

test('a deactivated patient gets not_patient at the next request', async () => {
  await admin.api.deactivatePatient(patient.id);

  await expect(patient.api.getChanges({})).rejects.toMatchObject({ reason: 'not_patient' });
});

test('a deactivated patient receives no code', async () => {
  await admin.api.deactivatePatient(patient.id);

  await patient.api.requestCode({ email: patient.email });

  await app.waitForBackgroundTasks();
  expect(app.inbox.listMails(patient.email)).toHaveLength(1);
});

test('deactivation deletes the device tokens', async () => {
  await patient.api.registerDeviceToken({ token: 'device-1', platform: 'android' });

  await admin.api.deactivatePatient(patient.id);

  expect(await app.database.queryRows('select * from device_tokens')).toEqual([]);
});

test.each(['active', 'invited'])('reactivation restores the status %s', async (expectedStatus) => {
  const { id } = expectedStatus === 'active' ? patient : await app.invitePatient();
  await admin.api.deactivatePatient(id);

  expect((await admin.api.reactivatePatient(id)).status).toBe(expectedStatus);
});

test('after reactivation, the invitation whose code was deleted is flagged as expired', async () => {
  const { id, email } = await app.invitePatient();
  await admin.api.deactivatePatient(id);

  await admin.api.reactivatePatient(id);

  const { items } = await admin.api.listPatients({ search: email });
  expect(items[0].flags).toContain('invitation_expired');
});

test('reactivation does not restore earlier sessions', async () => {
  await admin.api.deactivatePatient(patient.id);

  await admin.api.reactivatePatient(patient.id);

  await expect(patient.api.getProfile()).rejects.toMatchObject({ reason: 'session_expired' });
});

test("staff see the patient's profile changes", async () => {
  const update = {
    birthDate: '1972-04-09',
    heightCm: 167.64,
    unitSystem: 'imperial',
    timeZone: 'Europe/Berlin',
  };

  await patient.api.updateProfile(update);

  expect(await admin.api.getPatient(patient.id)).toMatchObject(update);
});

test.each([
  ['birthDate', '2199-01-01', 'future_time'],
  ['timeZone', 'Mars/Olympus', 'invalid_time_zone'],
  ['name', '  ', 'too_small'],
])('a profile update rejects %s %j', async (field, value, expectedCode) => {
  await expect(patient.api.updateProfile({ [field]: value })).rejects.toMatchObject({
    fieldErrors: { [field]: expectedCode },
  });
});
