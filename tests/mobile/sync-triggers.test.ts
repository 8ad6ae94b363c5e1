import { screen, waitFor } from '@testing-library/react-native';

import {
  foregroundApp,
  launchApp,
  launchSignedIn,
  server,
  setAppState,
  setOnline,
  setUpServer,
} from './support';

const PULL_REQUEST = 'GET /me/changes';

setUpServer();

let patient;
let device;

beforeEach(async () => {
  patient = await server.createPatient();
  device = await launchSignedIn(patient);
  device.network.requests.length = 0;
});

test('opening Today makes exactly one request', async () => {
  await screen.unmountAsync();
  const emitSocketEvent = jest.spyOn(WebSocket.prototype, 'emit');

  await launchApp(device);

  // The `session.ready` frame is the last step of a launch that could cause a request.
  await waitFor(() => expect(emitSocketEvent.mock.calls.join()).toContain('session.ready'));
  await screen.findByText('Your clinic is preparing your plan');
  expect(device.network.requests).toEqual([PULL_REQUEST]);
});

test('returning to the foreground pulls changes', async () => {
  await foregroundApp();

  await waitFor(() => expect(device.network.requests).toEqual([PULL_REQUEST]));
});

test('closing a system prompt does not pull changes', async () => {
  await setAppState('inactive');
  await setAppState('active');

  expect(device.network.requests).toEqual([]);
});

test('reconnecting pulls changes', async () => {
  await setOnline(device, false);
  await setOnline(device, true);

  await waitFor(() => expect(device.network.requests).toEqual([PULL_REQUEST]));
});

test('returning to the foreground in another time zone reports it', async () => {
  device.clock.setTimeZone('Europe/Berlin');

  await foregroundApp();

  await waitFor(async () => {
    expect(await patient.api.getProfile()).toMatchObject({ timeZone: 'Europe/Berlin' });
  });
});
