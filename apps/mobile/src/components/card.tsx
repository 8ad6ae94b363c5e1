import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme';
import { useIsInDetailPane } from './split-view';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, shadows } = useTheme();
  // The detail pane has the card's own color, so a border replaces the shadow there.
  const edgeStyle = useIsInDetailPane()
    ? { borderWidth: 1, borderColor: colors.divider }
    : { boxShadow: shadows.card };
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface }, edgeStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderCurve: 'continuous' },
});
