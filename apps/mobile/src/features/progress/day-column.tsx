import { formatDate, type MetricPoint } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText, Touchable } from '../../components';
import { RADIUS, SPACING, useTheme, type Tone } from '../../theme';

interface DayColumnProps {
  point: MetricPoint;
  plotHeight: number;
  tone: Tone;
  isSelected: boolean;
  isLabeled: boolean;
  /** Whether a day without a value says so. */
  isGapLabeled: boolean;
  onPress: () => void;
}

/** One day's touch area over the plot, with its labels where the column is wide enough. */
export function DayColumn({
  point,
  plotHeight,
  tone,
  isSelected,
  isLabeled,
  isGapLabeled,
  onPress,
}: DayColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      testID={`chart-day-${point.date}`}
      onPress={onPress}
      style={[styles.column, { minHeight: plotHeight }]}
    >
      {isLabeled && (
        <>
          <View style={[styles.plotArea, { height: plotHeight }]}>
            {isGapLabeled && point.value === null && (
              <CompactText
                variant="caption"
                weight="regular"
                color="textSecondary"
                align="center"
                numberOfLines={2}
                style={styles.noData}
              >
                {t('progress.noData')}
              </CompactText>
            )}
          </View>
          <View style={[styles.date, isSelected && { backgroundColor: colors[tone] }]}>
            {(['weekday', 'day'] as const).map((dateStyle) => (
              <CompactText
                key={dateStyle}
                variant="small"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'surface' : 'textSecondary'}
              >
                {formatDate(point.date, dateStyle)}
              </CompactText>
            ))}
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  plotArea: { justifyContent: 'flex-end', paddingBottom: SPACING.lg },
  noData: { maxWidth: 36 },
  date: {
    alignItems: 'center',
    width: '100%',
    maxWidth: 44,
    paddingVertical: 2,
    borderRadius: RADIUS.cell,
  },
});
