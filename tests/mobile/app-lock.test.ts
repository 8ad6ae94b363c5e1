import { MINUTE_MS } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { isSystemPromptOpen, runSystemPrompt } from '../../apps/mobile/src/device/system-prompt';
import {
  expectSwitchValue,
  foregroundApp,
  launchSignedIn,
  pressControl,
  restartApp,
  server,
  setAppState,
  setSwitch,
  setUpServer,
} from './support';

const LOCKED_TITLE = 'Sorrel is locked';
// The state that each platform reports while a system prompt is open.
const PROMPT_APP_STATE = Platform.select({ ios: 'inactive', android: 'background' });

setUpServer();

let device;

beforeEach(async () => {
  device = await launchSignedIn(await server.createPatient());
  await pressControl('tab', 'Settings');
  await waitFor(() => expect(isSystemPromptOpen()).toBe(false));
});

/** Later prompts end with `unlockResult`. */
async function enableLock(unlockResult = 'failed') {
  await setSwitch('App lock', true);
  await expectSwitchValue('App lock', true);
  device.biometrics.setResult(unlockResult);
  device.biometrics.promptMessages.length = 0;
}

test('the lock is off by default', async () => {
  await foregroundApp();

  expect(device.biometrics.promptMessages).toEqual([]);
  expect(screen.queryByTestId('app-cover')).toBeNull();
});

test('the lock cannot be turned on without a device passcode', async () => {
  device.biometrics.setResult('not_enrolled');

  await setSwitch('App lock', true);

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  await expectSwitchValue('App lock', false);
});

test('returning from the background locks the app', async () => {
  await enableLock();

  await foregroundApp();

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('the app launches locked', async () => {
  await enableLock();

  await restartApp(device);

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('Unlock returns to the screen that was open', async () => {
  await enableLock();
  await foregroundApp();
  device.biometrics.setResult('authenticated');

  await pressControl('button', 'Unlock');

  expect(screen.queryByTestId('app-cover')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a canceled prompt does not reopen by itself', async () => {
  await enableLock();
  await foregroundApp();

  await setAppState(PROMPT_APP_STATE);
  await setAppState('active');

  expect(device.biometrics.promptMessages).toEqual(['Unlock Sorrel']);
});

test('removing the device passcode does not lock her out', async () => {
  await enableLock('not_enrolled');

  await foregroundApp();

  expect(screen.queryByTestId('app-cover')).toBeNull();
});

test('the app switcher shows a cover', async () => {
  await enableLock();

  await setAppState('inactive');

  expect(screen.getByTestId('app-cover')).toBeOnTheScreen();
});

test("the app's own prompt does not lock it", async () => {
  await enableLock();

  await runSystemPrompt(() => setAppState(PROMPT_APP_STATE));
  await setAppState('active');

  expect(screen.queryByTestId('app-cover')).toBeNull();
});

test('a prompt that resolves before it appears does not lock the app', async () => {
  await enableLock();

  await runSystemPrompt(() => Promise.resolve());
  await setAppState(PROMPT_APP_STATE);
  await setAppState('active');

  expect(screen.queryByTestId('app-cover')).toBeNull();
});

test('leaving from inside a prompt for more than 5 minutes locks the app', async () => {
  await enableLock();

  await runSystemPrompt(() => setAppState('background'));
  device.clock.setNow(new Date(Date.now() + 6 * MINUTE_MS));
  await setAppState('active');

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});
