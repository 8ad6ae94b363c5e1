import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { formatNumber, groupBy, joinDetails } from '@sorrel/domain';
import { memo, useState, type ReactNode } from 'react';

import { formatCount } from '../../../text-formats';
import type { PlanChanges } from '../plan-changes';
import { DayChanges } from './day-changes';
import { SettingChanges } from './setting-changes';

const INITIAL_DAY_COUNT = 7;
const PAGE_DAY_COUNT = 28;

/** Memoized, because the review renders again for each keystroke in its note. */
export const ChangeList = memo(function ChangeList({
  changes,
}: {
  changes: PlanChanges;
}): ReactNode {
  const [visibleDayCount, setVisibleDayCount] = useState(INITIAL_DAY_COUNT);
  const { itemChanges, reorderedDates, changeCount } = changes;
  const dates = [
    ...new Set([...itemChanges.map(({ item }) => item.date), ...reorderedDates]),
  ].sort();
  const changesByType = groupBy(itemChanges, (change) => change.type);
  const addedCount = changesByType.get('added')?.length ?? 0;
  const removedCount = changesByType.get('removed')?.length ?? 0;
  const typeCounts = Object.entries({
    added: addedCount,
    // Includes targets, the start date and reordered days.
    changed: changeCount - addedCount - removedCount,
    removed: removedCount,
  }).map(([type, count]) => count > 0 && `${formatNumber(count)} ${type}`);

  return (
    <Stack gap="sm">
      <Group justify="space-between" align="baseline">
        <Title order={3}>
          {changeCount > 0 ? formatCount(changeCount, 'change') : 'No changes'}
        </Title>
        <Text c="dimmed">{joinDetails(typeCounts)}</Text>
      </Group>
      {changeCount === 0 && <Text c="dimmed">Changes to items and targets are listed here.</Text>}
      <SettingChanges changes={changes} />
      {dates.slice(0, visibleDayCount).map((date) => (
        <DayChanges key={date} date={date} changes={changes} />
      ))}
      {dates.length > visibleDayCount && (
        <Button
          variant="default"
          onClick={() => setVisibleDayCount(visibleDayCount + PAGE_DAY_COUNT)}
        >
          Show more ({formatCount(dates.length - visibleDayCount, 'day')} left)
        </Button>
      )}
    </Stack>
  );
});
