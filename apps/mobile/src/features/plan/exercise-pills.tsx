import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import { ChangePill } from '../plan-changes/change-pill';

export function ExercisePills({
  itemId,
  isDone,
}: {
  itemId: string;
  isDone: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChangePill itemId={itemId} />
      {isDone && <Pill label={t('plan.exercise.done')} tone="activity" />}
    </>
  );
}
