import { useSyncStatus } from '../../store';

/** True while empty data means "still loading". After a failure, `OfflineIndicator` explains it. */
export function useIsFirstSyncRunning(): boolean {
  const { hasSynced, isOnline, errorReason } = useSyncStatus();
  return !hasSynced && isOnline && errorReason === null;
}
