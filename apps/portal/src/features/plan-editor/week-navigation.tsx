import { ActionIcon, Center, Group } from '@mantine/core';
import type { CalendarDate } from '@sorrel/contracts';
import { getWeekRange, getWeekStart, listDates } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';

import { useEditor } from './editor-context';
import { listWeekStarts } from './editor-weeks';
import { InlineSelect } from './inline-select';

export function WeekNavigation(): ReactNode {
  const { selection, setSelection, dateRange, isDateEditable, labels } = useEditor();
  const weekStart = getWeekStart(selection.date);
  const weekStarts = listWeekStarts(dateRange);
  const previousWeekStart = weekStarts.findLast((date) => date < weekStart);
  const nextWeekStart = weekStarts.find((date) => date > weekStart);

  function showWeek(firstDate: CalendarDate = weekStart): void {
    const date = listDates(getWeekRange(firstDate)).find(isDateEditable) ?? firstDate;
    setSelection({ date, row: selection.row });
  }

  return (
    <Group gap={0} mr="md" wrap="nowrap">
      <ActionIcon
        aria-label="Previous week"
        disabled={!previousWeekStart}
        onClick={() => showWeek(previousWeekStart)}
      >
        <IoChevronBack />
      </ActionIcon>
      {/* A constant width keeps "Next week" under the pointer while paging. */}
      <Center miw={188} fz="xl" lts="-0.02em">
        <InlineSelect
          label="Week"
          value={weekStart}
          options={weekStarts.map((value) => ({ value, label: labels.formatWeek(value) }))}
          onChange={showWeek}
        />
      </Center>
      <ActionIcon
        aria-label="Next week"
        disabled={!nextWeekStart}
        onClick={() => showWeek(nextWeekStart)}
      >
        <IoChevronForward />
      </ActionIcon>
    </Group>
  );
}
