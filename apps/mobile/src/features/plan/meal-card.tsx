import { getEatenValues, getMealStatus, isPlanItemMarkable, type DayMeal } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import { useCurrentDate } from '../../store';
import { formatMealSummary } from './format-plan-item';
import { MarkCircle } from './mark-circle';
import { PlanItemCard, type OpenableCardProps } from './plan-item-card';
import { PlanItemPills } from './plan-item-pills';
import { useMarkToggle } from './use-mark-toggle';

/** Once she has eaten a meal, its card describes what she ate, whatever the plan says now. */
function describeMeal({ item, entry }: DayMeal): { title: string; summary: string } {
  const eatenValues = getEatenValues(entry);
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
      pills={<PlanItemPills itemId={meal.id} entry={entry} />}
    />
  );
}
