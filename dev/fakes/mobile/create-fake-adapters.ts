import type { DeviceAdapters } from '../../../apps/mobile/src/device/device-adapters';
import { createFakeCacheStorage, type FakeCacheStorage } from './fake-cache-storage';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage';

export interface FakeAdapters extends DeviceAdapters {
  cacheStorage: FakeCacheStorage;
  clock: FakeClock;
  network: FakeNetwork;
  secureStorage: FakeSecureStorage;
}

export function createFakeAdapters({ apiUrl }: { apiUrl: string }): FakeAdapters {
  return {
    apiUrl,
    cacheStorage: createFakeCacheStorage(),
    clock: createFakeClock(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
  };
}
