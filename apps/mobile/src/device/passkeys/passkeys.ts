import type { PasskeyChallenge, PasskeySignIn } from '@sorrel/contracts';

export type PasskeyErrorReason =
  | 'canceled'
  | 'no_credential'
  | 'already_registered'
  | 'biometrics_unavailable'
  | 'unsupported'
  | 'unknown';

export class PasskeyError extends Error {
  readonly reason: PasskeyErrorReason;

  constructor(reason: PasskeyErrorReason, options?: ErrorOptions) {
    super(`The passkey prompt failed with reason "${reason}"`, options);
    this.name = 'PasskeyError';
    this.reason = reason;
  }
}

/** Takes the server's WebAuthn options, shows the system prompt and rejects with `PasskeyError`. */
type PasskeyCeremony = (
  options: PasskeyChallenge['options'],
) => Promise<PasskeySignIn['credential']>;

export interface Passkeys {
  /** The name under which the server lists a passkey that this device created. */
  deviceName: string;
  createCredential: PasskeyCeremony;
  getCredential: PasskeyCeremony;
}
