// Each weight is a 343 kB file, and the size budget of `npm run check:bundles` allows two.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, semibold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: semibold, fontSize: 34, lineHeight: 40, letterSpacing: -0.9 },
  title: { fontFamily: semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.35 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 16, letterSpacing: -0.15 },
};
export type TextVariant = keyof typeof TYPOGRAPHY;
