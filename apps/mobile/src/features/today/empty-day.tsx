import { formatDate } from '@sorrel/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark, Button, EmptyState, ErrorState, LoadingState } from '../../components';
import { describeErrorReason } from '../../i18n';
import {
  useCurrentDate,
  usePatientActions,
  usePlan,
  usePlanItems,
  useSyncStatus,
} from '../../store';
import type { DayHeaderProps } from './header-actions';

/** Says why `date` has no plan items. */
export function EmptyDay({ date, onSelectDate }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const [firstItem] = usePlanItems();
  const currentDate = useCurrentDate();
  const { hasSynced, errorReason } = useSyncStatus();
  const { syncChanges } = usePatientActions();
  const messageButton = (
    <Button
      label={t('today.messageCareTeam')}
      icon="chatbubble-outline"
      variant="tinted"
      onPress={() => router.navigate('/messages')}
    />
  );

  if (!plan) {
    if (hasSynced) {
      return (
        <EmptyState
          icon={<BrandMark size={64} isMuted />}
          title={t('today.preparing.title')}
          message={t('today.preparing.message')}
          action={messageButton}
        />
      );
    }
    if (!errorReason) return <LoadingState message={t('today.loading')} />;
    return (
      <ErrorState
        title={t('today.loadFailed')}
        message={describeErrorReason(errorReason)}
        onRetry={() => void syncChanges()}
      />
    );
  }

  const { endDate } = plan;
  // Staff often plan from next Monday and leave `plan.startDate` at its default, the current date.
  const startDate = firstItem && firstItem.date > currentDate ? firstItem.date : plan.startDate;
  if (date < startDate) {
    const titleKey = startDate > currentDate ? 'futureTitle' : 'pastTitle';
    return (
      <EmptyState
        icon="calendar"
        title={t(`today.notStarted.${titleKey}`, { date: formatDate(startDate, 'medium') })}
        message={t('today.notStarted.message')}
        action={
          <Button
            label={t('today.notStarted.action')}
            variant="tinted"
            onPress={() => onSelectDate(startDate)}
          />
        }
      />
    );
  }
  if (endDate !== null && date > endDate) {
    const titleKey = endDate >= currentDate ? 'futureTitle' : 'pastTitle';
    return (
      <EmptyState
        icon="flag"
        title={t(`today.ended.${titleKey}`, { date: formatDate(endDate, 'medium') })}
        message={t('today.ended.message')}
        action={messageButton}
      />
    );
  }
  return (
    <EmptyState
      icon="sunny"
      title={t('today.emptyDay.title')}
      message={t('today.emptyDay.message')}
    />
  );
}
