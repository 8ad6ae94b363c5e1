import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components';
import { useIsStepsShared, useLogEntries } from '../../store';
import { NumberField } from './number-field';
import type { LogFormControlProps } from './use-log-form';

/** One entry decides a day's steps, so the form says when it will not be this one. */
export function StepsFields({ control }: LogFormControlProps): ReactElement {
  const { t } = useTranslation();
  const [id, time] = useWatch({ control, name: ['id', 'time'] });
  const isStepsShared = useIsStepsShared();
  const otherEntries = useLogEntries(time.localDate).filter(
    (entry) => entry.type === 'steps' && entry.id !== id,
  );
  const hasSharedTotal = isStepsShared && otherEntries.some((entry) => entry.source === 'health');
  const hasLaterTotal = otherEntries.some(({ source, at }) => source === 'manual' && at > time.at);
  return (
    <>
      <NumberField control={control} name="stepCount" hint={t('logForm.stepsHint')} />
      {(hasSharedTotal || hasLaterTotal) && (
        <Callout message={t(hasSharedTotal ? 'logForm.importedSteps' : 'logForm.laterSteps')} />
      )}
    </>
  );
}
