import { beforeEach, expect, test } from 'vitest';

import { startTestApp } from '../api/support/test-app';
import { buildPlanItem, publishPlan } from '../support/builders';
import { waitUntil } from '../support/wait-until';
import { buildLogDraft, startSignedInDevice } from './test-device';

const app = await startTestApp();
const { queryRows } = app.database;
let patient;
let device;

// Restores a backup from before her first record, while her device is offline with cursor 2.
beforeEach(async () => {
  patient = await app.createPatient();
  device = await startSignedInDevice(app, patient);
  await device.actions.saveLogEntry(buildLogDraft({ note: 'After the backup' }));
  await device.actions.saveLogEntry(buildLogDraft({ note: 'After the backup' }));
  await device.refresh();
  device.network.setOnline(false);
  await device.actions.saveLogEntry(buildLogDraft({ note: 'Unsent' }));
  await queryRows('delete from log_entries where patient_id = $1', [patient.id]);
  await queryRows('update patients set change_sequence = 0 where id = $1', [patient.id]);
});

test('a device that is ahead of the server replaces its cache and sends its queue', async () => {
  await device.reconnect();

  expect(device.listLogEntries()).toMatchObject([{ note: 'Unsent' }]);
});

// The server cannot detect this case, so the restore procedure deletes every session.
test('deleting the sessions corrects a device whose cursor the server has reached again', async () => {
  await queryRows('delete from sessions where account_id = $1', [patient.id]);
  await publishPlan(app.admin, patient.id, {
    items: [buildPlanItem({ title: 'After the restore' })],
  });

  await device.reconnect();
  await waitUntil('the session ends', () => device.getSession().status === 'signed_out');
  await device.signIn(await app.signInPatient(patient.email));

  expect(device.getState().cache).toMatchObject({
    planItems: [{ title: 'After the restore' }],
    logEntries: [{ note: 'Unsent' }],
  });
});
