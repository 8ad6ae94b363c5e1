export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { cell: 12, tile: 14, input: 16, card: 26, sheet: 32, pill: 999 };

export const SIZE = {
  touchTarget: 44,
  control: 52,
  floatingButton: 56,
  tabBar: 64,
  gradient: 320,
  listEndPadding: 170,
  tabletList: 480,
  /** The widest that a single column of content grows. */
  column: 640,
};

/** Limits text scaling in controls that share one row and cannot wrap, such as the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;
