import { expect, test } from 'vitest';

import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;

test('adding an address that a staff member uses is a conflict', async () => {
  await expect(
    admin.api.createStaff({ name: 'Sam', email: admin.email, role: 'coach' }),
  ).rejects.toMatchObject({ reason: 'email_in_use' });
});

test('a role change applies to an open session', async () => {
  const secondAdmin = await app.createStaff({ role: 'admin' });

  await admin.api.updateStaff(secondAdmin.id, { role: 'coach' });

  await expect(secondAdmin.api.listStaff({})).rejects.toMatchObject({ reason: 'forbidden' });
});

test('a restored staff member keeps her patients', async () => {
  const staff = await app.createStaff();
  const patient = await app.invitePatient({ staff });
  await admin.api.deactivateStaff(staff.id);

  await admin.api.reactivateStaff(staff.id);

  const { api } = await app.signInStaff(staff.email);
  expect((await api.listPatients({})).items).toMatchObject([{ id: patient.id }]);
});

test('restoring a staff member does not restore her sessions', async () => {
  const staff = await app.createStaff();
  await admin.api.deactivateStaff(staff.id);

  await admin.api.reactivateStaff(staff.id);

  await expect(staff.api.getSession()).rejects.toMatchObject({ reason: 'session_expired' });
});

test('the last admin cannot be removed', async () => {
  await expect(admin.api.deactivateStaff(admin.id)).rejects.toMatchObject({ reason: 'last_admin' });
});

test('the last admin cannot be demoted', async () => {
  await expect(admin.api.updateStaff(admin.id, { role: 'coach' })).rejects.toMatchObject({
    reason: 'last_admin',
  });
});

test('two admins who demote each other at once leave one admin', async ({ onTestFinished }) => {
  const secondAdmin = await app.createStaff({ role: 'admin' });
  onTestFinished(() =>
    app.database.queryRows(
      "update staff_members set role = case when id = $1 then 'admin' else 'coach' end",
      [admin.id],
    ),
  );

  await Promise.allSettled([
    admin.api.updateStaff(secondAdmin.id, { role: 'coach' }),
    secondAdmin.api.updateStaff(admin.id, { role: 'coach' }),
  ]);

  expect(
    await app.database.queryRows("select id from staff_members where role = 'admin'"),
  ).toHaveLength(1);
});
