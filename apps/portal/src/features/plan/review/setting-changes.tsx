import { formatDate } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { usePatient } from '../../patient-detail/use-patient';
import type { PlanChanges } from '../plan-changes';
import { formatTarget, TARGET_FIELDS } from '../targets/target-fields';
import { ChangeGroup, ChangeRow } from './change-group';

export function SettingChanges({ changes }: { changes: PlanChanges }): ReactNode {
  const { unitSystem } = usePatient();
  const { targetChanges, isStartDateChanged, previous, next } = changes;
  if (targetChanges.length === 0 && !isStartDateChanged) return null;

  return (
    <ChangeGroup title="Daily targets">
      {targetChanges.map(({ field, previousValue, value }) => (
        <ChangeRow
          key={field}
          type="changed"
          label={TARGET_FIELDS[field].label}
          previousValue={{ title: formatTarget(field, previousValue, unitSystem) }}
          value={{ title: formatTarget(field, value, unitSystem) }}
        />
      ))}
      {isStartDateChanged && (
        <ChangeRow
          type="changed"
          label="Start date"
          previousValue={{ title: formatDate(previous.startDate, 'monthDayYear') }}
          value={{ title: formatDate(next.startDate, 'monthDayYear') }}
        />
      )}
    </ChangeGroup>
  );
}
