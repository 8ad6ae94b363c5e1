import type { HealthStoreType, HealthType } from '@sorrel/contracts';
import type { HealthReader } from '@sorrel/domain';

/** `install_required` means that Health Connect is missing or outdated on a supported device. */
export type HealthAvailability = 'available' | 'install_required' | 'unavailable';

/** Call the other methods only after `connectStore` has resolved to `available`. */
export interface HealthStore extends HealthReader {
  storeType: HealthStoreType;
  connectStore: () => Promise<HealthAvailability>;
  /** Shows the system's dialog for read access to `types`, which must not be empty. */
  requestPermissions: (types: readonly HealthType[]) => Promise<void>;
  /** HealthKit hides a denial: it lists every type, and reads of a denied type are empty. */
  getPermittedTypes: () => Promise<HealthType[]>;
  /** Opens the system app in which the user changes permissions. */
  openSettings: () => Promise<void>;
}
