import {
  PasskeyError,
  type PasskeyErrorReason,
  type Passkeys,
} from '../../../apps/mobile/src/device/passkeys/passkeys';
import {
  createSoftwareAuthenticator,
  type CreationOptions,
  type RequestOptions,
  type SoftwareAuthenticator,
} from '../software-authenticator';

export interface FakePasskeys extends Passkeys {
  /** Every prompt fails with `reason` until it is set to null. */
  setErrorReason: (reason: PasskeyErrorReason | null) => void;
}

/** Keeps the newest passkey in memory. The server accepts it when `origin` is its PUBLIC_URL. */
export function createFakePasskeys(origin: string): FakePasskeys {
  let authenticator: SoftwareAuthenticator | undefined;
  let errorReason: PasskeyErrorReason | null = null;

  function showPrompt(): Promise<void> {
    return errorReason ? Promise.reject(new PasskeyError(errorReason)) : Promise.resolve();
  }

  return {
    deviceName: 'Dev phone',
    async createCredential(options) {
      await showPrompt();
      const creationOptions = options as CreationOptions;
      if (creationOptions.excludeCredentials.some(({ id }) => id === authenticator?.credentialId)) {
        throw new PasskeyError('already_registered');
      }
      authenticator = createSoftwareAuthenticator(origin);
      return authenticator.createCredential(creationOptions);
    },
    async getCredential(options) {
      await showPrompt();
      if (!authenticator) throw new PasskeyError('no_credential');
      return authenticator.getCredential(options as RequestOptions);
    },
    setErrorReason: (reason) => {
      errorReason = reason;
    },
  };
}
