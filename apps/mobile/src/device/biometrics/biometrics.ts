/** `not_enrolled` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'authenticated' | 'failed' | 'not_enrolled';

export interface Biometrics {
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
}
