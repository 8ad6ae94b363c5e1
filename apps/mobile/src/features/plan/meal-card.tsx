import { getMealStatus, isPlanItemMarkable, type DayMeal } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import { useCurrentDate } from '../../store';
import { ChangePill } from '../plan-changes/change-pill';
import { formatMealSummary } from './format-plan-item';
import { MarkCircle } from './mark-circle';
import { MealStatusPill } from './meal-status-pill';
import { PlanItemCard, type OpenableCardProps } from './plan-item-card';
import { useMarkToggle } from './use-mark-toggle';

/** Once she has eaten a meal, its card describes what she ate, whatever the plan says now. */
function describeMeal({ item, entry }: DayMeal): { title: string; summary: string } {
  const eatenValues = getMealStatus(entry) === 'skipped' ? undefined : entry?.values;
  const source = item === null ? entry.values : (eatenValues ?? { ...item, name: item.title });
  return { title: source.name, summary: formatMealSummary(source) };
}

export function MealCard({
  meal,
  ...cardProps
}: OpenableCardProps & { meal: DayMeal }): ReactElement {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { item, entry } = meal;
  const { title, summary } = describeMeal(meal);
  const toggleMark = useMarkToggle({ item, entry });
  return (
    <PlanItemCard
      {...cardProps}
      tone="food"
      overline={t(`plan.rows.${meal.slot}`)}
      title={title}
      summary={summary}
      leading={
        item && !isPlanItemMarkable(item, currentDate) ? (
          <IconTile icon="restaurant" tone="food" />
        ) : (
          <MarkCircle
            label={t('plan.meal.markEatenLabel', { title })}
            tone="food"
            isMarked={entry !== undefined}
            isSkipped={getMealStatus(entry) === 'skipped'}
            onPress={toggleMark}
          />
        )
      }
      pills={
        <>
          <ChangePill itemId={meal.id} />
          <MealStatusPill entry={entry} />
        </>
      }
    />
  );
}
