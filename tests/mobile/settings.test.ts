import { screen, waitFor } from '@testing-library/react-native';

import {
  createDevice,
  enterText,
  expectSwitchValue,
  launchSignedIn,
  pressControl,
  server,
  setOnline,
  setSwitch,
  setUpServer,
  setWindowSize,
  WINDOW_SIZES,
} from './support';

setUpServer();

let patient;
let device;

beforeEach(async () => {
  patient = await server.createPatient();
  device = createDevice();
});

async function openSettings() {
  await launchSignedIn(patient, device);
  await pressControl('tab', 'Settings');
}

async function openProfile(storedFields = {}) {
  await patient.api.updateProfile({
    name: 'Dana Whitfield',
    unitSystem: 'metric',
    ...storedFields,
  });
  await openSettings();
  await pressControl('button', 'Dana Whitfield');
}

/** Returns the profile that the server holds afterward. */
async function saveProfile() {
  await pressControl('button', 'Save');
  await screen.findByText('Your profile is saved.');
  return patient.api.getProfile();
}

describe('profile', () => {
  test('saves the name, birth date and a height with a decimal comma', async () => {
    await openProfile();

    await enterText('Name', ' Dana Reyes ');
    await pressControl('button', 'Birth date');
    await enterText('Picker date', '1972-06-14');
    await enterText('Height in centimeters', '165,5');

    expect(await saveProfile()).toMatchObject({
      name: 'Dana Reyes',
      birthDate: '1972-06-14',
      heightCm: 165.5,
    });
  });

  test('stores feet and inches in centimeters', async () => {
    await openProfile({ unitSystem: 'imperial' });

    await enterText('Height in feet', '5');
    await enterText('Height in inches', '4');

    expect(await saveProfile()).toMatchObject({ heightCm: 162.56 });
  });

  test('changing the units keeps the stored height', async () => {
    await openProfile({ heightCm: 165 });

    await pressControl('radio', 'Imperial');

    expect(await saveProfile()).toMatchObject({ unitSystem: 'imperial', heightCm: 165 });
  });

  test('changing the units converts a height that she has typed', async () => {
    await openProfile();

    await enterText('Height in centimeters', '170');
    await pressControl('radio', 'Imperial');

    expect(screen.getByLabelText('Height in inches')).toHaveDisplayValue('6.9');
  });

  test('the birth date and height can be removed', async () => {
    await openProfile({ birthDate: '1972-06-14', heightCm: 165 });

    await pressControl('button', 'Remove birth date');
    await enterText('Height in centimeters', '');

    expect(await saveProfile()).toMatchObject({ birthDate: null, heightCm: null });
  });

  test('invalid fields show their errors and nothing is saved', async () => {
    await openProfile();

    await enterText('Name', ' ');
    await enterText('Height in centimeters', '1.65');
    await pressControl('button', 'Save');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a height between 90 cm and 250 cm.')).toBeOnTheScreen();
    expect(device.network.requests).not.toContain('PATCH /me');
  });

  test('a failed save shows the error and keeps her text', async () => {
    await openProfile();
    await enterText('Name', 'Dana Reyes');
    await setOnline(device, false);

    await pressControl('button', 'Save');

    expect(await screen.findByText(/We can’t reach your clinic/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Reyes');
  });

  test('leaving with unsaved edits asks first', async () => {
    await openProfile();
    await enterText('Name', 'Dana Reyes');

    await pressControl('button', 'Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('Settings shows the new name after a save', async () => {
    await openProfile();
    await enterText('Name', 'Dana Reyes ');
    await enterText('Height in centimeters', '165,5');
    await saveProfile();

    await pressControl('button', 'Back');

    expect(await screen.findByRole('button', { name: 'Dana Reyes' })).toBeOnTheScreen();
  });

  test('a tablet keeps unsaved edits while another detail is open', async () => {
    setWindowSize(WINDOW_SIZES.tablet);
    await openProfile();
    await enterText('Name', 'Dana Reyes');

    await pressControl('button', 'Medical disclaimer');
    await pressControl('button', 'Dana Whitfield');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Reyes');
  });
});

describe('notifications', () => {
  test('a toggle changes only its own setting', async () => {
    await openSettings();

    await setSwitch('New messages', false);

    await waitFor(async () => {
      const { notificationSettings } = await patient.api.getProfile();
      expect(notificationSettings).toEqual({ plan: true, message: false, comment: true });
    });
  });

  test('offline, a toggle shows an error and returns to its value', async () => {
    await openSettings();
    await setOnline(device, false);

    await setSwitch('New messages', false);

    expect(await screen.findByText(/We can’t reach your clinic/)).toBeOnTheScreen();
    await expectSwitchValue('New messages', true);
  });

  test("a denial in the device's settings is shown", async () => {
    device.pushNotifications.setPermissionGranted(false);

    await openSettings();

    expect(await screen.findByText(/Notifications are off for Sorrel/)).toBeOnTheScreen();
  });
});

test('the disclaimer is reachable from Settings', async () => {
  await openSettings();

  await pressControl('button', 'Medical disclaimer');

  expect(await screen.findByText(/Talk to your doctor before/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('returns to Welcome and ends the session on the server', async () => {
    await openSettings();

    await pressControl('button', 'Sign out');
    await pressControl('button', 'Yes, sign out');

    expect(await screen.findByRole('button', { name: 'I have an invitation' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(patient.api.getProfile()).rejects.toMatchObject({ reason: 'session_expired' }),
    );
  });

  test('warns about a pending entry', async () => {
    await launchSignedIn(patient, device);
    await setOnline(device, false);
    await pressControl('button', 'Log entry');
    await pressControl('tab', 'Water');
    await enterText('Amount', '250');
    await pressControl('button', 'Save entry');
    await screen.findByText('Entry saved');

    await pressControl('tab', 'Settings');
    await pressControl('button', 'Sign out');

    expect(await screen.findByText(/1 entry hasn’t reached your clinic yet/)).toBeOnTheScreen();
  });
});
