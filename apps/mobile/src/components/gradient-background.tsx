import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SIZE, useTheme } from '../theme';

/** Fades from the top of its parent into the screen's background. */
export function GradientBackground({ height = SIZE.gradient }: { height?: number }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View pointerEvents="none" style={[styles.container, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none" aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.gradientStart} />
            <Stop offset={0.55} stopColor={colors.gradientMiddle} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0 },
});
