import { Platform } from 'react-native';

import { getApiUrl } from './api-url';
import { nativeBiometrics } from './biometrics/native-biometrics';
import { createNativeCacheStorage } from './cache-storage/native-cache-storage';
import { createNativeClock } from './clock/native-clock';
import { NativeDateTimePicker } from './date-time-picker/native-date-time-picker';
import type { DeviceAdapters } from './device-adapters';
import { healthConnectStore } from './health-store/health-connect-store';
import { healthKitStore } from './health-store/healthkit-store';
import { createNativeNetwork } from './network/native-network';
import { nativePasskeys } from './passkeys/native-passkeys';
import { nativePhotoPicker } from './photo-picker/native-photo-picker';
import { nativePushNotifications } from './push-notifications/native-push-notifications';
import { createNativeSecureStorage } from './secure-storage/native-secure-storage';

export function createDeviceAdapters(): DeviceAdapters {
  const apiUrl = getApiUrl();
  const secureStorage = createNativeSecureStorage();
  return {
    apiUrl,
    biometrics: nativeBiometrics,
    cacheStorage: createNativeCacheStorage(secureStorage),
    clock: createNativeClock(),
    DateTimePicker: NativeDateTimePicker,
    healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
    network: createNativeNetwork(apiUrl),
    passkeys: nativePasskeys,
    photoPicker: nativePhotoPicker,
    pushNotifications: nativePushNotifications,
    secureStorage,
  };
}
