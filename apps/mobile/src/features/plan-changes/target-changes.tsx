import type { Targets, UnitSystem } from '@sorrel/contracts';
import {
  formatDuration,
  formatKcal,
  formatMeasurement,
  formatMetricValue,
  type TargetChange,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '../../components';
import { useProfile } from '../../store';
import { formatGrams, formatMilligrams } from '../plan/format-plan-item';

const TARGET_FORMATTERS: Record<keyof Targets, (value: number, unitSystem: UnitSystem) => string> =
  {
    kcal: formatKcal,
    steps: (value, unitSystem) => formatMetricValue('stepCount', value, unitSystem),
    waterMl: (value, unitSystem) => formatMeasurement(value, 'volume', unitSystem),
    sleepMin: formatDuration,
    weightGoalKg: (value, unitSystem) => formatMeasurement(value, 'weight', unitSystem),
    proteinG: formatGrams,
    fiberG: formatGrams,
    calciumMg: formatMilligrams,
  };

export function TargetChanges({ changes }: { changes: readonly TargetChange[] }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();

  function formatTarget(field: keyof Targets, value: number | null): string {
    return value === null ? t('planChanges.noTarget') : TARGET_FORMATTERS[field](value, unitSystem);
  }

  return (
    <>
      <SectionHeader title={t('planChanges.targets')} />
      <ListCard>
        {changes.map(({ field, value, previousValue }) => (
          <ListRow
            key={field}
            icon="flag"
            title={t(`planChanges.targetNames.${field}`)}
            subtitle={t('planChanges.changedValue', {
              value: formatTarget(field, value),
              previousValue: formatTarget(field, previousValue),
            })}
          />
        ))}
      </ListCard>
    </>
  );
}
