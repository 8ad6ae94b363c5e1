import { screen, waitFor } from '@testing-library/react-native';

import {
  createDevice,
  launchApp,
  launchSignedIn,
  openRoute,
  pressControl,
  server,
  setOnline,
  setUpServer,
} from './support';

setUpServer();

let patient;
let device;

beforeEach(async () => {
  patient = await server.createPatient();
  device = createDevice();
});

async function registerPasskey() {
  const { challengeId, options } = await patient.api.createRegistrationChallenge();
  const credential = await device.passkeys.createCredential(options);
  return patient.api.registerPasskey({ challengeId, credential, name: 'iPad' });
}

async function listServerPasskeys() {
  return (await patient.api.listPasskeys()).items;
}

async function openPasskeys() {
  await launchSignedIn(patient, device);
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Passkeys/);
}

async function signInWithPasskey() {
  await launchApp(device);
  await pressControl('button', 'Already joined? Sign in');
  await pressControl('button', 'Use a passkey');
}

describe('Settings', () => {
  test('adding a passkey registers it with the server and lists it', async () => {
    await openPasskeys();
    await screen.findByText('No passkeys yet');

    await pressControl('button', 'Add a passkey');

    expect(await screen.findByText('Dev phone')).toBeOnTheScreen();
    expect(await listServerPasskeys()).toMatchObject([{ name: 'Dev phone' }]);
  });

  test('a device cannot add a second passkey for the same account', async () => {
    await registerPasskey();
    await openPasskeys();

    await pressControl('button', 'Add a passkey');

    expect(await screen.findByText(/This device already has a passkey/)).toBeOnTheScreen();
  });

  test('removing a passkey deletes it from the server', async () => {
    await registerPasskey();
    await openPasskeys();

    await pressControl('button', /^Remove iPad passkey/);
    await pressControl('button', 'Remove');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
    expect(await listServerPasskeys()).toEqual([]);
  });

  test('Retry loads the list after a network error', async () => {
    await registerPasskey();
    await launchSignedIn(patient, device);
    await setOnline(device, false);
    await openRoute('/settings/passkeys');
    await screen.findByText('Your passkeys didn’t load');
    await setOnline(device, true);

    await pressControl('button', 'Retry');

    expect(await screen.findByText('iPad')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  test('the server verifies the signature of a passkey and signs the patient in', async () => {
    await registerPasskey();

    await signInWithPasskey();

    expect(await screen.findByRole('heading', { name: 'Health access' })).toBeOnTheScreen();
    expect(await listServerPasskeys()).toMatchObject([{ lastUsedAt: expect.any(String) }]);
  });

  test('a removed passkey is rejected with advice to use a code', async () => {
    const passkey = await registerPasskey();
    await patient.api.deletePasskey(passkey.id);

    await signInWithPasskey();

    expect(await screen.findByText(/This passkey may have been removed/)).toBeOnTheScreen();
  });

  test('a device without a passkey explains how to add one', async () => {
    await signInWithPasskey();

    expect(await screen.findByText(/then add one in Settings/)).toBeOnTheScreen();
  });

  test('a canceled prompt shows no error', async () => {
    device.passkeys.setErrorReason('canceled');
    const getCredential = jest.spyOn(device.passkeys, 'getCredential');

    await signInWithPasskey();

    await waitFor(() => expect(getCredential).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
