import { Group, Text, Title } from '@mantine/core';
import type { DaySummary, LogEntry } from '@sorrel/contracts';
import {
  buildMetricSeries,
  formatDate,
  PROGRESS_METRICS,
  type ProgressMetric,
} from '@sorrel/domain';
import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { DataTable, DataTableHead } from '../../components/data-table';
import { Pill } from '../../components/pill';
import { usePatient } from '../patient-detail/use-patient';
import { METRIC_STYLES } from '../progress/metric-styles';
import classes from './log-day.module.css';
import { LogEntryRow } from './log-entry-row';

const COLUMNS = [
  { label: 'Her time', width: '6rem' },
  { label: 'Entry', width: '29%' },
  { label: 'Amount', width: '23%' },
  { label: 'Source', width: '9rem' },
  { label: 'Note' },
];

function DayTotal({ day, metric }: { day: DaySummary; metric: ProgressMetric }): ReactNode {
  const { label, tone } = METRIC_STYLES[metric];
  const [point] = buildMetricSeries([day], metric, usePatient().unitSystem).points;
  if (!point?.valueText) return null;

  return (
    <li className={classes.total}>
      <Text size="xs" fw={600} c={tone}>
        {label}
      </Text>
      <Text size="lg" fw={600}>
        {point.valueText}
      </Text>
      {point.targetText && (
        <Text size="xs" c="dimmed">
          Target {point.targetText}
        </Text>
      )}
    </li>
  );
}

export function LogDay({ day, entries }: { day: DaySummary; entries: LogEntry[] }): ReactNode {
  const { currentDate } = usePatient();
  const dateText = formatDate(day.date, 'long');

  return (
    <Card aria-label={dateText} className={classes.day} pt={20} pb="xs">
      <Group gap="xs">
        <Title order={3} size="h4">
          {dateText}
        </Title>
        {day.date === currentDate && (
          <Pill tone="accent" isFilled>
            Today
          </Pill>
        )}
      </Group>
      <ul aria-label="Totals" className={classes.totals}>
        {PROGRESS_METRICS.map((metric) => (
          <DayTotal key={metric} day={day} metric={metric} />
        ))}
      </ul>
      <DataTable aria-label={`Entries of ${dateText}`}>
        <DataTableHead columns={COLUMNS} />
        <tbody>
          {entries.map((entry) => (
            <LogEntryRow key={entry.id} entry={entry} />
          ))}
        </tbody>
      </DataTable>
    </Card>
  );
}
