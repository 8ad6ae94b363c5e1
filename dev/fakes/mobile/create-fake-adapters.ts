import type { DeviceAdapters } from '../../../apps/mobile/src/device/device-adapters';
import { createFakeBiometrics, type FakeBiometrics } from './fake-biometrics';
import { createFakeCacheStorage, type FakeCacheStorage } from './fake-cache-storage';
import { createFakeClock, type FakeClock } from './fake-clock';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePhotoPicker, type FakePhotoPicker } from './fake-photo-picker';
import { createFakePushNotifications, type FakePushNotifications } from './fake-push-notifications';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage';

export interface FakeAdapters extends DeviceAdapters {
  biometrics: FakeBiometrics;
  cacheStorage: FakeCacheStorage;
  clock: FakeClock;
  healthStore: FakeHealthStore;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  pushNotifications: FakePushNotifications;
  secureStorage: FakeSecureStorage;
}

export function createFakeAdapters({ apiUrl }: { apiUrl: string }): FakeAdapters {
  const clock = createFakeClock();
  return {
    apiUrl,
    biometrics: createFakeBiometrics(),
    cacheStorage: createFakeCacheStorage(),
    clock,
    DateTimePicker: FakeDateTimePicker,
    healthStore: createFakeHealthStore(clock),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(),
    pushNotifications: createFakePushNotifications(),
    secureStorage: createFakeSecureStorage(),
  };
}
