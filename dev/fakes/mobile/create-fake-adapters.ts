import type { DeviceAdapters } from '../../../apps/mobile/src/device/device-adapters';
import { createFakeBiometrics, type FakeBiometrics } from './fake-biometrics';
import { createFakeCacheStorage, type FakeCacheStorage } from './fake-cache-storage';
import { createFakeClock, type FakeClock } from './fake-clock';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePasskeys, type FakePasskeys } from './fake-passkeys';
import { createFakePhotoPicker, type FakePhotoPicker } from './fake-photo-picker';
import { createFakePushNotifications, type FakePushNotifications } from './fake-push-notifications';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage';

export interface FakeAdapters extends DeviceAdapters {
  biometrics: FakeBiometrics;
  cacheStorage: FakeCacheStorage;
  clock: FakeClock;
  healthStore: FakeHealthStore;
  network: FakeNetwork;
  passkeys: FakePasskeys;
  photoPicker: FakePhotoPicker;
  pushNotifications: FakePushNotifications;
  secureStorage: FakeSecureStorage;
}

interface FakeAdapterOptions {
  apiUrl: string;
  /** The server's PUBLIC_URL, which is the portal's address in development. */
  publicUrl?: string;
}

export function createFakeAdapters({
  apiUrl,
  publicUrl = apiUrl,
}: FakeAdapterOptions): FakeAdapters {
  const clock = createFakeClock();
  return {
    apiUrl,
    biometrics: createFakeBiometrics(),
    cacheStorage: createFakeCacheStorage(),
    clock,
    DateTimePicker: FakeDateTimePicker,
    healthStore: createFakeHealthStore(clock),
    network: createFakeNetwork(),
    passkeys: createFakePasskeys(publicUrl),
    photoPicker: createFakePhotoPicker(),
    pushNotifications: createFakePushNotifications(),
    secureStorage: createFakeSecureStorage(),
  };
}
