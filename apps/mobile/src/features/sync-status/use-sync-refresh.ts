import { useState } from 'react';

import { usePatientActions } from '../../store';

/** The props of a `RefreshControl` that sends pending records and pulls changes. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { syncChanges } = usePatientActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void syncChanges().then(() => setIsRefreshing(false));
    },
  };
}
