import { ActionIcon, Box, Button, Group, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { logTypeSchema } from '@sorrel/contracts';
import { formatDateRangeWithYear } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCalendarOutline, IoChevronBack, IoChevronForward } from 'react-icons/io5';

import type { LogFilters } from '../../api/records';
import { FilterSelect } from '../../components/filter-select';
import { DateRangeDialog } from './date-range-dialog';
import { LOG_TYPE_STYLES } from './describe-log-entry';
import { getAdjacentRange } from './log-filters';

const TYPE_OPTIONS = logTypeSchema.options.map((value) => ({
  value,
  label: LOG_TYPE_STYLES[value].label,
}));

interface LogsToolbarProps {
  filters: LogFilters;
  onChange: (changes: Partial<LogFilters>) => void;
}

export function LogsToolbar({ filters, onChange }: LogsToolbarProps): ReactNode {
  const [isDialogOpen, dialog] = useDisclosure();
  const { type, ...range } = filters;

  return (
    <Group gap="xs">
      <Group gap={14} mr="auto">
        <ActionIcon
          aria-label="Earlier dates"
          onClick={() => onChange(getAdjacentRange(range, -1))}
        >
          <IoChevronBack />
        </ActionIcon>
        <Title order={2} size="h3" miw={210} ta="center" aria-live="polite">
          {formatDateRangeWithYear(range)}
        </Title>
        <ActionIcon aria-label="Later dates" onClick={() => onChange(getAdjacentRange(range, 1))}>
          <IoChevronForward />
        </ActionIcon>
      </Group>
      <Button variant="default" leftSection={<IoCalendarOutline />} onClick={dialog.open}>
        Choose dates
      </Button>
      <Box bg="var(--color-surface)" bdrs="xl">
        <FilterSelect
          label="Type"
          emptyLabel="All"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(selectedType) => onChange({ type: selectedType })}
        />
      </Box>
      {isDialogOpen && <DateRangeDialog range={range} onSelect={onChange} onClose={dialog.close} />}
    </Group>
  );
}
