import type { LogEntry, PlanItem } from '@sorrel/contracts';
import { formatDuration } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Markdown, useOpenLink } from '../../components';
import { ActionRow } from './action-row';
import { DetailSection } from './detail-section';
import { PlanItemHeading } from './plan-item-heading';
import { PlanItemPills } from './plan-item-pills';
import { PlanItemScaffold } from './plan-item-scaffold';
import { StatTiles } from './stat-tiles';
import { usePlanActions } from './use-plan-actions';

export function ExerciseDetail({
  exercise,
  entry,
}: {
  exercise: PlanItem;
  entry: LogEntry | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { markItem, unmarkEntry } = usePlanActions();
  const openLink = useOpenLink();
  const { durationMin, intensity, videoUrl, bodyMd } = exercise;
  const isDone = entry !== undefined;

  return (
    <PlanItemScaffold
      item={exercise}
      actions={
        <ActionRow
          secondary={
            isDone ? { label: t('common.undo'), onPress: () => void unmarkEntry(entry) } : undefined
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
          pills={<PlanItemPills itemId={exercise.id} entry={entry} />}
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
