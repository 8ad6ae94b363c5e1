import { beforeEach, describe, expect, test, vi } from 'vitest';

import { startTestApp } from '../api/support/test-app';
import { waitUntil } from '../support/wait-until';
import { buildLogDraft, fetchServerRecords, startSignedInDevice } from './test-device';

const app = await startTestApp();
let patient;
let device;

beforeEach(async () => {
  patient = await app.createPatient();
  device = await startSignedInDevice(app, patient);
});

test('a session is restored without the network', async () => {
  device.network.setOnline(false);

  await device.restart();

  expect(device.getSession()).toMatchObject({ status: 'signed_in', isNewSignIn: false });
});

test('a launch with a locked keychain restores the session on foreground', async () => {
  const getItem = vi.spyOn(device.secureStorage, 'getItem');
  getItem.mockRejectedValue(new Error('User interaction is not allowed'));
  await device.restart();
  await device.refresh();
  expect(device.getSession().status).toBe('signed_out');

  getItem.mockRestore();
  await device.refresh();

  expect(device.getSession().status).toBe('signed_in');
});

test('a token that an earlier installation left in the keychain is cleared', async () => {
  device.cacheStorage.items.clear();

  await device.restart();

  expect(device.getSession().status).toBe('signed_out');
  expect(device.secureStorage.items.size).toBe(0);
});

describe('the disclaimer', () => {
  beforeEach(async () => {
    const { email, code } = await app.invitePatient();
    device = await startSignedInDevice(app, await app.signInPatient(email, code));
  });

  test('is still required after a restart, and nothing syncs before it', async () => {
    await device.restart();
    await device.refresh();

    expect(device.getSession().status).toBe('disclaimer_required');
    expect(device.network.requests).toEqual([]);
  });

  test('is not required again once accepted', async () => {
    await device.sessionActions.acceptDisclaimer();
    await device.restart();

    expect(device.getSession().status).toBe('signed_in');
  });
});

describe('a 401 with an unsent record', () => {
  beforeEach(async () => {
    await app.admin.api.deactivatePatient(patient.id);
    await device.actions.saveLogEntry(buildLogDraft({ note: 'Unsent' }));
    await waitUntil('the session ends', () => device.getSession().status === 'signed_out');
  });

  test('reports that she is not a patient', () => {
    expect(device.getSession().endReason).toBe('not_patient');
  });

  test('erases the token and the cache', () => {
    expect(device.secureStorage.items.size).toBe(0);
    expect(device.listStorageKeys('/cache/')).toEqual([]);
  });

  test('keeps the record for her next sign-in', async () => {
    await app.admin.api.reactivatePatient(patient.id);
    const nextSession = await app.signInPatient(patient.email);

    await device.signIn(nextSession);

    expect((await fetchServerRecords(nextSession)).logEntries).toMatchObject([{ note: 'Unsent' }]);
  });

  test('neither shows nor sends the record as another patient', async () => {
    const otherPatient = await app.createPatient();

    await device.signIn(otherPatient);

    expect(device.listLogEntries()).toEqual([]);
    expect((await fetchServerRecords(otherPatient)).logEntries).toEqual([]);
  });
});

describe('signing out', () => {
  test('erases her cache, unsent records and persisted values', async () => {
    device.network.setOnline(false);
    await device.actions.saveLogEntry(buildLogDraft());
    await device.values.setValue('draft', 'Hello');

    await device.sessionActions.signOut();

    expect(device.listStorageKeys(patient.id)).toEqual([]);
  });

  test('is not undone by a response that arrives afterward', async () => {
    device.network.setFault('timeout', 'DELETE');
    const lateResponse = device.actions.updateProfile({ name: 'Dana W.' });

    await device.sessionActions.signOut();
    await lateResponse;
    await device.refresh();

    expect(device.listStorageKeys(patient.id)).toEqual([]);
  });

  test('while offline revokes the session after a restart and a reconnect', async () => {
    device.network.setOnline(false);
    await device.sessionActions.signOut();
    await device.restart();
    expect(device.getSession().status).toBe('signed_out');

    await device.reconnect();

    await expect(patient.api.getProfile()).rejects.toMatchObject({ reason: 'session_expired' });
    expect(device.secureStorage.items.size).toBe(0);
  });
});

describe('the time zone', () => {
  test('is not reported while the server has it', async () => {
    await device.refresh();

    expect(device.network.requests).not.toContain('PATCH /me');
  });

  test('is reported after travel', async () => {
    device.clock.setTimeZone('Europe/Berlin');

    await device.refresh();

    expect((await patient.api.getProfile()).timeZone).toBe('Europe/Berlin');
  });
});
