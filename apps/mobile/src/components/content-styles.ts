import type { ViewStyle } from 'react-native';

import { SIZE, SPACING, useLayout } from '../theme';

/** A centered column with the screen's margins. */
export function useColumnStyle(): ViewStyle {
  const { margin } = useLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.column + 2 * margin,
    paddingHorizontal: margin,
  };
}

/** The `contentContainerStyle` of a tab's list, whose end clears the floating controls. */
export function useTabListStyle(): ViewStyle {
  return { ...useColumnStyle(), gap: SPACING.md, paddingBottom: SIZE.listEndPadding };
}

/** The `contentContainerStyle` of a list that fills a `DetailScreen`. */
export function useDetailListStyle(): ViewStyle {
  return { ...useColumnStyle(), flexGrow: 1, paddingBottom: useLayout().bottomInset + SPACING.lg };
}
