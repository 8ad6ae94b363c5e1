import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { nativeBiometrics } from './native-biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('authenticates with the passcode on a device without biometrics', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await nativeBiometrics.authenticateUser('Unlock Sorrel')).toBe('authenticated');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Sorrel',
    disableDeviceFallback: false,
  });
});

it('reports a canceled prompt as failed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await nativeBiometrics.authenticateUser('Unlock Sorrel')).toBe('failed');
});

it('reports a device without a screen lock as not enrolled', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await nativeBiometrics.authenticateUser('Unlock Sorrel')).toBe('not_enrolled');
});
