import { Text } from '@mantine/core';
import type { CalendarDate } from '@sorrel/contracts';
import {
  calculatePlannedTotals,
  formatDate,
  formatNumber,
  type PlanContent,
  type PlannedTotal,
} from '@sorrel/domain';
import type { ReactNode } from 'react';

import type { PlanChanges } from '../plan-changes';
import { ChangeGroup, ChangeRow } from './change-group';
import { ItemChangeRow } from './item-change-row';

interface DayChangesProps {
  date: CalendarDate;
  changes: PlanChanges;
}

function calculateDayKcal(
  { items, targets }: PlanContent,
  date: CalendarDate,
): PlannedTotal | undefined {
  const dayItems = items.filter((item) => item.date === date);
  return calculatePlannedTotals(dayItems, targets).find((total) => total.nutrient === 'kcal');
}

function DayTotalChange({ date, changes }: DayChangesProps): ReactNode {
  const previousAmount = calculateDayKcal(changes.previous, date)?.amount ?? 0;
  const { amount = 0, deviation } = calculateDayKcal(changes.next, date) ?? {};
  const comparison = previousAmount === amount ? 'stays' : `${formatNumber(previousAmount)} →`;
  return (
    <>
      Day total {previousAmount > 0 && comparison}{' '}
      <Text span inherit fw={600} c={deviation ? 'warning' : 'var(--color-text-primary)'}>
        {formatNumber(amount)} kcal{deviation && `, ${deviation} target`}
      </Text>
    </>
  );
}

export function DayChanges({ date, changes }: DayChangesProps): ReactNode {
  return (
    <ChangeGroup
      title={formatDate(date, 'medium')}
      summary={<DayTotalChange date={date} changes={changes} />}
    >
      {changes.itemChanges
        .filter((change) => change.item.date === date)
        .map((change) => (
          <ItemChangeRow key={change.item.id} change={change} />
        ))}
      {changes.reorderedDates.includes(date) && (
        <ChangeRow type="changed" label="Order" value={{ title: 'Items are in a new order' }} />
      )}
    </ChangeGroup>
  );
}
