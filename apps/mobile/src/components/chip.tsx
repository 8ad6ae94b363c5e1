import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING, useTheme, type TextVariant, type Tone } from '../theme';
import { CompactText } from './compact-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  labelVariant?: TextVariant;
  /** For a chip of fixed width, whose label shrinks instead of wrapping. */
  isCompact?: boolean;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  tone?: Tone;
  /** The unselected fill: `surface` on the screen's background, `surfaceMuted` on a card. */
  fill?: 'surface' | 'surfaceMuted';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  labelVariant = 'label',
  isCompact = false,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  tone = 'accent',
  fill = 'surfaceMuted',
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const Label = isCompact ? CompactText : Text;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'accent' : fill] }, style]}
    >
      {icon && <Icon name={icon} size={19} color={isSelected ? 'onAccent' : tone} />}
      <Label
        variant={labelVariant}
        weight="semibold"
        color={isSelected ? 'onAccent' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
