export const LIGHT_COLORS = {
  background: '#F4F3F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EEF2',
  surfaceTranslucent: '#FFFFFF8C',
  backdrop: '#211A2080',
  divider: '#E4E0E6',
  gradientStart: '#FAC0B0',
  gradientMiddle: '#FADDE0',
  border: '#89808B',
  textPrimary: '#211A20',
  textSecondary: '#5C535E',
  onAccent: '#FFFFFF',
  accent: '#8E1F52',
  accentMuted: '#F9E7EF',
  food: '#1F6F3E',
  foodMuted: '#E3F4E8',
  activity: '#A3450A',
  activityMuted: '#FDECDD',
  water: '#0F62A6',
  waterMuted: '#E1F0FC',
  sleep: '#5B45B5',
  sleepMuted: '#EDE9FC',
  warning: '#7A5000',
  warningMuted: '#FFF1CF',
  danger: '#B3261E',
  dangerMuted: '#FDEAE8',
  neutral: '#5C535E',
  neutralMuted: '#F0EEF2',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1A171B',
  surfaceMuted: '#2A262C',
  surfaceTranslucent: '#FFFFFF14',
  backdrop: '#000000A6',
  divider: '#353037',
  gradientStart: '#5A1B33',
  gradientMiddle: '#2A0D19',
  border: '#857C87',
  textPrimary: '#F8F5F7',
  textSecondary: '#BBB2BC',
  onAccent: '#2B0817',
  accent: '#F59AC1',
  accentMuted: '#3F172A',
  food: '#7AD999',
  foodMuted: '#15321F',
  activity: '#FFB27A',
  activityMuted: '#3C2310',
  water: '#7CC4FA',
  waterMuted: '#112C43',
  sleep: '#BDAEFF',
  sleepMuted: '#29224A',
  warning: '#F5CC6B',
  warningMuted: '#392C0C',
  danger: '#FF9D94',
  dangerMuted: '#421815',
  neutral: '#BBB2BC',
  neutralMuted: '#2A262C',
};

/** A color that has a tinted background named `${tone}Muted`. */
export type Tone =
  'accent' | 'food' | 'activity' | 'water' | 'sleep' | 'warning' | 'danger' | 'neutral';

/** A ring's gradient runs from this color to its tone. */
export const RING_START_COLORS = {
  food: '#62C97C',
  activity: '#F7A043',
  water: '#4DBDF2',
  sleep: '#A78BF5',
};
