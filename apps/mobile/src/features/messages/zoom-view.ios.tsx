import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** An iOS scroll view zooms natively, which keeps the zoom library out of this bundle. */
export function ZoomView({
  maxScale,
  children,
}: PropsWithChildren<{ maxScale: number }>): ReactElement {
  return (
    <ScrollView maximumZoomScale={maxScale} contentContainerStyle={{ flex: 1 }}>
      {children}
    </ScrollView>
  );
}
