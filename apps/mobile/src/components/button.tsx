import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING, useIsLargeText, useTheme } from '../theme';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, fill } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLargeText && styles.largeText,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} size={21} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  largeText: { paddingHorizontal: SPACING.lg },
  compact: { gap: 6, minHeight: SIZE.touchTarget, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
