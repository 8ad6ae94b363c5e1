import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../theme';
import { Text } from './text';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingLeft: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    // The title keeps its position whether or not the row has an action.
    minHeight: SIZE.touchTarget,
  },
});
