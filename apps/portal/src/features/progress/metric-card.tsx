import { Center, Group, Text, Title } from '@mantine/core';
import type { DaySummary } from '@sorrel/contracts';
import { buildMetricSeries, type ProgressMetric } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { usePatient } from '../patient-detail/use-patient';
import classes from './metric-card.module.css';
import { MetricChart } from './metric-chart';
import { METRIC_STYLES } from './metric-styles';

interface MetricCardProps {
  metric: ProgressMetric;
  days: readonly DaySummary[];
}

export function MetricCard({ metric, days }: MetricCardProps): ReactNode {
  const { label, icon, tone } = METRIC_STYLES[metric];
  const series = buildMetricSeries(days, metric, usePatient().unitSystem);
  const { averageText, recordedDayCount } = series;
  const currentTargetText = series.points.at(-1)?.targetText;

  return (
    <Card aria-label={label} className={classes.card} p={20} pb="sm">
      <Group gap={10}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Title order={3} size="h4">
          {label}
        </Title>
      </Group>
      {recordedDayCount === 0 ? (
        <Center flex={1} mih={96} c="dimmed">
          No entries in this period
        </Center>
      ) : (
        <>
          <Group justify="space-between" align="baseline" gap="0 8px" mt="xs">
            <Text className={classes.average}>{averageText}</Text>
            {currentTargetText && (
              <Text className={classes.target}>Target {currentTargetText}</Text>
            )}
          </Group>
          <Text size="sm" c="dimmed">
            {recordedDayCount === 1
              ? 'From 1 day with entries'
              : `Daily average of ${recordedDayCount} days with entries`}
          </Text>
          <div
            role="img"
            aria-label={`${label} by day. The Table view lists every figure.`}
            className={classes.chart}
          >
            <MetricChart series={series} tone={tone} />
          </div>
        </>
      )}
    </Card>
  );
}
