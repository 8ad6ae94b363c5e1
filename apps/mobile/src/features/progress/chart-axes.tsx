import { formatDate, formatNumber, type MetricPoint } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactText } from '../../components';
import { SPACING } from '../../theme';
import type { ChartScale } from './chart-geometry';

export const VALUE_AXIS_WIDTH = 50;
const TICK_LABEL_HEIGHT = 24;

export function ValueAxis({
  scale,
  suffix,
}: {
  scale: ChartScale;
  suffix: string;
}): ReactElement[] {
  return scale.ticks.map((tick) => (
    <View key={tick} style={[styles.tick, { top: scale.getY(tick) - TICK_LABEL_HEIGHT / 2 }]}>
      <CompactText variant="caption" weight="regular" color="textSecondary" align="right">
        {formatNumber(tick, 1) + suffix}
      </CompactText>
    </View>
  ));
}

/** Labels the first, middle and last date of a period that is too long to label each day. */
export function DateAxis({ points }: { points: readonly MetricPoint[] }): ReactElement {
  const lastIndex = points.length - 1;
  const labeledIndexes = [0, Math.round(lastIndex / 2), lastIndex];
  const labeledPoints = points.filter((_point, index) => labeledIndexes.includes(index));
  return (
    <View style={styles.dates}>
      {labeledPoints.map(({ date }) => (
        <CompactText key={date} variant="small" color="textSecondary">
          {formatDate(date, 'monthDay')}
        </CompactText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    justifyContent: 'center',
    width: VALUE_AXIS_WIDTH - 6,
    height: TICK_LABEL_HEIGHT,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
});
