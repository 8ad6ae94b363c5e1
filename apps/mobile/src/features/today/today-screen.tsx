import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, GradientBackground, SplitView } from '../../components';
import { useCurrentDate, useSyncStatus } from '../../store';
import { AddEntryButton } from '../logs/add-entry-button';
import { DayLogSection } from '../logs/day-log-section';
import { PlanUpdateBanner } from '../plan-changes/plan-update-banner';
import { PlanItemDetail } from '../plan/plan-item-detail';
import { OfflineIndicator } from '../sync-status/offline-indicator';
import { UnreadableWritesNotice } from '../sync-status/unreadable-writes-notice';
import { DateStrip } from './date-strip';
import { DayRings } from './day-rings';
import { DayScrollView } from './day-scroll-view';
import { EmptyDay } from './empty-day';
import { PlanSections } from './plan-sections';
import { useDayPlan } from './use-day-plan';
import { useOpenedItem } from './use-opened-item';
import { useSelectedDate } from './use-selected-date';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const [date, selectDate] = useSelectedDate();
  const isFuture = date > useCurrentDate();
  const { hasSynced } = useSyncStatus();
  const dayPlan = useDayPlan(date);
  const { openedItemId, openItem } = useOpenedItem(dayPlan);

  return (
    <>
      <GradientBackground />
      <SplitView
        list={
          <DayScrollView date={date} onSelectDate={selectDate}>
            <DateStrip selectedDate={date} onSelect={selectDate} />
            <DayRings date={date} />
            {hasSynced && <OfflineIndicator />}
            <UnreadableWritesNotice />
            <PlanUpdateBanner />
            {dayPlan.isEmpty && (
              <Card>
                <EmptyDay date={date} onSelectDate={selectDate} />
              </Card>
            )}
            <PlanSections
              dayPlan={dayPlan}
              isFuture={isFuture}
              openedItemId={openedItemId}
              openItem={openItem}
            />
            <DayLogSection date={date} />
          </DayScrollView>
        }
        detail={
          openedItemId ? (
            <PlanItemDetail itemId={openedItemId} />
          ) : (
            <EmptyState
              icon="restaurant"
              tone="food"
              title={t('today.noSelection.title')}
              message={t('today.noSelection.message')}
            />
          )
        }
      />
      <AddEntryButton date={date} />
    </>
  );
}
