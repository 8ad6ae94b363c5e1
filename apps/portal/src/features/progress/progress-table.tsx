import { Anchor, Text, VisuallyHidden } from '@mantine/core';
import type { DaySummary } from '@sorrel/contracts';
import { buildMetricSeries, formatDate, PROGRESS_METRICS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Card } from '../../components/card';
import { DataTable } from '../../components/data-table';
import { getDayLogsPath } from '../logs/log-filters';
import { usePatient } from '../patient-detail/use-patient';
import { METRIC_STYLES } from './metric-styles';
import classes from './progress-table.module.css';

interface FigureCellProps {
  valueText?: string | null;
  targetText?: string | null;
}

function FigureCell({ valueText, targetText }: FigureCellProps): ReactNode {
  return (
    <td>
      {valueText ?? (
        <>
          <Text span aria-hidden c="dimmed">
            –
          </Text>
          <VisuallyHidden>No entries</VisuallyHidden>
        </>
      )}
      {valueText && targetText && (
        <Text size="xs" c="dimmed">
          <VisuallyHidden>Target </VisuallyHidden>
          {targetText}
        </Text>
      )}
    </td>
  );
}

export function ProgressTable({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { unitSystem } = usePatient();
  const columns = PROGRESS_METRICS.map((metric) => ({
    metric,
    ...buildMetricSeries(days, metric, unitSystem),
  }));
  const dayRows = days.map(({ date }, dayIndex) => (
    <tr key={date}>
      <th scope="row">
        <Anchor component={Link} to={getDayLogsPath(date)} underline="hover">
          {formatDate(date, 'short')}
        </Anchor>
      </th>
      {columns.map(({ metric, points }) => (
        <FigureCell key={metric} {...points[dayIndex]} />
      ))}
    </tr>
  ));

  return (
    <Card py="xs" className={classes.card}>
      <DataTable aria-label="Daily figures">
        <thead>
          <tr>
            <th scope="col">Date</th>
            {columns.map(({ metric, points }) => (
              <th key={metric} scope="col">
                {METRIC_STYLES[metric].label}
                {points.some((point) => point.target !== null) && <Text size="xs">and target</Text>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          <tr className={classes.averageRow}>
            <th scope="row">Average</th>
            {columns.map(({ metric, averageText }) => (
              <FigureCell key={metric} valueText={averageText} />
            ))}
          </tr>
          {dayRows.reverse()}
        </tbody>
      </DataTable>
    </Card>
  );
}
