import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { getClinicDate } from '../support/builders';
import {
  createDevice,
  enterText,
  expectSwitchValue,
  foregroundApp,
  launchApp,
  launchSignedIn,
  pressControl,
  restartApp,
  server,
  setOnline,
  setSwitch,
  setUpServer,
} from './support';

const IMPORT_REQUEST = 'POST /me/health-imports';

setUpServer();

let patient;
let device;

beforeEach(async () => {
  jest.clearAllMocks();
  patient = await server.createPatient();
  device = createDevice();
});

async function signIn() {
  await launchApp(device);
  await pressControl('button', 'I have an invitation');
  await enterText('Email', patient.email);
  await pressControl('button', 'Email me a code');
  await enterText('8-character code', await server.inbox.waitForCode(patient.email));
  await pressControl('button', 'Sign in');
  await screen.findByRole('heading', { name: 'Health access' });
}

async function openSettings() {
  await launchSignedIn(patient, device);
  await pressControl('tab', 'Settings');
}

async function shareSteps(stepCount) {
  await patient.api.putHealthConsent('steps', { granted: true });
  device.healthStore.data.steps[getClinicDate()] = stepCount;
}

async function fetchSharedTypes() {
  const { healthConsents } = await patient.api.getProfile();
  return healthConsents.filter(({ granted }) => granted).map(({ type }) => type);
}

async function fetchLogEntries() {
  return (await patient.api.getChanges({})).logEntries;
}

function findStepsRing(stepCountText) {
  return screen.findByLabelText(`Steps: ${stepCountText} of 7,000`);
}

describe('sync', () => {
  test('acceptance check 6: 4,200 shared steps appear, and reopening the app creates no duplicate', async () => {
    await shareSteps(4200);
    await launchSignedIn(patient, device);
    expect(await findStepsRing('4,200')).toBeOnTheScreen();
    device.network.requests.length = 0;

    await restartApp(device);
    await waitFor(() =>
      expect(device.network.requests.slice(-2)).toEqual([IMPORT_REQUEST, 'GET /me/changes']),
    );

    expect(await fetchLogEntries()).toMatchObject([{ source: 'health', values: { count: 4200 } }]);
  });

  test('returning to the app imports new steps', async () => {
    await shareSteps(4200);
    await launchSignedIn(patient, device);
    await findStepsRing('4,200');

    device.healthStore.data.steps[getClinicDate()] = 6000;
    await foregroundApp();

    expect(await findStepsRing('6,000')).toBeOnTheScreen();
  });
});

