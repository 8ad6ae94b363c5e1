import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { SPACING } from '../../theme';
import { useDoubleTapGuard } from './use-double-tap-guard';

type ButtonProps = ComponentProps<typeof Button>;

export function ActionRow({
  secondary,
  primary,
}: {
  secondary?: ButtonProps;
  primary: ButtonProps;
}): ReactElement {
  // Skip and Undo replace each other in the same position.
  const handleSecondaryPress = useDoubleTapGuard(() => secondary?.onPress());

  return (
    <View style={styles.row}>
      {secondary && (
        <Button
          variant="outlined"
          {...secondary}
          onPress={handleSecondaryPress}
          style={styles.secondary}
        />
      )}
      <Button icon="checkmark" {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { minWidth: 104 },
  primary: { flex: 1 },
});
