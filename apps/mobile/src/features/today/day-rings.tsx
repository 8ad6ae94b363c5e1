import type { CalendarDate } from '@sorrel/contracts';
import {
  convertMetricValue,
  formatDuration,
  formatMetricValue,
  formatNumber,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CompactText, Text } from '../../components';
import { useDaySummaries, useProfile } from '../../store';
import { SPACING, useIsLargeText } from '../../theme';
import { ProgressRing } from './progress-ring';

const RINGS = [
  { metric: 'kcalEaten', targetField: 'kcal', tone: 'food', icon: 'flame' },
  { metric: 'stepCount', targetField: 'steps', tone: 'activity', icon: 'footsteps' },
  { metric: 'waterMl', targetField: 'waterMl', tone: 'water', icon: 'water' },
  { metric: 'sleepMin', targetField: 'sleepMin', tone: 'sleep', icon: 'moon' },
] as const;

type RingMetric = (typeof RINGS)[number]['metric'];

export function DayRings({ date }: { date: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const [summary] = useDaySummaries({ fromDate: date, toDate: date });
  const isLargeText = useIsLargeText();
  if (!summary) return null;
  const RingText = isLargeText ? Text : CompactText;

  function formatTotal(metric: RingMetric, total: number): string {
    if (metric === 'sleepMin')
      return total === 0 ? t('today.rings.noSleep') : formatDuration(total);
    return metric === 'waterMl'
      ? formatMetricValue(metric, total, unitSystem)
      : formatNumber(total);
  }

  function formatTarget(metric: RingMetric, target: number): string {
    return metric === 'sleepMin'
      ? formatDuration(target)
      : formatNumber(convertMetricValue(metric, target, unitSystem));
  }

  return (
    <Card style={styles.card}>
      {RINGS.map(({ metric, targetField, tone, icon }) => {
        const total = summary[metric] ?? 0;
        const targetTotal = summary.targets[targetField];
        const label = t(`today.rings.${metric}`);
        const value = formatTotal(metric, total);
        const target = formatTarget(metric, targetTotal);
        return (
          <View
            key={metric}
            accessible
            aria-label={t('today.rings.summary', { label, value, target })}
            style={[styles.column, { width: isLargeText ? '50%' : '25%' }]}
          >
            <RingText variant="label" weight="semibold" color={tone}>
              {label}
            </RingText>
            <ProgressRing
              progress={total === 0 ? 0 : Math.min(1, total / targetTotal)}
              tone={tone}
              icon={icon}
            />
            <RingText weight="semibold">{value}</RingText>
            <RingText variant="label" color="textSecondary">
              {t('today.rings.target', { target })}
            </RingText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  column: { alignItems: 'center' },
});
