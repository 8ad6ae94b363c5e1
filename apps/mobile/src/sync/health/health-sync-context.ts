import type { HealthStore } from '../../device/health-store/health-store';
import type { PatientActions } from '../patient-actions';
import type { SyncContext } from '../sync-context';

export interface HealthSyncContext extends Pick<SyncContext, 'api' | 'clock' | 'store' | 'signal'> {
  actions: PatientActions;
  healthStore: HealthStore;
}
