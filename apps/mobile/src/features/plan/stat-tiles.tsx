import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components';
import { RADIUS, SPACING, useTheme, type Tone } from '../../theme';

// The tiles share this width, multiplied by the text scale, and wrap when it does not fit.
const MIN_ROW_WIDTH = 224;

interface Stat {
  label: string;
  /** Null when the plan does not give the value. */
  value: string | null;
  tone: Tone;
}

export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = (MIN_ROW_WIDTH * fontScale) / stats.length;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value ?? t('plan.meal.unknown')}`}
          style={[styles.tile, { flexBasis, backgroundColor: colors[`${tone}Muted`] }]}
        >
          <Text variant="heading">{value ?? '–'}</Text>
          <Text variant="label" weight="semibold" color={tone}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
