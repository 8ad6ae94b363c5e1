import type { CalendarDate } from '@sorrel/contracts';
import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
  type MetricPoint,
  type MetricSeries,
  type ProgressMetric,
} from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout, type Tone } from '../../theme';
import { DateAxis, VALUE_AXIS_WIDTH, ValueAxis } from './chart-axes';
import { createChartScale } from './chart-geometry';
import { ChartPlot } from './chart-plot';
import { DayColumn } from './day-column';
import { describePoint } from './describe-point';

const PLOT_HEIGHTS = { phone: 164, tablet: 280 };

interface MetricChartProps {
  metric: ProgressMetric;
  series: MetricSeries;
  tone: Tone;
  selectedPoint: MetricPoint;
  onSelectDate: (date: CalendarDate) => void;
}

/** Screen readers get one adjustable control that steps through the days, not a stop per day. */
export function MetricChart({
  metric,
  series,
  tone,
  selectedPoint,
  onSelectDate,
}: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const plotHeight = useLayout().isTablet ? PLOT_HEIGHTS.tablet : PLOT_HEIGHTS.phone;
  const [plotWidth, setPlotWidth] = useState(0);
  const { points, chartType, recordedDayCount, unitSymbol } = series;
  const scale = createChartScale(series, plotWidth, plotHeight);
  const hasValueAxis = points.some(({ value, target }) => value !== null || target !== null);
  const hasDayLabels = points.length <= DAYS_PER_WEEK;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('progress.chartLabel', { metric: t(`progress.metrics.${metric}`) })}
      aria-valuetext={`${formatDate(selectedPoint.date, 'long')}: ${describePoint(selectedPoint, metric)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelectDate(addDays(selectedPoint.date, nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View aria-hidden>
        {hasValueAxis && (
          <ValueAxis scale={scale} suffix={metric === 'sleepMin' ? ` ${unitSymbol}` : ''} />
        )}
        <View
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          <View style={StyleSheet.absoluteFill}>
            <ChartPlot
              series={series}
              scale={scale}
              tone={tone}
              selectedIndex={points.indexOf(selectedPoint)}
              hasCursor={!hasDayLabels}
            />
          </View>
          <View style={styles.columns}>
            {points.map((point) => (
              <DayColumn
                key={point.date}
                point={point}
                plotHeight={plotHeight}
                tone={tone}
                isSelected={point === selectedPoint}
                isLabeled={hasDayLabels}
                isGapLabeled={chartType === 'bar' && recordedDayCount > 0}
                onPress={() => onSelectDate(point.date)}
              />
            ))}
          </View>
          {!hasDayLabels && <DateAxis points={points} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: VALUE_AXIS_WIDTH },
  columns: { flexDirection: 'row' },
});
