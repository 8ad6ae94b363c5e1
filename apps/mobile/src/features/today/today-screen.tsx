import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, GradientBackground, SplitView } from '../../components';
import { useCurrentDate } from '../../store';
import { PlanUpdateBanner } from '../plan-changes/plan-update-banner';
import { PlanItemDetail } from '../plan/plan-item-detail';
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
    </>
  );
}
