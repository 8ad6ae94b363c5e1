import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { isPlanItemMarkable } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import { useCurrentDate } from '../../store';

import { formatExerciseSummary } from './format-plan-item';
import { MarkCircle } from './mark-circle';
import { PlanItemCard, type OpenableCardProps } from './plan-item-card';
import { PlanItemPills } from './plan-item-pills';
import { useMarkToggle } from './use-mark-toggle';

interface ExerciseCardProps extends OpenableCardProps {
  item: PlanItem;
  entry: LogEntry | undefined;
}

export function ExerciseCard({ item, entry, ...cardProps }: ExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const isMarkable = isPlanItemMarkable(item, useCurrentDate());
  const { title } = item;
  const isDone = entry !== undefined;
  const toggleMark = useMarkToggle({ item, entry });
  return (
    <PlanItemCard
      {...cardProps}
      tone="activity"
      overline={item.exerciseType || t('plan.rows.exercise')}
      title={title}
      summary={formatExerciseSummary(item)}
      leading={
        isMarkable ? (
          <MarkCircle
            label={t('plan.exercise.markDoneLabel', { title })}
            tone="activity"
            isMarked={isDone}
            onPress={toggleMark}
          />
        ) : (
          <IconTile icon="walk" tone="activity" />
        )
      }
      pills={<PlanItemPills itemId={item.id} entry={entry} />}
    />
  );
}
