import type { LogEntry } from '@sorrel/contracts';
import { getMealStatus } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import { useRecordSyncState } from '../../store';
import { ChangePill } from '../plan-changes/change-pill';
import { SyncBadge } from '../sync-status/sync-badge';

interface PlanItemPillsProps {
  itemId: string;
  entry: LogEntry | undefined;
}

/** At most two pills, which fit on one line of a card. */
export function PlanItemPills({ itemId, entry }: PlanItemPillsProps): ReactElement {
  const { t } = useTranslation();
  const isSynced = useRecordSyncState(itemId) === 'synced';
  const mealStatus = getMealStatus(entry);
  return (
    <>
      {isSynced ? <ChangePill itemId={itemId} /> : <SyncBadge recordId={itemId} />}
      {entry?.type === 'activity' && <Pill label={t('plan.exercise.done')} tone="activity" />}
      {mealStatus !== 'not_logged' && (
        <Pill
          label={t(`plan.meal.status.${mealStatus}`)}
          tone={mealStatus === 'skipped' ? 'neutral' : 'food'}
        />
      )}
    </>
  );
}
