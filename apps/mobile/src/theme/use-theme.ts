import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card?: string; floating: string };
}

const FLOATING_SHADOW = '0 8px 24px rgba(43, 8, 23, 0.14)';

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: { card: '0 6px 20px rgba(43, 8, 23, 0.07)', floating: FLOATING_SHADOW },
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: { floating: FLOATING_SHADOW },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
