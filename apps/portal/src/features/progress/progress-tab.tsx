import { Group, SegmentedControl, SimpleGrid, Text, Title } from '@mantine/core';
import type { DaySummary } from '@sorrel/contracts';
import {
  formatDateRange,
  getTrailingRange,
  METRIC_DEFINITIONS,
  PROGRESS_METRICS,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoStatsChart } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import * as z from 'zod';

import { useDayTotalsQuery } from '../../api/records';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { QueryState } from '../../components/query-state';
import { usePatient } from '../patient-detail/use-patient';
import { MetricCard } from './metric-card';
import { ProgressTable } from './progress-table';

const DAY_COUNTS = ['7', '30', '90'] as const;
const PERIOD_OPTIONS = DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));
const VIEW_OPTIONS = [
  { value: 'charts', label: 'Charts' },
  { value: 'table', label: 'Table' },
];

const paramsSchema = z.object({
  days: z.enum(DAY_COUNTS).catch('30'),
  view: z.enum(['charts', 'table']).catch('charts'),
});

function hasEntries(day: DaySummary): boolean {
  return PROGRESS_METRICS.some((metric) => day[METRIC_DEFINITIONS[metric].field] !== null);
}

function ProgressFigures({ days, isTable }: { days: DaySummary[]; isTable: boolean }): ReactNode {
  if (!days.some(hasEntries)) {
    return (
      <Card>
        <EmptyState
          icon={IoStatsChart}
          headingLevel={3}
          title={`Nothing logged in the last ${days.length} days`}
        >
          Her progress appears here as soon as she logs something or shares health data.
        </EmptyState>
      </Card>
    );
  }
  if (isTable) return <ProgressTable days={days} />;
  return (
    <SimpleGrid cols={{ base: 1, sm: 2, md: 3 }} spacing="sm">
      {PROGRESS_METRICS.map((metric) => (
        <MetricCard key={metric} metric={metric} days={days} />
      ))}
    </SimpleGrid>
  );
}

export function ProgressTab(): ReactNode {
  const patient = usePatient();
  const [searchParams, setSearchParams] = useSearchParams();
  const params = paramsSchema.parse(Object.fromEntries(searchParams));
  const range = getTrailingRange(patient.currentDate, Number(params.days));
  const daysQuery = useDayTotalsQuery(patient.id, range);

  function setParam(name: keyof typeof params, value: string): void {
    setSearchParams({ ...params, [name]: value }, { replace: true, flushSync: true });
  }

  return (
    <>
      <Group gap="sm">
        <Title order={2} size="h3">
          {formatDateRange(range)}
        </Title>
        <Text c="dimmed" mr="auto">
          Select a day to see its entries
        </Text>
        <SegmentedControl
          aria-label="View"
          bg="var(--color-surface)"
          data={VIEW_OPTIONS}
          value={params.view}
          onChange={(view) => setParam('view', view)}
        />
        <SegmentedControl
          aria-label="Period"
          bg="var(--color-surface)"
          data={PERIOD_OPTIONS}
          value={params.days}
          onChange={(days) => setParam('days', days)}
        />
      </Group>
      <QueryState query={daysQuery}>
        {(days) => <ProgressFigures days={days} isTable={params.view === 'table'} />}
      </QueryState>
    </>
  );
}
