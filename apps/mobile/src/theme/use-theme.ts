import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card?: string; floating: string };
}

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 6px 20px rgba(43, 8, 23, 0.07)',
    floating: '0 8px 24px rgba(43, 8, 23, 0.14)',
  },
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  // Opaque, to separate a pinned bar from a card of the same color beneath it.
  shadows: { floating: '0 0 16px 2px black' },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
