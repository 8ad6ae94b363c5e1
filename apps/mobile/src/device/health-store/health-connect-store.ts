import { healthTypeSchema, type HealthType } from '@sorrel/contracts';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordType,
} from 'react-native-health-connect';

import { runSystemPrompt } from '../system-prompt';
import { healthConnectReader } from './health-connect-reader';
import type { HealthAvailability, HealthStore } from './health-store';

// Each record type needs its READ_ permission in app.config.ts.
const RECORD_TYPES: Record<HealthType, RecordType> = {
  steps: 'Steps',
  active_energy: 'ActiveCaloriesBurned',
  weight: 'Weight',
  sleep: 'SleepSession',
  water: 'Hydration',
  workouts: 'ExerciseSession',
};

async function connectStore(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      await initialize();
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'install_required';
    default:
      return 'unavailable';
  }
}

async function requestPermissions(types: readonly HealthType[]): Promise<void> {
  await runSystemPrompt(() =>
    requestPermission(
      types.map((type) => ({ accessType: 'read', recordType: RECORD_TYPES[type] })),
    ),
  );
}

async function getPermittedTypes(): Promise<HealthType[]> {
  const permissions = await getGrantedPermissions();
  return healthTypeSchema.options.filter((type) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
    ),
  );
}

function openSettings(): Promise<void> {
  openHealthConnectSettings();
  return Promise.resolve();
}

export const healthConnectStore: HealthStore = {
  ...healthConnectReader,
  storeType: 'health_connect',
  connectStore,
  requestPermissions,
  getPermittedTypes,
  openSettings,
};
