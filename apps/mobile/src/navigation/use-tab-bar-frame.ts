import { SPACING, useLayout } from '../theme';

const MAX_WIDTH = 412;

/** The tab bar is centered on a phone, and aligned with the list pane on a tablet. */
export function useTabBarFrame(): { left: number; width: number } {
  const { isTablet, listPaneWidth, margin } = useLayout();
  const inset = isTablet ? margin : SPACING.md;
  const width = Math.min(MAX_WIDTH, listPaneWidth - 2 * inset);
  return { left: isTablet ? inset : (listPaneWidth - width) / 2, width };
}