describe('Health access after sign-in', () => {
  test('has six toggles that start off', async () => {
    await signIn();

    for (const label of ['Steps', 'Active calories', 'Weight', 'Sleep', 'Water', 'Workouts']) {
      await expectSwitchValue(label, false);
    }
  });

  test('Continue requests and shares only the chosen types', async () => {
    device.healthStore.data.steps[getClinicDate()] = 4200;
    await signIn();

    await setSwitch('Steps', true);
    await setSwitch('Sleep', true);
    await pressControl('button', 'Continue');

    expect(await findStepsRing('4,200')).toBeOnTheScreen();
    expect(device.healthStore.permissionRequests).toEqual([['steps', 'sleep']]);
    expect(await fetchSharedTypes()).toEqual(['steps', 'sleep']);
  });

  test('Skip shares nothing', async () => {
    await signIn();

    await setSwitch('Steps', true);
    await pressControl('button', 'Skip');

    expect(await findStepsRing('0')).toBeOnTheScreen();
    expect(await fetchSharedTypes()).toEqual([]);
  });

  test('a denied type is named and not shared', async () => {
    device.healthStore.deniedTypes.add('steps');
    await signIn();

    await setSwitch('Steps', true);
    await setSwitch('Sleep', true);
    await pressControl('button', 'Continue');

    expect(await screen.findByText('Access wasn’t allowed for: Steps')).toBeOnTheScreen();
    expect(await fetchSharedTypes()).toEqual(['sleep']);
  });

  test('offline, Continue shows an error and keeps her choices', async () => {
    await signIn();
    await setSwitch('Steps', true);
    await setOnline(device, false);

    await pressControl('button', 'Continue');

    expect(await screen.findByText(/We can’t reach your clinic/)).toBeOnTheScreen();
    await expectSwitchValue('Steps', true);
  });

  test('links to Google Play when Health Connect is missing or outdated', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    device.healthStore.availability = 'install_required';
    await signIn();

    await pressControl('button', 'Get Health Connect');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('health toggles in Settings', () => {
  test.each([
    ['health_connect', 'Manual only. Access is off in Health Connect.'],
    ['healthkit', 'No recent data found. Manual only for now.'],
  ])(
    'acceptance check 7: steps denied in %s show a manual-only hint and accept a manual entry',
    async (storeType, expectedHint) => {
      device.healthStore.storeType = storeType;
      device.healthStore.data.steps[getClinicDate()] = 4200;
      device.healthStore.deniedTypes.add('steps');
      await openSettings();

      await setSwitch('Steps', true);
      expect(await screen.findByText(expectedHint)).toBeOnTheScreen();

      await pressControl('tab', 'Today');
      await pressControl('button', 'Log entry');
      await pressControl('tab', 'Activity');
      await pressControl('radio', 'Steps');
      await enterText('Step count', '3,000');
      await pressControl('button', 'Save entry');

      expect(await findStepsRing('3,000')).toBeOnTheScreen();
      await waitFor(async () =>
        expect(await fetchLogEntries()).toMatchObject([
          { source: 'manual', values: { count: 3000 } },
        ]),
      );
    },
  );

  test('turning a type off keeps what was imported', async () => {
    await shareSteps(4200);
    await launchSignedIn(patient, device);
    await findStepsRing('4,200');

    await pressControl('tab', 'Settings');
    await setSwitch('Steps', false);

    await waitFor(async () => expect(await fetchSharedTypes()).toEqual([]));
    expect(await fetchLogEntries()).toMatchObject([{ values: { count: 4200 }, deletedAt: null }]);
  });

  test('a type that another device shares says so', async () => {
    const otherSession = await server.signInPatient(patient.email);
    await otherSession.api.putHealthConsent('steps', { granted: true });

    await openSettings();

    expect(await screen.findByText('Shared from another device')).toBeOnTheScreen();
  });

  test('the toggles work once Health Connect has been installed', async () => {
    device.healthStore.availability = 'install_required';
    await openSettings();
    await screen.findByText('Health Connect is missing or out of date');

    device.healthStore.availability = 'available';
    await foregroundApp();
    await screen.findAllByText('Manual only');
    await setSwitch('Weight', true);

    await waitFor(async () => expect(await fetchSharedTypes()).toEqual(['weight']));
  });

  test('Health access reopens with her choices and saves changes', async () => {
    await shareSteps(4200);
    await openSettings();

    await pressControl('button', 'Health access');
    await setSwitch('Steps', false);
    await setSwitch('Water', true);
    await pressControl('button', 'Save');

    expect(await screen.findByText('Your choices are saved.')).toBeOnTheScreen();
    expect(await fetchSharedTypes()).toEqual(['water']);
  });

  test('leaving Health access with an unsaved change asks first', async () => {
    await shareSteps(4200);
    await openSettings();
    await pressControl('button', 'Health access');
    await setSwitch('Steps', false);

    await pressControl('button', 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe("Health Connect's privacy link", () => {
  // The URL to which plugins/with-health-privacy-link.js rewrites the rationale intent.
  const url = 'sorrel://health-privacy';
  const expoLinking = jest.requireMock('expo-linking');

  async function launchFromLink() {
    // expo-router reads the launch URL from expo-linking on iOS and from React Native on Android.
    if (Platform.OS === 'ios') jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValueOnce(url);
    else Linking.getInitialURL.mockResolvedValueOnce(url);
    await launchApp(device);
  }

  test('launches the app on the explanation while signed out', async () => {
    await launchFromLink();

    expect(await screen.findByRole('heading', { name: 'What Sorrel reads' })).toBeOnTheScreen();
  });

  test('Back leads from the explanation to Welcome', async () => {
    await launchFromLink();

    await pressControl('button', 'Back');

    expect(await screen.findByRole('button', { name: 'I have an invitation' })).toBeOnTheScreen();
  });

  test('opens the explanation above Health access', async () => {
    const addEventListener = jest.spyOn(expoLinking, 'addEventListener');
    await signIn();

    const [, handleUrl] = addEventListener.mock.lastCall;
    await act(() => handleUrl({ url }));

    expect(await screen.findByRole('heading', { name: 'What Sorrel reads' })).toBeOnTheScreen();
  });
});
