import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Icon, type IconName } from '../../components';
import { RING_START_COLORS, useTheme } from '../../theme';

const DIAMETER = 60;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  tone: keyof typeof RING_START_COLORS;
  icon: IconName;
}

export function ProgressRing({ progress, tone, icon }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const animatedProgress = useDerivedValue(() => withTiming(progress));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));
  return (
    <View style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={1} y1={0} x2={0} y2={0}>
            <Stop offset={0} stopColor={RING_START_COLORS[tone]} />
            <Stop offset={1} stopColor={colors[tone]} />
          </LinearGradient>
        </Defs>
        <Circle {...CIRCLE} stroke={colors[`${tone}Muted`]} />
        {progress > 0 && (
          <AnimatedCircle
            {...CIRCLE}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    marginVertical: 4,
  },
});
