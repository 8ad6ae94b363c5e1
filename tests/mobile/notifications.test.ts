import { randomUUID } from 'node:crypto';

import { NOTIFICATION_TEXTS } from '@sorrel/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createDevice,
  foregroundApp,
  launchEmptyThread,
  launchSignedIn,
  openRoute,
  openThread,
  restartApp,
  sendStaffMessage,
  server,
  setUpServer,
} from './support';

setUpServer();

let patient;

beforeEach(async () => {
  patient = await server.createPatient();
});

function createPushDevice(token) {
  const device = createDevice();
  device.pushNotifications.setToken({ token, platform: 'ios' });
  return device;
}

async function waitForStoredToken(token) {
  const query = 'select token from device_tokens where owner_id = $1';
  await waitFor(async () =>
    expect(await server.database.queryRows(query, [patient.id])).toEqual([{ token }]),
  );
}

test('a later launch neither prompts nor sends the same token again', async () => {
  const token = randomUUID();
  const device = await launchSignedIn(patient, createPushDevice(token));
  await waitFor(() => expect([...device.cacheStorage.items.values()].join()).toContain(token));
  device.network.requests.length = 0;

  await restartApp(device);
  await openThread();
  await screen.findByText('No messages yet');

  expect(device.pushNotifications.getPromptCount()).toBe(1);
  expect(device.network.requests).not.toContain('PUT /me/device-token');
});

test('a failed registration is repeated on the next foreground', async () => {
  const token = randomUUID();
  const device = await launchEmptyThread(patient);
  device.pushNotifications.setToken({ token, platform: 'android' });

  await foregroundApp();

  await waitForStoredToken(token);
});

test.each([
  ['plan', 'Today'],
  ['message', 'Messages'],
  ['comment', 'Journal'],
])('tapping a %s notification leaves a detail screen for %s', async (type, tabName) => {
  const device = await launchSignedIn(patient);
  await openRoute('/progress');
  await openRoute('/shopping-list');

  await act(async () => device.pushNotifications.tapNotification(NOTIFICATION_TEXTS[type]));

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeVisible();
  expect(router.canDismiss()).toBe(false);
});

test('a notification that launches the app opens its screen', async () => {
  const device = createDevice();
  await sendStaffMessage(patient, 'Good morning');
  device.pushNotifications.tapNotification(NOTIFICATION_TEXTS.message);

  await launchSignedIn(patient, device);

  expect(await screen.findByText('Good morning')).toBeVisible();
});
