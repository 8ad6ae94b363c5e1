import type { Biometrics } from './biometrics/biometrics';
import type { CacheStorage } from './cache-storage/cache-storage';
import type { Clock } from './clock/clock';
import type { DateTimePicker } from './date-time-picker/date-time-picker';
import type { HealthStore } from './health-store/health-store';
import type { Network } from './network/network';
import type { Passkeys } from './passkeys/passkeys';
import type { PhotoPicker } from './photo-picker/photo-picker';
import type { PushNotifications } from './push-notifications/push-notifications';
import type { SecureStorage } from './secure-storage/secure-storage';

/** Everything that the app takes from the device. The entry point passes it to `createApp`. */
export interface DeviceAdapters {
  /** The server's origin, without `/v1`. */
  apiUrl: string;
  biometrics: Biometrics;
  cacheStorage: CacheStorage;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  healthStore: HealthStore;
  network: Network;
  passkeys: Passkeys;
  photoPicker: PhotoPicker;
  pushNotifications: PushNotifications;
  secureStorage: SecureStorage;
}
