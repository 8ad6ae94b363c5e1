import type { PlanItem } from '@sorrel/contracts';
import { formatDuration } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Markdown, useOpenLink } from '../../components';
import { ActionRow } from './action-row';
import { DetailSection } from './detail-section';
import { ExercisePills } from './exercise-pills';
import { PlanItemHeading } from './plan-item-heading';
import { PlanItemScaffold } from './plan-item-scaffold';
import { StatTiles } from './stat-tiles';
import { usePlanActions } from './use-plan-actions';

export function ExerciseDetail({
  exercise,
  isDone,
}: {
  exercise: PlanItem;
  isDone: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { markItem, unmarkItem } = usePlanActions();
  const openLink = useOpenLink();
  const { durationMin, intensity, videoUrl, bodyMd } = exercise;

  return (
    <PlanItemScaffold
      item={exercise}
      actions={
        <ActionRow
          secondary={
            isDone
              ? { label: t('common.undo'), onPress: () => void unmarkItem(exercise.id) }
              : undefined
          }
          primary={{
            label: t(isDone ? 'plan.exercise.done' : 'plan.exercise.markDone'),
            isDisabled: isDone,
            onPress: () => void markItem(exercise),
          }}
        />
      }
    >
      <DetailSection>
        <PlanItemHeading
          icon="walk"
          tone="activity"
          overline={exercise.exerciseType || t('plan.rows.exercise')}
          title={exercise.title}
          pills={<ExercisePills itemId={exercise.id} isDone={isDone} />}
        />
        <StatTiles
          stats={[
            {
              label: t('plan.exercise.duration'),
              value: durationMin === null ? null : formatDuration(durationMin),
              tone: 'activity',
            },
            {
              label: t('plan.exercise.intensity'),
              value: intensity && t(`plan.exercise.intensities.${intensity}`),
              tone: 'sleep',
            },
          ]}
        />
        {videoUrl ? (
          <Button
            label={t('plan.exercise.watchVideo')}
            icon="play-circle"
            variant="tinted"
            onPress={() => openLink(videoUrl)}
          />
        ) : null}
      </DetailSection>
      {bodyMd ? (
        <DetailSection>
          <Markdown source={bodyMd} />
        </DetailSection>
      ) : null}
    </PlanItemScaffold>
  );
}
