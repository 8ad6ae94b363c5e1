import type { LogEntry } from '@sorrel/contracts';
import { getMealStatus } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';

export function MealStatusPill({ entry }: { entry: LogEntry | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const status = getMealStatus(entry);
  if (status === 'not_logged') return null;
  return (
    <Pill
      label={t(`plan.meal.status.${status}`)}
      tone={status === 'skipped' ? 'neutral' : 'food'}
    />
  );
}
