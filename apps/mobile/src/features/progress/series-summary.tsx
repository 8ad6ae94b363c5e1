import type { MetricSeries } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '../../components';
import { SPACING, useTheme } from '../../theme';

interface SeriesSummaryProps {
  series: MetricSeries;
  /** The selected day's target, shown as the legend of the dashed line. */
  targetText: string | null;
}

export function SeriesSummary({ series, targetText }: SeriesSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { averageText, recordedDayCount } = series;
  return (
    <View>
      <View style={styles.headline}>
        <Text variant={averageText ? 'title' : 'heading'}>
          {averageText ?? t('progress.noAverage')}
        </Text>
        {targetText && (
          <View style={styles.legend}>
            <Svg width={16} height={2} aria-hidden>
              <Line
                x1={0}
                x2={16}
                y1={1}
                y2={1}
                stroke={colors.accent}
                strokeWidth={2}
                strokeDasharray="6 4"
              />
            </Svg>
            <Text variant="label" weight="semibold" color="accent" style={styles.legendText}>
              {t('progress.target', { target: targetText })}
            </Text>
          </View>
        )}
      </View>
      <Text variant="label" color="textSecondary">
        {averageText
          ? t('progress.average', { count: recordedDayCount })
          : t('progress.noAverageHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
});
