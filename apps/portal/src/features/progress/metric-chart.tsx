import { Paper, Text } from '@mantine/core';
import type { CalendarDate } from '@sorrel/contracts';
import {
  DAYS_PER_WEEK,
  formatDate,
  formatNumber,
  type MetricPoint,
  type MetricSeries,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Bar, CartesianGrid, ComposedChart, Line, Tooltip, XAxis, YAxis } from 'recharts';

import { getToneStyle, type Tone } from '../../theme/tones';
import { getDayLogsPath } from '../logs/log-filters';

// Beyond this count a bar is too narrow for an outline.
const MAX_OUTLINED_BAR_COUNT = 30;
// Keeps the outer dots and labels of a line chart clear of the edges.
const LINE_CHART_PADDING = 14;

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-text-secondary)', fontSize: 13 },
};

function PointTooltip({ point }: { point: MetricPoint | undefined }): ReactNode {
  if (!point) return null;
  return (
    <Paper shadow="md" radius="sm" px="sm" py="xs">
      <Text size="xs" c="dimmed">
        {formatDate(point.date, 'short')}
      </Text>
      <Text fw={600}>{point.valueText ?? 'No entries'}</Text>
      {point.targetText && (
        <Text size="xs" c="accent">
          Target {point.targetText}
        </Text>
      )}
    </Paper>
  );
}

export function MetricChart({ series, tone }: { series: MetricSeries; tone: Tone }): ReactNode {
  const navigate = useNavigate();
  const { points } = series;
  const { color, backgroundColor } = getToneStyle(tone);
  const isWeek = points.length <= DAYS_PER_WEEK;
  const isBarChart = series.chartType === 'bar';
  const hasOutlinedBars = points.length <= MAX_OUTLINED_BAR_COUNT;
  const padding = isBarChart ? 0 : LINE_CHART_PADDING;

  function renderLine(dataKey: keyof MetricPoint, dotFill: string): ReactNode {
    return (
      <Line
        dataKey={dataKey}
        stroke={color}
        strokeWidth={1.5}
        dot={{ r: isWeek ? 4 : 2.25, fill: dotFill }}
        isAnimationActive={false}
      />
    );
  }

  return (
    <ComposedChart
      responsive
      width="100%"
      height={170}
      data={points}
      margin={{ top: 10 }}
      barCategoryGap="18%"
      accessibilityLayer={false}
      cursor="pointer"
      // With throttling, a tap would report the previously hovered day as `activeLabel`.
      throttledEvents={[]}
      onClick={({ activeLabel }) => {
        if (typeof activeLabel === 'string') void navigate(getDayLogsPath(activeLabel));
      }}
    >
      <CartesianGrid syncWithTicks vertical={false} stroke="var(--color-divider)" />
      <XAxis
        {...AXIS_PROPS}
        dataKey="date"
        interval={isWeek ? 0 : 'equidistantPreserveStart'}
        minTickGap={16}
        tickMargin={6}
        padding={{ left: padding, right: padding }}
        tickFormatter={(date: CalendarDate) => formatDate(date, isWeek ? 'weekday' : 'monthDay')}
      />
      <YAxis
        {...AXIS_PROPS}
        width="auto"
        tickCount={6}
        niceTicks="snap125"
        allowDecimals={false}
        padding={{ bottom: padding }}

        domain={[isBarChart ? 0 : 'auto', 'auto']}
        tickFormatter={(value: number) => formatNumber(value)}
      />
      <Tooltip
        filterNull={false}
        isAnimationActive={false}
        cursor={!isBarChart && { stroke: 'var(--color-border)' }}
        content={({ label }) => <PointTooltip point={points.find(({ date }) => date === label)} />}
      />
      {isBarChart ? (
        <Bar
          dataKey="value"
          fill={hasOutlinedBars ? backgroundColor : color}
          fillOpacity={hasOutlinedBars ? 1 : 0.7}
          stroke={hasOutlinedBars ? color : 'none'}
          strokeWidth={isWeek ? 1.5 : 1}
          radius={9}
          maxBarSize={28}
          activeBar={{ fill: color, fillOpacity: 1 }}
          isAnimationActive={false}
        />
      ) : (
        <>
          {renderLine('value', color)}
          {renderLine('secondaryValue', 'var(--color-surface)')}
        </>
      )}
      <Line
        type="step"
        dataKey="target"
        stroke="var(--color-accent)"
        strokeWidth={2}
        strokeDasharray="5 4"
        dot={false}
        activeDot={false}
        isAnimationActive={false}
      />
    </ComposedChart>
  );
}
