import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '../../components';
import { RADIUS, SIZE, SPACING, useTheme, type Tone } from '../../theme';

interface MarkCircleProps {
  label: string;
  tone: Tone;
  isMarked: boolean;
  isSkipped?: boolean;
  onPress: () => void;
}

export function MarkCircle({
  label,
  tone,
  isMarked,
  isSkipped = false,
  onPress,
}: MarkCircleProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[isSkipped ? 'border' : tone];
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSkipped ? 'mixed' : isMarked}
      hitSlop={SPACING.sm}
      onPress={onPress}
      style={[styles.circle, { borderColor: color }, isMarked && { backgroundColor: color }]}
    >
      {isMarked && <Icon name={isSkipped ? 'remove' : 'checkmark'} size={28} color="surface" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
