import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import { useRecordSyncState } from '../../store';

/** Marks a log or journal entry that the server has not confirmed. */
export function SyncBadge({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const syncState = useRecordSyncState(recordId);
  switch (syncState) {
    case 'pending':
      return <Pill label={t('syncStatus.pending')} tone="warning" icon="time-outline" />;
    case 'rejected':
      return <Pill label={t('syncStatus.rejected')} tone="danger" icon="alert-circle" />;
    case 'synced':
      return null;
  }
}
