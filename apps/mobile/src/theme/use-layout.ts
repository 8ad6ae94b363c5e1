import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from './dimensions';

// The height condition excludes phones in landscape.
const TABLET_MIN_SIZE = { width: 700, height: 500 };

const NARROW_PANE_WIDTH = 375;

interface Layout {
  /** True when the list pane is as narrow as a small phone. */
  isNarrow: boolean;
  /** True when the window has room for a list and its details side by side. */
  isTablet: boolean;
  /** True when both panes have their full width, as on a tablet in landscape. */
  isWideTablet: boolean;
  /** The horizontal screen margin. In landscape it clears a notch or Android's navigation bar. */
  margin: number;
  /** The width of the list pane with its margins. On a phone, the window's width. */
  listPaneWidth: number;
  /** The distance from the window's bottom edge that clears the system's navigation area. */
  bottomInset: number;
  /** The distance from the window's bottom edge to the top of the tab bar. */
  tabBarInset: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = width >= TABLET_MIN_SIZE.width && height >= TABLET_MIN_SIZE.height;
  const isWideTablet = isTablet && width / 2 >= SIZE.tabletList;
  const fullPaneWidth = SIZE.tabletList + 2 * SPACING.xl;
  const listPaneWidth = isTablet ? Math.min(fullPaneWidth, Math.round(width / 2)) : width;
  const bottomInset = Math.max(insets.bottom, SPACING.md);
  return {
    isNarrow: listPaneWidth < NARROW_PANE_WIDTH,
    isTablet,
    isWideTablet,
    margin: Math.max(isWideTablet ? SPACING.xl : SPACING.lg, insets.left, insets.right),
    listPaneWidth,
    bottomInset,
    tabBarInset: bottomInset + SIZE.tabBar,
  };
}
