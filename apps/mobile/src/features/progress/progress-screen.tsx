import type { CalendarDate } from '@sorrel/contracts';
import {
  buildMetricSeries,
  getTrailingRange,
  isDateInRange,
  type ProgressMetric,
} from '@sorrel/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import {
  Card,
  DetailScreen,
  LoadingState,
  SegmentedControl,
  SplitView,
  TabScreen,
} from '../../components';
import { useCurrentDate, useDaySummaries, useProfile } from '../../store';
import { SPACING, useLayout } from '../../theme';
import { OfflineIndicator } from '../sync-status/offline-indicator';
import { useIsFirstSyncRunning } from '../sync-status/use-is-first-sync-running';
import { useSyncRefresh } from '../sync-status/use-sync-refresh';
import { DayDetails } from './day-details';
import { describePoint } from './describe-point';
import { MetricChart } from './metric-chart';
import { METRIC_GROUPS, type MetricGroupName } from './metric-groups';
import { GroupPicker, MetricTabs } from './metric-pickers';
import { SeriesSummary } from './series-summary';

const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

export function ProgressScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { unitSystem } = useProfile();
  const currentDate = useCurrentDate();
  const isLoading = useIsFirstSyncRunning();
  const refreshProps = useSyncRefresh();
  const [groupName, setGroupName] = useState<MetricGroupName>('calories');
  const [metric, setMetric] = useState<ProgressMetric>('kcalEaten');
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  const { metrics, tone } = METRIC_GROUPS[groupName];
  const range = getTrailingRange(currentDate, dayCount);
  const days = useDaySummaries(range);
  const series = useMemo(
    () => buildMetricSeries(days, metric, unitSystem),
    [days, metric, unitSystem],
  );
  // The current date is selected until she picks another, and when hers leaves the period.
  const selectedPoint =
    series.points.find(({ date }) => date === selectedDate) ?? series.points.at(-1);
  if (!selectedPoint) return null;

  function selectGroup(name: MetricGroupName): void {
    setGroupName(name);
    setMetric(METRIC_GROUPS[name].metrics[0]);
  }

  function selectDate(date: CalendarDate): void {
    if (isDateInRange(date, range)) setSelectedDate(date);
  }

  const dayDetails = (
    <DayDetails
      date={selectedPoint.date}
      range={range}
      metric={metric}
      totalText={describePoint(selectedPoint, metric)}
      onSelectDate={selectDate}
    />
  );
  const chartPane = (
    <TabScreen title={t('progress.title')} refreshControl={<RefreshControl {...refreshProps} />}>
      <OfflineIndicator />
      <GroupPicker groupName={groupName} onChange={selectGroup} />
      <Card style={styles.chartCard}>
        {metrics.length > 1 && (
          <MetricTabs metrics={metrics} selectedMetric={metric} onChange={setMetric} />
        )}
        <SegmentedControl
          label={t('progress.period')}
          options={PERIOD_DAY_COUNTS.map((count) => ({
            value: count,
            label: t('progress.periodOption', { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
        {isLoading ? (
          <LoadingState />
        ) : (
          <SeriesSummary series={series} targetText={selectedPoint.targetText} />
        )}
        <MetricChart
          metric={metric}
          series={series}
          tone={tone}
          selectedPoint={selectedPoint}
          onSelectDate={selectDate}
        />
      </Card>
      {!isTablet && dayDetails}
    </TabScreen>
  );
  return <SplitView list={chartPane} detail={<DetailScreen>{dayDetails}</DetailScreen>} />;
}

const styles = StyleSheet.create({ chartCard: { gap: SPACING.md } });
