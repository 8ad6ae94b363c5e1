import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../text';

export function ListItem({
  marker,
  children,
}: PropsWithChildren<{ marker: string }>): ReactElement {
  return (
    <View style={styles.item}>
      <Text weight="semibold" color="accent" align="center" style={styles.marker}>
        {marker}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: 18 },
  content: { flex: 1, gap: SPACING.xs },
});
