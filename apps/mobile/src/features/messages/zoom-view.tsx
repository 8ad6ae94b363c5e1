import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';

/** Fills a modal, which on Android is outside the app's gesture root. */
export function ZoomView({
  maxScale,
  children,
}: PropsWithChildren<{ maxScale: number }>): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      <ResumableZoom maxScale={maxScale}>
        <View style={{ width, height }}>{children}</View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
