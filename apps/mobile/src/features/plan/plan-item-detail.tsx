import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState } from '../../components';
import { useLogEntry, usePlanItems } from '../../store';
import { EatenSummary } from './eaten-summary';
import { ExerciseDetail } from './exercise-detail';
import { MealDetail } from './meal-detail';

export function PlanItemDetail({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const item = usePlanItems().find(({ id }) => id === itemId);
  const entry = useLogEntry(itemId);
  const foodEntry = entry?.type === 'food' ? entry : undefined;

  if (item?.kind === 'meal') return <MealDetail key={itemId} meal={item} entry={foodEntry} />;
  if (item?.kind === 'exercise')
    return <ExerciseDetail key={itemId} exercise={item} entry={entry} />;
  return (
    <DetailScreen>
      {foodEntry && <EatenSummary entry={foodEntry} />}
      <EmptyState
        icon="calendar-outline"
        title={t('plan.missing.title')}
        message={t('plan.missing.message')}
      />
    </DetailScreen>
  );
}
