import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from './biometrics';

export const nativeBiometrics: Biometrics = {
  async authenticateUser(promptMessage) {
    // isEnrolledAsync would exclude a device that has only a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not_enrolled';
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'authenticated' : 'failed';
  },
};
