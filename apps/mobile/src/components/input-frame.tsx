import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING, useTheme } from '../theme';

interface InputFrameProps {
  hasError: boolean;
  isFocused?: boolean;
}

export function InputFrame({
  hasError,
  isFocused = false,
  children,
}: PropsWithChildren<InputFrameProps>): ReactElement {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accent : colors.border;
  return (
    <View
      style={[
        styles.frame,
        (isFocused || hasError) && styles.emphasized,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : validColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  // The padding shrinks by the added border width, so that the content does not move.
  emphasized: { borderWidth: 2, paddingHorizontal: SPACING.lg - 1, paddingVertical: 0 },
});
