import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  stops: readonly { offset: number; color: string; opacity?: number }[];
  frame: Pick<ViewStyle, 'top' | 'bottom' | 'width' | 'height'>;
}

/** An absolutely positioned layer that ignores touches. */
export function VerticalGradient({ stops, frame }: VerticalGradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.layer, frame]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
