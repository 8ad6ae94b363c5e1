import type { HealthConsent } from '@sorrel/contracts';

import type { HealthAvailability } from '../../device/health-store/health-store';
import type { HealthSyncResult } from '../../sync/health/health-sync';

type SharingStatus =
  'shared' | 'other_device' | 'off' | 'denied' | 'unavailable' | 'no_data' | 'failed';

export function isSharedFromOtherDevice(consent: HealthConsent | undefined): boolean {
  return consent !== undefined && consent.granted && !consent.isGrantedByThisSession;
}

/** Selects the hint that Settings shows under a health type's toggle. */
export function getSharingStatus(
  consent: HealthConsent | undefined,
  availability: HealthAvailability,
  result: HealthSyncResult | undefined,
): SharingStatus {
  if (isSharedFromOtherDevice(consent)) return 'other_device';
  if (availability !== 'available') return 'unavailable';
  if (!consent?.granted) return result === 'denied' ? 'denied' : 'off';
  return result === 'no_data' || result === 'failed' ? result : 'shared';
}
