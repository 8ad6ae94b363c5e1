import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

export function Footnote({
  text,
  icon = 'information-circle-outline',
}: FootnoteProps): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={19} color="textSecondary" />
      <Text variant="label" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  text: { flex: 1 },
});
