import type {
  AuthenticationResult,
  Biometrics,
} from '../../../apps/mobile/src/device/biometrics/biometrics';

export interface FakeBiometrics extends Biometrics {
  /** The message of every prompt shown so far. */
  promptMessages: string[];
  getResult: () => AuthenticationResult;
  setResult: (result: AuthenticationResult) => void;
}

/** Every prompt succeeds until `setResult` is called. */
export function createFakeBiometrics(): FakeBiometrics {
  const promptMessages: string[] = [];
  let currentResult: AuthenticationResult = 'authenticated';
  return {
    promptMessages,
    authenticateUser: (promptMessage) => {
      promptMessages.push(promptMessage);
      return Promise.resolve(currentResult);
    },
    getResult: () => currentResult,
    setResult: (result) => {
      currentResult = result;
    },
  };
}
