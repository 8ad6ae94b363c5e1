import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';

import { runSystemPrompt } from '../system-prompt';
import { PasskeyError, type PasskeyErrorReason, type Passkeys } from './passkeys';

type CreationOptions = Parameters<typeof create>[0];

/** iOS names the cause in `code`. Android has one code per method, and names it in `message`. */
function getErrorReason(error: unknown): PasskeyErrorReason {
  const { code, message } = error as { code?: string; message?: string };
  if (code === 'ERR_USER_CANCELLED' || message === 'UserCancelled') return 'canceled';
  // The library refuses to prompt on an iOS device that has only a passcode.
  if (code === 'ERR_BIOMETRIC') return 'biometrics_unavailable';
  if (message === 'NoCredentials') return 'no_credential';
  if (message === 'NotSupported' || message === 'NotConfigured') return 'unsupported';
  if (message?.startsWith('DomError: InvalidStateError')) return 'already_registered';
  return 'unknown';
}

async function requestCredential<Credential>(
  openPrompt: () => Promise<Credential | null>,
): Promise<Credential> {
  // The app runs on Android 8, and passkeys require Android 9.
  if (!isSupported()) throw new PasskeyError('unsupported');
  const credential = await runSystemPrompt(openPrompt).catch((error: unknown) => {
    throw new PasskeyError(getErrorReason(error), { cause: error });
  });
  // Android resolves null when the app has no current activity.
  if (!credential) throw new PasskeyError('unknown');
  return credential;
}

function getDeviceName(): string {
  if (Platform.OS !== 'ios') return 'Android';
  return Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativePasskeys: Passkeys = {
  deviceName: getDeviceName(),
  createCredential: (options) => requestCredential(() => create(options as CreationOptions)),
  getCredential: (options) => requestCredential(() => get(options)),
};
