import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';

import { isSystemPromptOpen } from '../system-prompt';
import { nativePasskeys } from './native-passkeys';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(),
  get: jest.fn(),
  isSupported: jest.fn(),
}));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };
const CREDENTIAL = { id: 'Y3JlZGVudGlhbA', type: 'public-key' };

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

beforeEach(() => {
  isSupported.mockReturnValue(true);
});

afterEach(() => {
  jest.useRealTimers();
});

it('creates a credential from the options of the server', async () => {
  create.mockResolvedValue(CREDENTIAL);

  expect(await nativePasskeys.createCredential(OPTIONS)).toEqual(CREDENTIAL);
  expect(create).toHaveBeenLastCalledWith(OPTIONS);
});

it('gets a credential from the options of the server', async () => {
  get.mockResolvedValue(CREDENTIAL);

  expect(await nativePasskeys.getCredential(OPTIONS)).toEqual(CREDENTIAL);
  expect(get).toHaveBeenLastCalledWith(OPTIONS);
});

it.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction', 'canceled'],
  ['ERR_BIOMETRIC', "Calling the 'get' function has failed", 'biometrics_unavailable'],
  ['ERR_PASSKEY_REQUEST_FAILED', 'The passkey request request failed', 'unknown'],
  ['Passkey Get', 'UserCancelled', 'canceled'],
  ['Passkey Get', 'NoCredentials', 'no_credential'],
  ['Passkey Get', 'NotConfigured', 'unsupported'],
  ['Passkey Get', 'Interrupted', 'unknown'],
])('maps the sign-in error %s "%s" to %s', async (code, message, reason) => {
  get.mockRejectedValue(createNativeError(code, message));

  await expect(nativePasskeys.getCredential(OPTIONS)).rejects.toMatchObject({ reason });
});

it.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction', 'canceled'],
  ['Passkey Create', 'UserCancelled', 'canceled'],
  ['Passkey Create', 'DomError: InvalidStateError - Unknown error', 'already_registered'],
])('maps the registration error %s "%s" to %s', async (code, message, reason) => {
  create.mockRejectedValue(createNativeError(code, message));

  await expect(nativePasskeys.createCredential(OPTIONS)).rejects.toMatchObject({ reason });
});

it('rejects a null credential', async () => {
  get.mockResolvedValue(null);

  await expect(nativePasskeys.getCredential(OPTIONS)).rejects.toMatchObject({ reason: 'unknown' });
});

it('reports a system version without passkeys as unsupported', async () => {
  isSupported.mockReturnValue(false);

  await expect(nativePasskeys.createCredential(OPTIONS)).rejects.toMatchObject({
    reason: 'unsupported',
  });
});

it('counts as a system prompt until the patient answers', async () => {
  jest.useFakeTimers();
  get.mockResolvedValue(CREDENTIAL);

  const request = nativePasskeys.getCredential(OPTIONS);
  jest.advanceTimersByTime(60_000);

  expect(isSystemPromptOpen()).toBe(true);
  await request;
  expect(isSystemPromptOpen()).toBe(false);
});

it('names a passkey after the kind of device', () => {
  expect(nativePasskeys.deviceName).toBe(Platform.select({ ios: 'iPhone', android: 'Android' }));
});
